import Constants from 'expo-constants';
import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import { createElement } from 'react';
import { Linking } from 'react-native';
import { getBatteryPercent } from './battery.js';
import { BleRadio } from './ble/BleRadio.js';
import { createCommonParts } from './createCommonParts.js';
import { fileStore } from './fileStore.js';
import { notifications } from './notifications.js';

/** The real device parts that App runs on. */
export function createPhoneDevice() {
  const commonParts = createCommonParts();
  const serverUrl = Constants.expoConfig.extra?.serverUrl ?? null;
  return {
    ...commonParts,
    radio: new BleRadio({ storage: commonParts.storage }),
    files: fileStore,
    PdfView: (props) => createElement(require('./PdfView.js').PdfView, props),
    secureStorage: { getItem: getItemAsync, setItem: setItemAsync, removeItem: deleteItemAsync },
    notifications,
    getBatteryPercent,
    openSystemSettings: () => Linking.openSettings(),
    serverUrls: { backend: serverUrl, firmware: serverUrl },
  };
}
