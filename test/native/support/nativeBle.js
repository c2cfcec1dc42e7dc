// A mock of react-native-ble-plx's native module, wired to the virtual module. It reproduces each
// platform's quirks.
import { Buffer } from 'node:buffer';
import { VirtualModule } from 'lugtone-dev/module/VirtualModule.js';
import { ADVERTISEMENT, VirtualRadio } from 'lugtone-dev/radio/VirtualRadio.js';
import {
  NOTIFY_CHARACTERISTIC_UUID,
  SERVICE_UUID,
  WRITE_CHARACTERISTIC_UUID,
} from 'lugtone-mobile/src/constants/protocol.js';
import { DeviceEventEmitter, Platform } from 'react-native';

const IS_ANDROID = Platform.OS === 'android';
const DEFAULT_MTU = 23;
/** Monitoring has no ready signal: notifications before this delay are lost. */
const MONITOR_DELAY_MS = 100;

/** The state of the phone's Bluetooth stack, which tests read and change. */
export const phone = {};

export function resetPhone(clock) {
  for (const eventName of ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'DisconnectionEvent']) {
    DeviceEventEmitter.removeAllListeners(eventName);
  }
  const virtualModule = new VirtualModule({ clock });
  Object.assign(phone, {
    clock,
    module: virtualModule,
    air: new VirtualRadio({
      module: virtualModule,
      clock,
      profileName: IS_ANDROID ? 'good' : 'typical',
    }),
    state: 'PoweredOn',
    clientCount: 0,
    scanErrorCode: null,
    connectErrorCodes: [],
    isHeldBySystem: false,
    acceptsPairing: true,
    isBonded: false,
    isDiscovered: false,
    stalledWriteCount: 0,
    largestWriteBytes: 0,
    stopScan: null,
    monitor: null,
  });
}

export function setBluetoothState(state) {
  phone.state = state;
  DeviceEventEmitter.emit('StateChangeEvent', state);
}

const formatError = (errorCode) => JSON.stringify({ errorCode });
const createError = (errorCode) => new Error(formatError(errorCode));
const describeDevice = (fields) => ({ ...ADVERTISEMENT, rssi: null, mtu: DEFAULT_MTU, ...fields });

function endMonitor(errorCode) {
  phone.monitor?.reject(createError(errorCode));
  phone.monitor = null;
}

// The event never carries an error, and also fires for a connect that failed.
function emitDisconnection() {
  phone.isDiscovered = false;
  endMonitor(201);
  DeviceEventEmitter.emit('DisconnectionEvent', [null, describeDevice()]);
}

function emitNotification(packet) {
  if (!phone.monitor || phone.clock.now() < phone.monitor.readyAtMs) return;
  const characteristic = { value: Buffer.from(packet).toString('base64') };
  DeviceEventEmitter.emit('ReadEvent', [null, characteristic, phone.monitor.transactionId]);
}

function assertCharacteristic(serviceUuid, uuid, expectedUuid) {
  if (!phone.isDiscovered || serviceUuid !== SERVICE_UUID) throw createError(302);
  if (uuid !== expectedUuid) throw createError(404);
}

export const nativeBleModule = {
  ScanEvent: 'ScanEvent',
  ReadEvent: 'ReadEvent',
  StateChangeEvent: 'StateChangeEvent',
  DisconnectionEvent: 'DisconnectionEvent',
  addListener() {},
  removeListeners() {},
  createClient() {
    phone.clientCount += 1;
  },
  destroyClient: async () => {},
  state: async () => phone.state,

  async startDeviceScan(serviceUuids) {
    if (phone.scanErrorCode) {
      DeviceEventEmitter.emit('ScanEvent', [formatError(phone.scanErrorCode), null]);
      return;
    }
    const emitDevice = (device) => DeviceEventEmitter.emit('ScanEvent', [null, device]);
    if (!serviceUuids?.includes(SERVICE_UUID))
      emitDevice({ id: 'earbuds', name: 'Earbuds', rssi: -40 });
    if (phone.isHeldBySystem) return;
    phone.stopScan = phone.air.scan({
      onFound: ({ name, rssi }) =>
        emitDevice(describeDevice({ name: 'Cached name', localName: name, rssi })),
    });
  },
  stopDeviceScan: async () => phone.stopScan?.(),
  connectedDevices: async () => (phone.isHeldBySystem ? [describeDevice()] : []),
  isDeviceConnected: async () => phone.isDiscovered,

  async connectToDevice(id) {
    try {
      if (phone.connectErrorCodes.length > 0) throw createError(phone.connectErrorCodes.shift());
      await phone.air.connect(id, { onPacket: emitNotification, onDrop: emitDisconnection });
      return describeDevice();
    } catch (error) {
      emitDisconnection();
      // Android reports a timeout as a cancellation.
      throw error.code === 'connectFailed' ? createError(IS_ANDROID ? 2 : 3) : error;
    }
  },
  async cancelDeviceConnection() {
    if (!phone.isDiscovered) throw createError(IS_ANDROID ? 205 : 2);
    phone.air.connection.drop();
    return describeDevice();
  },
  async discoverAllServicesAndCharacteristicsForDevice() {
    phone.isDiscovered = true;
    return describeDevice();
  },
  servicesForDevice: async () => [{ uuid: SERVICE_UUID }],
  requestMTUForDevice: async (_id, mtu) =>
    describeDevice({ mtu: Math.min(mtu, phone.air.connection.mtu) }),
  requestConnectionPriorityForDevice: async () => describeDevice(),

  async readCharacteristicForDevice(_id, serviceUuid, uuid) {
    assertCharacteristic(serviceUuid, uuid, NOTIFY_CHARACTERISTIC_UUID);
    if (!phone.acceptsPairing) throw createError(402);
    phone.isBonded = true;
    return { value: '' };
  },
  monitorCharacteristicForDevice(_id, serviceUuid, uuid, transactionId) {
    return new Promise((_resolve, reject) => {
      assertCharacteristic(serviceUuid, uuid, NOTIFY_CHARACTERISTIC_UUID);
      if (!phone.isBonded) throw createError(403);
      phone.monitor = { transactionId, reject, readyAtMs: phone.clock.now() + MONITOR_DELAY_MS };
    });
  },
  async cancelTransaction(transactionId) {
    if (phone.monitor?.transactionId === transactionId) endMonitor(2);
  },
  async writeCharacteristicForDevice(_id, serviceUuid, uuid, base64) {
    assertCharacteristic(serviceUuid, uuid, WRITE_CHARACTERISTIC_UUID);
    if (phone.stalledWriteCount > 0) {
      phone.stalledWriteCount -= 1;
      return new Promise(() => {});
    }
    const packet = Uint8Array.from(Buffer.from(base64, 'base64'));
    phone.largestWriteBytes = Math.max(phone.largestWriteBytes, packet.length);
    await phone.air.connection.write(packet);
    return {};
  },
};
