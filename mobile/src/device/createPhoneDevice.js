import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { BleRadio } from './ble/BleRadio.js';
import { createAccountParts } from './createAccountParts.js';
import { createFirmwareParts } from './createFirmwareParts.js';
import { createStageParts } from './createStageParts.js';
import { fileStore } from './fileStore.js';
import { playHaptic } from './haptics.js';
import { keepScreenAwake } from './keepScreenAwake.js';
import { systemClock } from './systemClock.js';

/** The real device parts that App runs on. */
export function createPhoneDevice() {
  return {
    radio: new BleRadio({ storage: AsyncStorage }),
    storage: AsyncStorage,
    files: fileStore,
    clock: systemClock,
    createId: randomUUID,
    fetch: (url, options) => fetch(url, options),
    playHaptic,
    keepScreenAwake,
    openSystemSettings: () => Linking.openSettings(),
    ...createStageParts(),
    ...createFirmwareParts(),
    ...createAccountParts(),
  };
}
