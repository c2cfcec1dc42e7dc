import { act, screen } from '@testing-library/react-native';
import { getBatteryLevelAsync } from 'expo-battery';
import * as Notifications from 'expo-notifications';
import { createFakeRelease } from 'lugtone-dev/server/createFakeRelease.js';
import { getBatteryPercent } from 'lugtone-mobile/src/device/battery.js';
import { fileStore } from 'lugtone-mobile/src/device/fileStore.js';
import { notifications } from 'lugtone-mobile/src/device/notifications.js';
import { phone } from './support/nativeBle.js';
import { advanceTime, press, renderConnectedPhoneApp } from './support/phoneApp.js';

jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { serverUrl: 'https://lugtone.test' } },
}));

beforeEach(() => jest.clearAllMocks());

test.each([
  [0.29999998, 30],
  [0, 0],
  [-1, null],
])('a battery level of %d is %p percent', async (level, expectedPercent) => {
  getBatteryLevelAsync.mockResolvedValueOnce(level);
  expect(await getBatteryPercent()).toBe(expectedPercent);
});

test('the notification channel exists before the permission prompt', async () => {
  Notifications.requestPermissionsAsync.mockImplementationOnce(async () => ({
    granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
  }));
  expect(await notifications.requestPermission()).toBe(true);
});

/** Resolves to the image of the update that the app has announced. */
async function renderWithUpdate() {
  const { image, release } = createFakeRelease({
    version: '1.3.0',
    notes: 'Fixes.',
    sizeBytes: 4000,
    fileUrl: 'https://lugtone.test/1.3.0.bin',
  });
  globalThis.fetch = async () => ({ status: 200, text: async () => JSON.stringify(release) });
  jest.spyOn(fileStore, 'getSize').mockResolvedValue(image.length);
  jest.spyOn(fileStore, 'computeSha256').mockResolvedValue(release.sha256);
  jest.spyOn(fileStore, 'readBytes').mockResolvedValue(image);
  jest.spyOn(fileStore, 'removeFile').mockResolvedValue();
  await renderConnectedPhoneApp();
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  return image;
}

async function tapNotification() {
  const [handleTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  act(() => handleTap());
  await advanceTime(600);
}

test('a tap on the notification opens Firmware, and Install runs over Bluetooth', async () => {
  const image = await renderWithUpdate();

  await tapNotification();
  await press('Install');
  await advanceTime(3000);

  expect(screen.getByText('Update complete')).toBeOnTheScreen();
  expect(phone.module.installedImage).toEqual(image);
});

test('an open dialog is cancelled when Firmware opens', async () => {
  await renderWithUpdate();
  await press('Settings');
  await press(/Forget module/);
  expect(screen.getByText('Forget')).toBeOnTheScreen();

  await tapNotification();
  await advanceTime(600);

  expect(screen.queryByText('Forget')).toBeNull();
});
