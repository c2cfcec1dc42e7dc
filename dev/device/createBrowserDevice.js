import AsyncStorage from '@react-native-async-storage/async-storage';
import { playHaptic } from 'lugtone-mobile/src/device/haptics.js';
import { keepScreenAwake } from 'lugtone-mobile/src/device/keepScreenAwake.js';

/** The real adapters that work in a browser, and stand-ins for the rest. */
export function createBrowserDevice({ radio, clock }) {
  return {
    radio,
    storage: AsyncStorage,
    clock,
    playHaptic,
    keepScreenAwake,
    // Stands for a user who grants the permission in the system's settings and comes back.
    openSystemSettings: () => radio.setState('ready'),
  };
}
