import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { renderInAppFrame } from '../../../test/support/render-in-app-frame';
import { Screen, Sheet, Text } from '../ui';

const WINDOW_LAYOUT = { x: 0, y: 0, width: 360, height: 740 };
const KEYBOARD_HEIGHT = 300;

function getFrame() {
  return screen.getByTestId('app-frame');
}

async function emitKeyboardEvent(eventName, height) {
  const endCoordinates = { screenY: WINDOW_LAYOUT.height - height, height };
  await act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates }));
}

beforeEach(async () => {
  await renderInAppFrame(
    <Screen footer={<Text>action bar</Text>}>
      <Sheet visible title="Title" onClose={jest.fn()}>
        <Text>sheet</Text>
      </Sheet>
    </Screen>,
  );
  await act(async () =>
    fireEvent(getFrame(), 'layout', { persist: jest.fn(), nativeEvent: { layout: WINDOW_LAYOUT } }),
  );
  await emitKeyboardEvent('keyboardDidShow', KEYBOARD_HEIGHT);
});

it.each(['action bar', 'sheet'])('lifts the %s by the height of the keyboard', (text) => {
  expect(getFrame()).toContainElement(screen.getByText(text));
  expect(getFrame()).toHaveStyle({ paddingBottom: KEYBOARD_HEIGHT });
});

it('removes the padding when the keyboard hides', async () => {
  await emitKeyboardEvent('keyboardDidHide', 0);
  expect(getFrame()).toHaveStyle({ paddingBottom: 0 });
});
