// The libraries' own JavaScript runs here. Only their native modules are replaced.
import nativeDatePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker.js';
import nativeTimePicker from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker.js';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import { openMapsApp, openPhoneApp } from '../../lib/services/externalApps.js';
import { NativeDateTimePicker } from '../../lib/services/NativeDateTimePicker.js';

function mockDialogModule() {
  return { open: jest.fn(() => new Promise(() => undefined)), dismiss: jest.fn() };
}

jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker.js', () => mockDialogModule());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker.js', () => mockDialogModule());
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker.js', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker.js', () => ({}));

// In the phone's zone, Toronto. In UTC and in Amsterdam this is already 6 July.
const PICKED_TIMESTAMP = new Date(2027, 6, 5, 23, 30).getTime();
const MODE_CASES = [
  { mode: 'date', value: '2027-07-01', expectedValue: '2027-07-05' },
  { mode: 'time', value: '08:00', expectedValue: '23:30' },
];

function renderPicker(overrides) {
  const props = {
    mode: 'time',
    value: '08:00',
    language: 'en',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  render(<NativeDateTimePicker {...props} />);
  return props;
}

function defineIosPickerTests() {
  test.each(MODE_CASES)('reports a picked $mode unshifted', ({ mode, value, expectedValue }) => {
    const { onChange } = renderPicker({ mode, value });

    fireEvent(screen.root, 'change', { nativeEvent: { timestamp: PICKED_TIMESTAMP } });

    expect(onChange).toHaveBeenCalledWith(expectedValue);
  });

  test('shows a wheel in a locale with a 24-hour clock', () => {
    renderPicker();

    expect(screen.root.props).toMatchObject({ displayIOS: 'spinner', locale: 'en-GB' });
  });
}

function defineAndroidPickerTests() {
  const MODULES_BY_MODE = { date: nativeDatePicker, time: nativeTimePicker };

  test.each(MODE_CASES)('reports a picked $mode unshifted', async ({ mode, value, expectedValue }) => {
    MODULES_BY_MODE[mode].open.mockResolvedValueOnce({ action: `${mode}SetAction`, timestamp: PICKED_TIMESTAMP });

    const { onChange } = renderPicker({ mode, value });

    await waitFor(() => expect(onChange).toHaveBeenCalledWith(expectedValue));
  });

  test('opens a 24-hour dialog on the given time', () => {
    renderPicker();

    const [{ value, is24Hour }] = nativeTimePicker.open.mock.lastCall;
    expect({ hours: new Date(value).getHours(), is24Hour }).toEqual({ hours: 8, is24Hour: true });
  });

  test('reports a cancelled dialog as dismissed', async () => {
    nativeTimePicker.open.mockResolvedValueOnce({ action: 'dismissedAction' });

    const { onDismiss } = renderPicker();

    await waitFor(() => expect(onDismiss).toHaveBeenCalled());
  });

  test('reports a dialog that cannot open as dismissed', async () => {
    nativeTimePicker.open.mockRejectedValueOnce(new Error('No activity'));

    const { onDismiss } = renderPicker();

    await waitFor(() => expect(onDismiss).toHaveBeenCalled());
  });

  test('does not reopen the dialog on a re-render', () => {
    const props = renderPicker();

    screen.rerender(<NativeDateTimePicker {...props} onChange={jest.fn()} />);

    expect(nativeTimePicker.open).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmounting', () => {
    renderPicker();

    screen.unmount();

    expect(nativeTimePicker.dismiss).toHaveBeenCalledTimes(1);
  });
}

beforeEach(() => jest.clearAllMocks());

describe('NativeDateTimePicker', Platform.select({ ios: defineIosPickerTests, android: defineAndroidPickerTests }));

describe('externalApps', () => {
  const openUrl = jest.spyOn(Linking, 'openURL');

  test("openMapsApp passes the encoded address to the platform's maps scheme", async () => {
    await openMapsApp({ address: 'Dam 1 & 2', placeName: 'Zeist' });

    const urlPrefix = Platform.select({ ios: 'maps://', android: 'geo:0,0' });
    expect(openUrl).toHaveBeenCalledWith(`${urlPrefix}?q=Dam%201%20%26%202%2C%20Zeist`);
  });

  test('openPhoneApp dials a number without its separators', async () => {
    await openPhoneApp('+31 6-1234 5678');

    expect(openUrl).toHaveBeenCalledWith('tel:+31612345678');
  });

  test('a device without a suitable app gives a translatable reason', async () => {
    openUrl.mockRejectedValueOnce(new Error('Unable to open URL'));

    await expect(openPhoneApp('0612345678')).rejects.toMatchObject({ details: { reason: 'NO_APP_AVAILABLE' } });
  });
});
