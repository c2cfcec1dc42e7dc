import assert from 'node:assert/strict';
import path from 'node:path';
import { test } from 'node:test';
import { runExpo } from 'lugtone-dev/server/expoCli.js';

const projectDirectory = path.resolve(import.meta.dirname, '../../mobile');
const config = JSON.parse(
  await runExpo(['config', '--type', 'introspect', '--json'], projectDirectory),
);
const { manifest } = config._internal.modResults.android.manifest;
const { entitlements, infoPlist } = config._internal.modResults.ios;

const androidPermissions = manifest['uses-permission']
  .map((element) => element.$)
  .filter((attributes) => attributes['tools:node'] !== 'remove');

test('the Android manifest asks only for the permissions that the app uses', () => {
  const names = androidPermissions.map((attributes) =>
    attributes['android:name'].split('.').at(-1),
  );
  assert.deepEqual(names.sort(), [
    'ACCESS_NETWORK_STATE',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'VIBRATE',
  ]);
});

test('the Android scan is declared as never used for location', () => {
  const scan = androidPermissions.find((attributes) =>
    attributes['android:name'].endsWith('_SCAN'),
  );
  assert.equal(scan['android:usesPermissionFlags'], 'neverForLocation');
});

test('location is declared only for Android 11 and older, whose scan needs it', () => {
  assert.deepEqual(
    manifest['uses-permission-sdk-23'].map((element) => element.$),
    ['COARSE', 'FINE'].map((accuracy) => ({
      'android:name': `android.permission.ACCESS_${accuracy}_LOCATION`,
      'android:maxSdkVersion': '30',
    })),
  );
});

test('the iOS app needs no entitlement', () => {
  assert.deepEqual(entitlements, {});
});

test('iOS explains Bluetooth, and asks for no microphone', () => {
  assert.match(infoPlist.NSBluetoothAlwaysUsageDescription, /drum module/);
  assert.equal(infoPlist.NSMicrophoneUsageDescription, undefined);
});

test('stored data is included in iOS device backups', () => {
  assert.equal(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
});

test('stored data is included in Android backups and device transfers', () => {
  const attributes = manifest.application[0].$;
  assert.equal(attributes['android:allowBackup'], 'true');
  assert.equal(attributes['android:fullBackupContent'], undefined);
  assert.equal(attributes['android:dataExtractionRules'], undefined);
});

test('AsyncStorage on Android may grow to 64 MB', () => {
  const { gradleProperties } = config._internal.modResults.android;
  const property = gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert.equal(property.value, '64');
});
