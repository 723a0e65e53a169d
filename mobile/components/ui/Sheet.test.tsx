import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, DeviceEventEmitter } from 'react-native';

import { renderInAppFrame } from '../../../test/support/render-in-app-frame';
import { Sheet } from './Sheet';
import { Text } from './Text';

const navigateBack = jest.fn(() => true);
BackHandler.addEventListener('hardwareBackPress', navigateBack);

function InitiallyOpenSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <Sheet visible={isOpen} title="Title" onClose={() => setIsOpen(false)}>
      <Text>Content</Text>
    </Sheet>
  );
}

async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}

beforeEach(async () => {
  navigateBack.mockClear();
  await renderInAppFrame(<InitiallyOpenSheet />);
  await screen.findByText('Content');
});

it('unmounts its content on the back button', async () => {
  await pressBackButton();
  expect(screen.queryByText('Content')).toBeNull();
});

it('consumes only the back press that closes it', async () => {
  await pressBackButton();
  expect(navigateBack).not.toHaveBeenCalled();
  await pressBackButton();
  expect(navigateBack).toHaveBeenCalledTimes(1);
});
