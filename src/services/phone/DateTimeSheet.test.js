import { fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayProvider } from '../../components/Overlay';
import { DateTimeSheet } from './DateTimeSheet';

// The library ships no mock of its component, and its import needs native modules on Android.
jest.mock('@react-native-community/datetimepicker', () => 'NativeDateTimePicker');

const INITIAL_DATE = new Date(2027, 2, 16, 19, 0);
const SELECTED_DATE = new Date(2027, 2, 16, 20, 30);

function renderSheet() {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <OverlayProvider>
      <DateTimeSheet mode="time" title="Start time" value={INITIAL_DATE} {...callbacks} />
    </OverlayProvider>,
    { wrapper: GestureHandlerRootView },
  );
  return callbacks;
}

test('confirms the initial value when Done is pressed without a change', () => {
  const { onConfirm } = renderSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[INITIAL_DATE]]);
});

test('confirms the selected value once, when Done is pressed', () => {
  const { onConfirm } = renderSheet();

  fireEvent(screen.getByTestId('dateTimePicker'), 'valueChange', {}, SELECTED_DATE);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));

  expect(onConfirm.mock.calls).toEqual([[SELECTED_DATE]]);
});

test('dismisses without confirming when the sheet is closed', () => {
  const { onConfirm, onDismiss } = renderSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
