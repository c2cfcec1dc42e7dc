import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { del, get, set } from 'idb-keyval';
import { playHaptic } from 'lugtone-mobile/src/device/haptics.js';
import { keepScreenAwake } from 'lugtone-mobile/src/device/keepScreenAwake.js';
import { BlobFileStore } from './BlobFileStore.js';
import { createAccountParts } from './createAccountParts.js';
import { createFirmwareParts } from './createFirmwareParts.js';
import { createStageParts } from './createStageParts.js';

/** The real adapters that work in a browser, and stand-ins for the rest. */
export function createBrowserDevice({ radio, clock }, options) {
  return {
    radio,
    storage: AsyncStorage,
    files: new BlobFileStore({ get, set, delete: del }),
    clock,
    createId: randomUUID,
    fetch: (url, init) => fetch(url, init),
    playHaptic,
    keepScreenAwake,
    // Stands for a user who grants the permission in the system's settings and comes back.
    openSystemSettings: () => radio.setState('ready'),
    ...createStageParts(options),
    ...createFirmwareParts(options),
    ...createAccountParts(options),
  };
}
