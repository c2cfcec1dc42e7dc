import { Platform } from 'react-native';
import { BleErrorCode, BleManager, ScanMode, State } from 'react-native-ble-plx';
import { MODULE_MODEL } from '../../constants/module.js';
import { SERVICE_UUID } from '../../constants/protocol.js';
import { createLinkError } from '../../services/link/linkErrors.js';
import { BleConnection } from './BleConnection.js';
import { AndroidPermission, IosPermission } from './permissions.js';

const RADIO_STATES = {
  [State.PoweredOn]: 'ready',
  [State.PoweredOff]: 'off',
  [State.Resetting]: 'off',
  [State.Unauthorized]: 'denied',
  [State.Unsupported]: 'unsupported',
  [State.Unknown]: 'unknown',
};

// iOS reports a module's signal strength only once without `allowDuplicates`.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

/** The radio interface of docs/architecture.md, on react-native-ble-plx. */
export class BleRadio {
  #permission;
  #manager = null;
  #stateListeners = new Set();

  constructor({ storage }) {
    this.#permission = Platform.OS === 'ios' ? new IosPermission(storage) : new AndroidPermission();
  }

  async getState() {
    const status = await this.#permission.getStatus();
    return status === 'granted' ? RADIO_STATES[await this.#getManager().state()] : status;
  }

  async requestPermission() {
    await this.#permission.request();
    return this.getState();
  }

  onStateChange(listener) {
    this.#stateListeners.add(listener);
  }

  scan({ onFound, onError }) {
    const manager = this.#getManager();
    let isScanning = true;

    function reportDevice({ id, localName, name, rssi }) {
      // iOS gives 127 when it could not measure the signal.
      const module = { id, name: localName ?? name ?? MODULE_MODEL, rssi: rssi < 0 ? rssi : null };
      if (isScanning) onFound(module);
    }

    function reportError(error) {
      const isLocationOff = error.errorCode === BleErrorCode.LocationServicesDisabled;
      const code = isLocationOff ? 'locationOff' : 'scanFailed';
      if (isScanning) onError(createLinkError(code, `Scan failed: ${error.message}`, error));
    }

    manager
      .startDeviceScan([SERVICE_UUID], SCAN_OPTIONS, (error, device) =>
        error ? reportError(error) : reportDevice(device),
      )
      // A module that the system holds connected does not advertise.
      .then(() => manager.connectedDevices([SERVICE_UUID]))
      .then((devices) => devices.forEach(reportDevice), reportError);

    return () => {
      isScanning = false;
      manager.stopDeviceScan().catch((error) => console.warn('stopDeviceScan failed', error));
    };
  }

  async connect(moduleId, listeners) {
    const connection = new BleConnection(this.#getManager(), moduleId, listeners);
    await connection.open();
    return connection;
  }

  // Built late, because iOS shows its permission prompt when the manager is constructed.
  #getManager() {
    if (!this.#manager) {
      this.#manager = new BleManager();
      this.#manager.onStateChange((state) => {
        for (const listener of this.#stateListeners) listener(RADIO_STATES[state]);
      });
    }
    return this.#manager;
  }
}
