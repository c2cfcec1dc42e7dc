import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';
import { playHaptic } from './haptics.js';
import { keepScreenAwake } from './keepScreenAwake.js';
import { systemClock } from './systemClock.js';

/** The real parts whose libraries run on every platform. `require` defers one to its first use. */
export function createCommonParts() {
  return {
    storage: AsyncStorage,
    clock: systemClock,
    createId: randomUUID,
    fetch: (url, options) => fetch(url, options),
    appInfo: { version: Constants.expoConfig.version, platform: Platform.OS },
    playHaptic,
    keepScreenAwake,
    openWebPage: (url) => openBrowserAsync(url),
    pickFiles: () => require('./pickFiles.js').pickFiles(),
    loadTrack: (uri) => require('./loadTrack.js').loadTrack(uri),
  };
}
