import Constants from 'expo-constants';
import * as SecureStore from 'expo-secure-store';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

export function createAccountParts() {
  const { version, extra } = Constants.expoConfig;
  const serverUrl = extra?.serverUrl ?? null;
  return {
    serverUrls: { backend: serverUrl, firmware: serverUrl },
    appInfo: { version, platform: Platform.OS },
    secureStorage: {
      getItem: SecureStore.getItemAsync,
      setItem: SecureStore.setItemAsync,
      removeItem: SecureStore.deleteItemAsync,
    },
    openWebPage: (url) => openBrowserAsync(url),
  };
}
