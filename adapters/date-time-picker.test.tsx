import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderApp } from '@/dev/testing/render-app';
import { openTestWorkspace } from '@/dev/testing/test-workspace';

import { DateTimePicker } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };

/** Resolves to the props that `nativePicker` received. */
async function openPicker(nativePicker, props) {
  renderApp(await openTestWorkspace(), <DateTimePicker title="Start" {...callbacks} {...props} />);
  await waitFor(() => expect(nativePicker).toHaveBeenCalled());
  return nativePicker.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const openDialog = (mode, value) => openPicker(DateTimePickerAndroid.open, { mode, value });

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test("a date opens at noon in the device's zone", async () => {
    expect((await openDialog('date', '2027-03-14')).value).toEqual(new Date(2027, 2, 14, 12));
  });

  test('a picked time is confirmed as a wall time', async () => {
    const dialog = await openDialog('time', '09:00');

    dialog.onValueChange({}, new Date(2024, 0, 10, 17, 5));

    expect(callbacks.onConfirm).toHaveBeenCalledWith('17:05');
  });

  test('a dialog that fails to open is dismissed', async () => {
    const dialog = await openDialog('time', '09:00');

    dialog.onError(new Error('E_NO_ACTIVITY'));

    expect(callbacks.onDismiss).toHaveBeenCalledTimes(1);
  });
});

test('on iOS, Done confirms the last picked date', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const picker = await openPicker(NativePicker, { mode: 'date', value: '2027-03-14' });
  act(() => picker.onValueChange({}, new Date(2027, 2, 15, 12)));
  act(() => picker.onValueChange({}, new Date(2027, 2, 16, 12)));

  fireEvent.press(screen.getByText('Done'));

  expect(callbacks.onConfirm.mock.calls).toEqual([['2027-03-16']]);
});
