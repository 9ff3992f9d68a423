import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, NativeModules, Platform } from 'react-native';

import { showLanguage } from '@/i18n/setup';

import { openDeviceSettings } from './device-system-settings';

const openPicker = jest.fn();
NativeModules.RNDatePicker = { openPicker, addListener() {}, removeListeners() {} };
// The library looks for its native module when it is first imported.
const { DeviceDateTimePicker } = jest.requireActual('./DeviceDateTimePicker');

/** iOS answers through callbacks, and Android through events. No date means Cancel. */
function answer(date?) {
  const [{ id }, confirm, cancel] = openPicker.mock.lastCall;
  act(() => {
    if (Platform.OS === 'android')
      DeviceEventEmitter.emit(date ? 'onConfirm' : 'onCancel', { id, date: date?.toISOString() });
    else if (date) confirm({ timestamp: date.getTime() });
    else cancel();
  });
}

function open(props) {
  showLanguage('en');
  const onChange = jest.fn();
  render(<DeviceDateTimePicker label="When" onChange={onChange} {...props} />);
  fireEvent.press(screen.getByRole('button', { name: 'When' }));
  return onChange;
}

test('the time picker opens at the local time and returns HH:mm', () => {
  const onChange = open({ mode: 'time', value: '08:00' });
  expect(screen.getByText(/8:00\sAM/)).toBeOnTheScreen();
  expect(new Date(openPicker.mock.lastCall[0].date).getHours()).toBe(8);
  answer(new Date(2025, 0, 15, 21, 5));
  expect(onChange.mock.calls).toEqual([['21:05']]);
});

test('the date picker changes nothing on Cancel, opens again, and returns the local day', () => {
  const onChange = open({ mode: 'date', value: null, min: '2027-03-10' });
  expect(openPicker.mock.lastCall[0].minimumDate).toBe(new Date(2027, 2, 10).toISOString());
  answer();
  openPicker.mockClear();
  fireEvent.press(screen.getByText('Choose'));
  answer(new Date(2027, 10, 18, 23, 59));
  expect(onChange.mock.calls).toEqual([['2027-11-18']]);
});

test('the link to settings reaches the system', async () => {
  await openDeviceSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
