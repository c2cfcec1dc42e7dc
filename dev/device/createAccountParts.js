import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAccountParts as createPhoneAccountParts } from 'lugtone-mobile/src/device/createAccountParts.js';

export function createAccountParts({ firmware = 'current' }) {
  const { origin } = window.location;
  return {
    ...createPhoneAccountParts(),
    serverUrls: { backend: `${origin}/api`, firmware: `${origin}/fake-firmware/${firmware}` },
    // A browser has no keychain.
    secureStorage: AsyncStorage,
  };
}
