import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_IMAGE_BYTES } from 'lugtone-backend/src/schemas.js';
import { FirmwareSimulation } from './FirmwareSimulation.js';

const VERSION_CASES = [
  { installed: '1.2.0', version: '1.10.0', isOffered: true },
  { installed: '1.3.0-beta.2', version: '1.3.0', isOffered: true },
  { installed: '1.2.0', version: 'v1.2.1', isOffered: true },
  { installed: '1.10.0', version: '1.9.0', isOffered: false },
  { installed: '1.2.0', version: '1.2.0+build.7', isOffered: false },
  { installed: '1.2.0', version: '1.2.0-rc.1', isOffered: false },
  { installed: 'prototype', version: '1.3.0', isOffered: false },
];

for (const { installed, version, isOffered } of VERSION_CASES) {
  test(`${version} is ${isOffered ? '' : 'not '}offered to a module on ${installed}`, async () => {
    const moduleOptions = { saved: { flash: { firmwareVersion: installed } } };
    const { check, server } = await FirmwareSimulation.startChecked({ version, moduleOptions });
    assert.deepEqual(check.update, isOffered ? server.release : null);
  });
}

const changeRelease = (fields) => (server) => Object.assign(server.release, fields);
const SERVER_FAULTS = {
  'status 500': (server) => Object.assign(server, { status: 500 }),
  'no network': (server) => Object.assign(server, { isOnline: false }),
  'an answer after 8 s': (server) => Object.assign(server, { delayMs: 8001 }),
  'a body that is no object': (server) => Object.assign(server, { release: 'Sign in to Wi-Fi' }),
  'a version that is not semantic': changeRelease({ version: 'latest' }),
  'notes that are no text': changeRelease({ notes: { en: 'Fixes.' } }),
  'notes past the limit': changeRelease({ notes: 'x'.repeat(10_001) }),
  'a fileUrl that is not HTTP': changeRelease({ fileUrl: 'file:///update.bin' }),
  'an empty image': changeRelease({ sizeBytes: 0 }),
  'an image past the size limit': changeRelease({ sizeBytes: MAX_IMAGE_BYTES + 1 }),
  'a short sha256': changeRelease({ sha256: 'abc123' }),
};

for (const [fault, applyFault] of Object.entries(SERVER_FAULTS)) {
  test(`the check is skipped silently on ${fault}`, async () => {
    const simulation = new FirmwareSimulation();
    applyFault(simulation.server);
    await simulation.restartAndConnect();

    assert.deepEqual(simulation.check, { status: 'failed', latestRelease: null, update: null });
    assert.deepEqual(simulation.phone.notifications, []);
    assert.equal(simulation.getNotice(), null);
  });
}

test('an answer just within 8 s is used', async () => {
  const simulation = new FirmwareSimulation();
  simulation.server.delayMs = 7999;
  await simulation.restartAndConnect();
  assert.equal(simulation.check.update.version, '1.3.0');
});

test('status 404 means that no release is published', async () => {
  const simulation = new FirmwareSimulation();
  simulation.server.status = 404;
  await simulation.restartAndConnect();
  assert.deepEqual(simulation.check, { status: 'checked', latestRelease: null, update: null });
});

test('every connect asks for the release of the model', async () => {
  const simulation = await FirmwareSimulation.startChecked();
  await simulation.dropAndReconnect();
  const url = 'https://firmware.test/firmware/latest?model=LT-9';
  assert.deepEqual(simulation.server.requestedUrls, [url, url]);
});

test('a failed check is retried on the next connect', async () => {
  const simulation = new FirmwareSimulation();
  simulation.server.status = 500;
  await simulation.restartAndConnect();
  simulation.server.status = 200;
  await simulation.dropAndReconnect();
  assert.equal(simulation.check.update.version, '1.3.0');
});

test('forgetting the module withdraws its update', async () => {
  const simulation = await FirmwareSimulation.startChecked();
  await simulation.app.forgetModule();
  assert.equal(simulation.check.update, null);
});
