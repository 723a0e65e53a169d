import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';

import { renderInAppFrame } from '../../../test/support/render-in-app-frame';
import { DateField } from './DateField';

const openPicker = jest.mocked(DateTimePickerAndroid.open);
const onChange = jest.fn();

beforeEach(async () => {
  openPicker.mockClear();
  onChange.mockClear();
  await renderInAppFrame(
    <DateField label="ফলোআপ" value="2027-03-01" minimumDate="2027-02-20" onChange={onChange} />,
  );
});

function openAndGetPickerOptions() {
  fireEvent.press(screen.getByRole('button', { name: 'ফলোআপ' }));
  return openPicker.mock.lastCall[0];
}

it('announces the date in Bangla', () => {
  expect(screen.getByRole('button', { name: 'ফলোআপ' })).toHaveAccessibilityValue({
    text: '১ মার্চ ২০২৭',
  });
});

it('opens the Android picker on its value, with its minimum', () => {
  expect(openAndGetPickerOptions()).toMatchObject({
    value: new Date(2027, 2, 1),
    minimumDate: new Date(2027, 1, 20),
  });
});

it.each([0, 23])('reports the local day of a date picked at hour %d', (hour) => {
  openAndGetPickerOptions().onValueChange({}, new Date(2027, 2, 15, hour));
  expect(onChange).toHaveBeenCalledWith('2027-03-15');
});

it('reports null when cleared', () => {
  fireEvent.press(screen.getByRole('button', { name: 'তারিখ মুছুন' }));
  expect(onChange).toHaveBeenCalledWith(null);
});
