import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import type { DateTimePickerProps } from '@/shared/services/services';

import { DeviceDateTimePicker } from './DeviceDateTimePicker';

// Only Android's native modules are replaced, so the library's own argument handling runs.
const mockOpenDateDialog = jest.fn();
const mockOpenTimeDialog = jest.fn();
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: (options: unknown) => mockOpenDateDialog(options),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({
  open: (options: unknown) => mockOpenTimeDialog(options),
}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

const INITIAL_MS = Date.parse('2027-01-10T12:30');
const MAXIMUM_MS = Date.parse('2027-01-10T23:59');
const SELECTED_DATE_MS = Date.parse('2027-01-08T12:30');
const SELECTED_MS = Date.parse('2027-01-08T20:00');
const onConfirm = jest.fn();
const onCancel = jest.fn();

function createPicker(mode: DateTimePickerProps['mode']) {
  return (
    <DeviceDateTimePicker
      title="Start"
      mode={mode}
      value={new Date(INITIAL_MS)}
      maximumDate={new Date(MAXIMUM_MS)}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}

async function renderPicker(mode: DateTimePickerProps['mode']) {
  render(createPicker(mode));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockOpenDateDialog.mockResolvedValue({ action: 'dateSetAction', timestamp: SELECTED_DATE_MS });
  mockOpenTimeDialog.mockResolvedValue({ action: 'timeSetAction', timestamp: SELECTED_MS });
});

if (Platform.OS === 'android') {
  test('opens the date dialog on the value, with the maximum date', async () => {
    await renderPicker('date');

    expect(mockOpenDateDialog.mock.calls).toMatchObject([
      [{ value: INITIAL_MS, maximumDate: MAXIMUM_MS }],
    ]);
  });

  test('opens the time dialog with the clock format of the region', async () => {
    await renderPicker('time');

    expect(mockOpenTimeDialog.mock.calls).toMatchObject([[{ is24Hour: true }]]);
  });

  test('asks for the time on the selected date', async () => {
    await renderPicker('datetime');

    expect(mockOpenTimeDialog.mock.calls).toMatchObject([[{ value: SELECTED_DATE_MS }]]);
  });

  test('confirms once, after both dialogs', async () => {
    await renderPicker('datetime');

    expect(onConfirm.mock.calls).toEqual([[new Date(SELECTED_MS)]]);
  });

  test('cancels when the second dialog is dismissed', async () => {
    mockOpenTimeDialog.mockResolvedValue({ action: 'dismissedAction' });

    await renderPicker('datetime');

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });

  test('cancels when the dialog fails to open', async () => {
    mockOpenDateDialog.mockRejectedValue(new Error('no activity'));

    await renderPicker('date');

    expect(onCancel).toHaveBeenCalledTimes(1);
  });

  test('does not reopen the dialog on a later render', async () => {
    await renderPicker('date');

    screen.rerender(createPicker('date'));

    expect(mockOpenDateDialog).toHaveBeenCalledTimes(1);
  });
} else {
  const changeNativeValue = (timestamp: number) =>
    fireEvent(screen.UNSAFE_getByProps({ date: INITIAL_MS }), 'change', {
      nativeEvent: { timestamp },
    });

  test('confirms the initial value when it is unchanged', async () => {
    await renderPicker('date');

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[new Date(INITIAL_MS)]]);
  });

  test('confirms the selected value once, on Done', async () => {
    await renderPicker('datetime');
    changeNativeValue(SELECTED_MS);

    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[new Date(SELECTED_MS)]]);
  });

  test('cancels when the sheet is dismissed after a change', async () => {
    await renderPicker('datetime');
    changeNativeValue(SELECTED_MS);

    fireEvent.press(screen.getByRole('button', { name: 'Dismiss' }));

    expect(onCancel).toHaveBeenCalledTimes(1);
    expect(onConfirm).not.toHaveBeenCalled();
  });
}
