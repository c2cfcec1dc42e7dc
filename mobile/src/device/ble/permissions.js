// `getStatus()` never prompts, and resolves to `undetermined`, `denied` or `granted`.
import { PermissionsAndroid, Platform } from 'react-native';

const ANDROID_12_API_LEVEL = 31;
const IOS_PROMPTED_KEY = 'bluetooth/hasPrompted';

/** Android's Bluetooth state is never `Unauthorized`, so permissions are checked directly. */
export class AndroidPermission {
  #wasRequested = false;

  async getStatus() {
    const results = await Promise.all(
      getAndroidPermissions().map((name) => PermissionsAndroid.check(name)),
    );
    if (results.every(Boolean)) return 'granted';
    return this.#wasRequested ? 'denied' : 'undetermined';
  }

  async request() {
    await PermissionsAndroid.requestMultiple(getAndroidPermissions());
    this.#wasRequested = true;
  }
}

/**
 * iOS reveals the permission only through a manager, and building one prompts. So `granted` here
 * means that a manager may be built; a refusal then shows as its `Unauthorized` state.
 */
export class IosPermission {
  #storage;

  constructor(storage) {
    this.#storage = storage;
  }

  async getStatus() {
    return (await this.#storage.getItem(IOS_PROMPTED_KEY)) ? 'granted' : 'undetermined';
  }

  async request() {
    await this.#storage.setItem(IOS_PROMPTED_KEY, 'true');
  }
}

function getAndroidPermissions() {
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
}
