import { ADVERTISEMENT } from 'lugtone-dev/radio/VirtualRadio.js';
import { MemoryStorage } from 'lugtone-dev/simulation/MemoryStorage.js';
import { KIT_PARAMETERS } from 'lugtone-mobile/src/constants/parameters.js';
import { BleRadio } from 'lugtone-mobile/src/device/ble/BleRadio.js';
import { systemClock } from 'lugtone-mobile/src/device/systemClock.js';
import { DiscoveryService } from 'lugtone-mobile/src/services/link/DiscoveryService.js';
import { ModuleLink } from 'lugtone-mobile/src/services/link/ModuleLink.js';
import { getDefaultValues } from 'lugtone-mobile/src/utils/values.js';
import { DeviceEventEmitter, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { phone, resetPhone, setBluetoothState } from './support/nativeBle.js';

let storage;
let radio;
let link;

beforeEach(() => {
  jest.useFakeTimers();
  resetPhone(systemClock);
  storage = new MemoryStorage();
  radio = new BleRadio({ storage });
  link = new ModuleLink({ radio, clock: systemClock });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
});

afterEach(async () => {
  await link.disconnect();
  await BleManager.sharedInstance?.destroy();
  jest.clearAllTimers();
  jest.restoreAllMocks();
});

async function connectLink() {
  const connecting = link.connect(ADVERTISEMENT.id);
  await Promise.allSettled([connecting, jest.advanceTimersByTimeAsync(5000)]);
  return connecting;
}

async function scanForModules() {
  const discovery = new DiscoveryService({ radio });
  await discovery.requestPermission();
  discovery.startScan();
  await jest.advanceTimersByTimeAsync(1000);
  return discovery;
}

async function setSnareTune(tune) {
  link.sendParameters({ 'snare.tune': tune });
  await jest.advanceTimersByTimeAsync(2500);
  return phone.module.kits.getValue('snare.tune');
}

if (Platform.OS === 'ios') {
  test('no manager is built, and so no prompt shown, before the user asks', async () => {
    expect(await radio.getState()).toBe('undetermined');
    expect(phone.clientCount).toBe(0);
  });

  test('a refused prompt is reported as denied', async () => {
    phone.state = 'Unauthorized';
    expect(await radio.requestPermission()).toBe('denied');
  });

  test('a later launch reads the state without asking again', async () => {
    await radio.requestPermission();
    expect(await new BleRadio({ storage }).getState()).toBe('ready');
  });
} else {
  test.each([
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
    [30, ['android.permission.ACCESS_FINE_LOCATION']],
  ])('API level %i asks for %j', async (apiLevel, expected) => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    await radio.requestPermission();
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(expected);
  });

  test('a refused permission is denied although the adapter is powered on', async () => {
    PermissionsAndroid.check.mockResolvedValue(false);
    expect(await radio.requestPermission()).toBe('denied');
  });
}

test('a scan lists only the module, under its advertised name', async () => {
  const discovery = await scanForModules();
  expect(discovery.store.getState().nearbyModules).toEqual([
    { ...ADVERTISEMENT, rssi: expect.any(Number) },
  ]);
});

test('a module that the system holds connected is listed without a signal', async () => {
  phone.isHeldBySystem = true;
  const discovery = await scanForModules();
  expect(discovery.store.getState().nearbyModules).toEqual([{ ...ADVERTISEMENT, rssi: null }]);
});

test.each([
  [600, 'scanFailed'],
  [601, 'locationOff'],
])('scan error %i is reported as %s', async (errorCode, expected) => {
  phone.scanErrorCode = errorCode;
  const discovery = await scanForModules();
  expect(discovery.store.getState().scanError.code).toBe(expected);
});

test('switching the radio off and on restarts the scan without leaking a listener', async () => {
  const discovery = await scanForModules();

  setBluetoothState('PoweredOff');
  expect(discovery.store.getState().radioState).toBe('off');
  setBluetoothState('PoweredOn');

  expect(DeviceEventEmitter.listenerCount('ScanEvent')).toBe(1);
});

test('the handshake succeeds although its first answer comes before monitoring is ready', async () => {
  await expect(connectLink()).resolves.toMatchObject({ model: 'LT-9', activeSlot: 12 });
});

test('a change reaches the module', async () => {
  await connectLink();
  expect(await setSnareTune(2)).toBe(2);
});

test('packets use the negotiated MTU, not the snapshot of 23', async () => {
  await connectLink();
  link.sendParameters(getDefaultValues(KIT_PARAMETERS));
  await jest.advanceTimersByTimeAsync(500);
  expect(phone.largestWriteBytes).toBe(Platform.OS === 'ios' ? 180 : 244);
});

test('GATT error 133 is retried', async () => {
  phone.connectErrorCodes = [201, 201];
  await connectLink();
  expect(link.isReady).toBe(true);
});

test('a third GATT error 133 fails the connect', async () => {
  phone.connectErrorCodes = [201, 201, 201];
  await expect(connectLink()).rejects.toMatchObject({ code: 'connectFailed' });
});

test('a connect that times out fails', async () => {
  phone.air.setInRange(false);
  await expect(connectLink()).rejects.toMatchObject({ code: 'connectFailed' });
});

test('a refused pairing fails, and a retry can succeed', async () => {
  phone.acceptsPairing = false;
  await expect(connectLink()).rejects.toMatchObject({ code: 'pairingFailed' });

  phone.acceptsPairing = true;
  await connectLink();

  expect(link.isReady).toBe(true);
});

test('a drop takes the link offline and removes its listeners', async () => {
  await connectLink();

  phone.air.setInRange(false);
  await jest.advanceTimersByTimeAsync(0);

  expect(link.isReady).toBe(false);
  expect(DeviceEventEmitter.listenerCount('ReadEvent')).toBe(0);
  expect(DeviceEventEmitter.listenerCount('DisconnectionEvent')).toBe(0);
});

test('callbacks of an earlier connection do not end a new one', async () => {
  await connectLink();
  await connectLink();
  expect(await setSnareTune(-4)).toBe(-4);
});

test('a write that never completes does not block later ones', async () => {
  await connectLink();
  phone.stalledWriteCount = 1;
  expect(await setSnareTune(5)).toBe(5);
});
