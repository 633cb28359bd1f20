import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DateTimeDialog } from './DateTimeDialog';

// The library's own Jest helpers load its native Android modules, which do not exist in Jest.
jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 2, 16, 19, 0);
const SELECTED_DATE = new Date(2027, 2, 23, 19, 0);

beforeEach(() => {
  jest.clearAllMocks();
});

test('opens the dialog with the mode, value and range', () => {
  const options = {
    mode: 'date',
    value: INITIAL_DATE,
    minimumDate: INITIAL_DATE,
    maximumDate: SELECTED_DATE,
  };

  render(<DateTimeDialog {...options} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledWith(expect.objectContaining(options));
});

test('does not reset the open dialog on a re-render', () => {
  render(<DateTimeDialog mode="date" value={INITIAL_DATE} onConfirm={jest.fn()} />);

  screen.rerender(<DateTimeDialog mode="date" value={new Date(INITIAL_DATE)} onConfirm={jest.fn()} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('passes the selected date to the latest onConfirm', () => {
  const onConfirm = jest.fn();
  render(<DateTimeDialog mode="date" value={INITIAL_DATE} onConfirm={jest.fn()} />);
  screen.rerender(<DateTimeDialog mode="date" value={INITIAL_DATE} onConfirm={onConfirm} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, SELECTED_DATE);

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test('calls onDismiss when the dialog is cancelled', () => {
  const onDismiss = jest.fn();
  render(<DateTimeDialog mode="date" value={INITIAL_DATE} onDismiss={onDismiss} />);

  DateTimePickerAndroid.open.mock.lastCall[0].onDismiss();

  expect(onDismiss).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  render(<DateTimeDialog mode="time" value={INITIAL_DATE} />);

  screen.unmount();

  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('time');
});
