import { fromByteArray, toByteArray } from 'base64-js';
import { BleErrorCode, ConnectionPriority } from 'react-native-ble-plx';
import {
  ATT_HEADER_BYTES,
  MAX_PACKET_BYTES,
  NOTIFY_CHARACTERISTIC_UUID,
  SERVICE_UUID,
  WRITE_CHARACTERISTIC_UUID,
} from '../../constants/protocol.js';
import { createLinkError } from '../../services/link/linkErrors.js';

const CONNECT_TIMEOUT_MS = 10_000;
const MAX_CONNECT_ATTEMPTS = 3;
const WRITE_TIMEOUT_MS = 1000;

/** One connection to a module. After it closes, it ignores every native callback. */
export class BleConnection {
  mtu = null;

  #manager;
  #deviceId;
  #listeners;
  #subscriptions = [];
  #isOpen = false;

  constructor(manager, deviceId, listeners) {
    this.#manager = manager;
    this.#deviceId = deviceId;
    this.#listeners = listeners;
  }

  async open() {
    let failureCode = 'connectFailed';
    try {
      const device = await this.#connectDevice();
      await device.discoverAllServicesAndCharacteristics();
      // `device.mtu` is a snapshot from before the exchange, so the returned device is used.
      this.mtu = (await device.requestMTU(MAX_PACKET_BYTES + ATT_HEADER_BYTES)).mtu;
      await device.requestConnectionPriority(ConnectionPriority.High);

      // The first encrypted operation opens the system's pairing dialog, and waits for it.
      failureCode = 'pairingFailed';
      await device.readCharacteristicForService(SERVICE_UUID, NOTIFY_CHARACTERISTIC_UUID);
      this.#subscribe(device);
    } catch (error) {
      await this.#cancelConnection();
      throw createLinkError(failureCode, `${this.#deviceId}: ${error.message}`, error);
    }
  }

  /** Never rejects: a failed write is a lost packet, which the protocol recovers from. */
  write(packet) {
    return new Promise((resolve) => {
      // On iOS a write can wait forever for the peripheral's ready signal.
      const timer = setTimeout(resolve, WRITE_TIMEOUT_MS);
      const finishWrite = () => {
        clearTimeout(timer);
        resolve();
      };
      this.#manager
        .writeCharacteristicWithoutResponseForDevice(
          this.#deviceId,
          SERVICE_UUID,
          WRITE_CHARACTERISTIC_UUID,
          fromByteArray(packet),
        )
        .then(finishWrite, finishWrite);
    });
  }

  async disconnect() {
    if (!this.#isOpen) return;
    this.#isOpen = false;
    for (const subscription of this.#subscriptions) subscription.remove();
    await this.#cancelConnection();
  }

  async #connectDevice() {
    for (let attempt = 1; ; attempt++) {
      try {
        return await this.#manager.connectToDevice(this.#deviceId, { timeout: CONNECT_TIMEOUT_MS });
      } catch (error) {
        // Android's GATT error 133 arrives under this code, and usually passes on a retry.
        const isTransient = error.errorCode === BleErrorCode.DeviceDisconnected;
        if (!isTransient || attempt === MAX_CONNECT_ATTEMPTS) throw error;
      }
    }
  }

  #subscribe(device) {
    this.#isOpen = true;
    this.#subscriptions = [
      device.onDisconnected(() => this.#handleDrop()),
      device.monitorCharacteristicForService(
        SERVICE_UUID,
        NOTIFY_CHARACTERISTIC_UUID,
        (error, characteristic) => {
          if (error) this.#handleDrop();
          else if (this.#isOpen) this.#listeners.onPacket(toByteArray(characteristic.value ?? ''));
        },
      ),
    ];
  }

  #handleDrop() {
    if (!this.#isOpen) return;
    this.disconnect();
    this.#listeners.onDrop();
  }

  // Rejects if the device is already disconnected, which is the state that is asked for.
  async #cancelConnection() {
    await Promise.allSettled([this.#manager.cancelDeviceConnection(this.#deviceId)]);
  }
}
