import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { assertFailed, assertModuleUntouched, assertSucceeded } from './assertions.js';
import { FirmwareSimulation } from './FirmwareSimulation.js';

const declinePrompt = async () => false;

test('an update passes through each phase to the exact image', async () => {
  const simulation = await FirmwareSimulation.startChecked();
  const phases = new Set();
  simulation.app.firmwareInstaller.store.subscribe(({ phase }) => phases.add(phase));
  await simulation.installUpdate();
  assert.deepEqual([...phases], ['preparing', 'downloading', 'sending', 'restarting', 'succeeded']);
  assertSucceeded(simulation);
});

test('success leaves an editable kit, no update and no file', async () => {
  const simulation = await FirmwareSimulation.startChecked();
  await simulation.installUpdate();
  assert.equal(simulation.getKit().isOnline, true);
  assert.equal(simulation.check.update, null);
  assert.equal(simulation.phone.files.size, 0);
});

test('a double tap on Install downloads once', async () => {
  const simulation = await FirmwareSimulation.startChecked();
  simulation.beginInstall();
  simulation.beginInstall();
  await simulation.waitForResult();
  assert.equal(simulation.server.requestedUrls.filter((url) => url.endsWith('.bin')).length, 1);
});

test('a module on another protocol version is updated', async () => {
  const simulation = await FirmwareSimulation.startChecked({
    moduleOptions: { protocolVersion: 0 },
  });
  await simulation.installUpdate();
  assertSucceeded(simulation);
});

test('a sha256 in upper case is accepted', async () => {
  const simulation = new FirmwareSimulation();
  simulation.server.release.sha256 = simulation.server.release.sha256.toUpperCase();
  await simulation.restartAndConnect();
  await simulation.installUpdate();
  assertSucceeded(simulation);
});

test('a battery at 30% installs with no question', async () => {
  const simulation = await FirmwareSimulation.startChecked();
  simulation.phone.batteryPercent = 30;
  await simulation.installUpdate({ confirmBattery: declinePrompt });
  assertSucceeded(simulation);
});

for (const prompt of ['confirmBattery', 'resolveUnsavedEdits']) {
  test(`declining ${prompt} starts nothing`, async () => {
    const simulation = await FirmwareSimulation.startChecked();
    simulation.phone.batteryPercent = null;
    await simulation.installUpdate({ [prompt]: declinePrompt });
    assert.equal(simulation.installation.phase, 'idle');
  });
}

// prettier-ignore
const REFUSALS = [
  ['a battery at 29%', 'lowBattery', ({ phone }) => Object.assign(phone, { batteryPercent: 29 })],
  ['an offline module', 'disconnected', ({ radio }) => radio.setInRange(false)],
  ['a file with one wrong byte', 'hashMismatch', ({ server }) => server.image.fill(0, 100, 101)],
  ['a truncated file', 'hashMismatch', ({ server }) => Object.assign(server, { image: server.image.slice(0, -1) })],
  ['a file above its listed size', 'downloadFailed', ({ server }) => Object.assign(server, { image: new Uint8Array(5000) })],
  ['no network', 'downloadFailed', ({ server }) => Object.assign(server, { isOnline: false })],
  ['a download that stalls', 'downloadFailed', ({ server }) => Object.assign(server, { delayMs: 60_000 })],
];

for (const [fault, code, applyFault] of REFUSALS) {
  test(`${fault} aborts the update before any transfer`, async () => {
    const simulation = await FirmwareSimulation.startChecked();
    applyFault(simulation);
    await simulation.installUpdate();
    assertFailed(simulation, code);
    assertModuleUntouched(simulation);
    assert.equal(simulation.phone.files.size, 0);
  });
}

test('an update that cannot be recorded for a resume does not start', async () => {
  const simulation = await FirmwareSimulation.startChecked();
  simulation.storage.error = new Error('The disk is full');
  await simulation.installUpdate();
  assertFailed(simulation, 'storageWrite');
  assertModuleUntouched(simulation);
});

test('Retry after a hash mismatch takes the corrected release', async () => {
  const simulation = new FirmwareSimulation();
  simulation.server.release.sha256 = 'f'.repeat(64);
  await simulation.restartAndConnect();
  await simulation.installUpdate();
  simulation.publishRelease('1.3.0');
  await simulation.installUpdate();
  assertSucceeded(simulation);
});

test('Retry after the module rejects an image takes the latest release', async () => {
  const simulation = new FirmwareSimulation();
  const { image, release } = simulation.server;
  release.sha256 = createHash('sha256')
    .update(image.fill(0xff, 4, 10))
    .digest('hex');
  await simulation.restartAndConnect();
  await simulation.installUpdate();
  assertFailed(simulation, 'invalidImage');

  simulation.publishRelease('1.3.1');
  await simulation.installUpdate();

  assertSucceeded(simulation);
});

test('a module that restarts on another version is a failure', async () => {
  const simulation = new FirmwareSimulation({ version: '1.2.5' });
  simulation.server.release.version = '1.3.0';
  await simulation.restartAndConnect();
  await simulation.installUpdate();
  assertFailed(simulation, 'versionMismatch');
});
