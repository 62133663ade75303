import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { COLORS } from '@/constants/colors';
import { AndroidDatePicker } from '@/services/device/AndroidDatePicker';
import { IosDatePicker } from '@/services/device/IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const PROPS = {
  date: '2027-01-08',
  maximumDate: '2027-01-08',
  colors: COLORS.light,
  colorScheme: 'light',
};

beforeEach(() => DateTimePickerAndroid.open.mockClear());

test('Android reports the local date of the chosen instant', () => {
  const onSelect = jest.fn();
  render(<AndroidDatePicker {...PROPS} onSelect={onSelect} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, new Date('2027-01-05T00:10'));

  expect(onSelect).toHaveBeenCalledWith('2027-01-05');
});

test('Android opens its dialog once, however often the parent renders', () => {
  render(<AndroidDatePicker {...PROPS} onSelect={jest.fn()} />);

  screen.rerender(<AndroidDatePicker {...PROPS} onSelect={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('iOS reports only the date that is confirmed', async () => {
  const onSelect = jest.fn();
  render(<IosDatePicker {...PROPS} onSelect={onSelect} />);
  for (const localTime of ['2026-12-08T00:00', '2026-12-05T00:00']) {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(localTime));
  }

  await userEvent.press(screen.getByRole('button', { name: 'OK' }));

  expect(onSelect.mock.calls).toEqual([['2026-12-05']]);
});
