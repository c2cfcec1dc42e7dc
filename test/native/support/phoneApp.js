import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from 'lugtone-mobile/App.js';
import { createPhoneDevice } from 'lugtone-mobile/src/device/createPhoneDevice.js';
import { PermissionsAndroid } from 'react-native';
import { resetPhone } from './nativeBle.js';

/** Renders the app on the phone's real adapters, in fake time, with Bluetooth permitted. */
export async function renderPhoneApp() {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
  await AsyncStorage.clear();

  const device = createPhoneDevice();
  resetPhone(device.clock);
  await device.radio.requestPermission();
  await mountApp(device);
}

/** Unmounts the app and mounts it on the same device parts, as Android does for a new activity. */
export async function recreateActivity() {
  const { device } = screen.UNSAFE_getByType(App).props;
  screen.unmount();
  await mountApp(device);
}

async function mountApp(device) {
  render(<App device={device} />);
  await advanceTime(100);
  await advanceTime(100);
}

export async function renderConnectedPhoneApp() {
  await renderPhoneApp();
  await press(/LT-9/);
  await advanceTime(2000);
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(600);
}
