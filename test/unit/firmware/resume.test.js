import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertFailed, assertSucceeded } from './assertions.js';
import { FirmwareSimulation } from './FirmwareSimulation.js';

async function startHalfInstalled() {
  const simulation = await FirmwareSimulation.startChecked();
  await simulation.installHalfway();
  return simulation;
}

async function restartToResult(simulation) {
  await simulation.restartAndConnect();
  await simulation.waitForResult();
}

test('after a restart with no internet, the first chunk is at the offset of the module', async (context) => {
  const simulation = await startHalfInstalled();
  const { offset } = simulation.module.bootLoader;
  const writeChunk = context.mock.method(simulation.module.bootLoader, 'writeChunk');
  simulation.server.isOnline = false;

  await restartToResult(simulation);

  assert.equal(writeChunk.mock.calls[0].arguments[0].offset, offset);
  assertSucceeded(simulation);
});

const CHANGES_BEFORE_RESUME = {
  'the kept file is missing': ({ phone }) => phone.files.clear(),
  'the kept file is damaged': ({ phone }) => phone.files.forEach((file) => file.fill(0, 3000)),
  'the battery has run low': ({ phone }) => Object.assign(phone, { batteryPercent: 10 }),
  'another phone takes over'({ phone, storage }) {
    phone.files.clear();
    storage.items.clear();
  },
  'the module holds part of another image'(simulation) {
    simulation.storage.items.clear();
    simulation.publishRelease('1.4.0');
  },
  'the server only has the installed version'(simulation) {
    simulation.storage.items.clear();
    simulation.publishRelease('1.2.0');
  },
  'the kept release is older than the module'(simulation) {
    simulation.module.flash.firmwareVersion = '1.4.0';
    simulation.publishRelease('1.5.0');
  },
};

for (const [change, applyChange] of Object.entries(CHANGES_BEFORE_RESUME)) {
  test(`an interrupted update finishes on connect if ${change}`, async () => {
    const simulation = await startHalfInstalled();
    applyChange(simulation);
    await restartToResult(simulation);
    assertSucceeded(simulation);
  });
}

test('with no file and no internet the update fails, and Retry finishes it online', async () => {
  const simulation = await startHalfInstalled();
  simulation.phone.files.clear();
  simulation.server.isOnline = false;
  await restartToResult(simulation);
  assertFailed(simulation, 'downloadFailed');

  simulation.server.isOnline = true;
  await simulation.installUpdate();

  assertSucceeded(simulation);
});

test('Retry finishes an interrupted update on a low battery', async () => {
  const simulation = await startHalfInstalled();
  simulation.radio.setFaults({ isSilent: true });
  await simulation.waitForResult();
  simulation.radio.setFaults({ isSilent: false });
  simulation.phone.batteryPercent = 29;

  await simulation.installUpdate();

  assertSucceeded(simulation);
});

test('a module that stays away is a failure, and its return resumes the update', async () => {
  const simulation = await startHalfInstalled();
  simulation.radio.setInRange(false);
  await simulation.waitForResult();
  assertFailed(simulation, 'reconnectTimeout');

  simulation.radio.setInRange(true);
  await simulation.waitForPhase('succeeded');

  assertSucceeded(simulation);
});

test('a module that returns late on the new version turns the failure into success', async () => {
  const simulation = await startHalfInstalled();
  await simulation.waitForPhase('restarting');
  simulation.radio.setInRange(false);
  await simulation.waitForPhase('failed');
  simulation.radio.setInRange(true);
  await simulation.waitUntilOnline();
  assertSucceeded(simulation);
});

test('a module that goes silent is a failure, and Retry finishes the update', async () => {
  const simulation = await startHalfInstalled();
  simulation.radio.setFaults({ isSilent: true });
  await simulation.waitForResult();
  assertFailed(simulation, 'timeout');

  simulation.radio.setFaults({ isSilent: false });
  await simulation.installUpdate();

  assertSucceeded(simulation);
});

test('a module that restarts at every chunk ends in a lasting failure', async (context) => {
  const simulation = await startHalfInstalled();
  const { module, clock } = simulation;
  context.mock.method(module.bootLoader, 'writeChunk', () => module.powerCycle());
  await clock.advance(60_000);
  assertFailed(simulation, 'noProgress');
});
