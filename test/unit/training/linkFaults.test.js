import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { interceptPackets } from '../support/recorders.js';
import { TrainingDriver } from './TrainingDriver.js';

const SEEDS = [1, 2, 3, 4, 5];
/** Long enough for a beat report at 90 BPM and a command in answer to it. */
const NEXT_BEAT_MS = 800;

async function playLateOnPoorLink(seed, faults) {
  const driver = await TrainingDriver.startConnected({ profileName: 'poor', seed });
  driver.simulation.radio.setFaults(faults);
  driver.playAlong({ offsetMs: 10 });
  return driver.completeExercise();
}

async function startIntercepted() {
  const simulation = new Simulation();
  const packets = await interceptPackets(simulation);
  const driver = new TrainingDriver(simulation);
  driver.playAlong({ offsetMs: 10 });
  return { driver, packets };
}

async function playAndDropLink({ playedMs, silentMs = 0 }) {
  const driver = await TrainingDriver.startConnected();
  driver.playAlong({ offsetMs: 10 });
  driver.startExercise('tempoCheck', { durationSec: 60 });
  await driver.advancePastCountdown(playedMs);
  driver.simulation.radio.setFaults({ isSilent: true });
  await driver.clock.advance(silentMs);
  driver.simulation.radio.setInRange(false);
  driver.simulation.radio.setFaults({ isSilent: false });
  return driver;
}

for (const seed of SEEDS) {
  test(`delayed and repeated packets change neither score nor hits (seed ${seed})`, async () => {
    const faults = { delayRate: 0.7, maxDelayMs: 400, duplicateRate: 0.5 };
    const { score, hits } = await playLateOnPoorLink(seed, faults);
    assert.deepEqual({ score, hits }, { score: 80, hits: 17 });
  });

  test(`lost packets change no offset (seed ${seed})`, async () => {
    const { score, meanOffsetMs } = await playLateOnPoorLink(seed, { lossRate: 0.15 });
    assert.deepEqual({ score, meanOffsetMs }, { score: 80, meanOffsetMs: 10 });
  });
}

test('one late beat report is enough to measure every hit', async () => {
  const { driver, packets } = await startIntercepted();
  const beatPackets = packets.holdIncoming('beat');
  driver.startExercise();
  await driver.advancePastCountdown(9000);

  packets.deliverPacket(beatPackets[6]);

  const { score, hits } = (await driver.waitForResult()).session;
  assert.deepEqual({ score, hits }, { score: 80, hits: 17 });
});

test('hits that arrive before the click is confirmed are counted', async () => {
  const { driver, packets } = await startIntercepted();
  const resultPackets = packets.holdIncoming('result');
  // The count-in at 120 BPM takes 2,000 ms.
  driver.startExercise('tempoCheck', { tempoBpm: 120 });
  await driver.clock.advance(2900);

  packets.deliverPacket(resultPackets[0]);

  const { score, hits } = (await driver.waitForResult()).session;
  assert.deepEqual({ score, hits }, { score: 80, hits: 20 });
});

test('a beat report of an earlier click is ignored', async () => {
  const { driver, packets } = await startIntercepted();
  const stalePackets = packets.holdIncoming('beat');
  driver.simulation.app.link.startClick({ tempoBpm: 100, beatsPerBar: 4, volume: 90 });
  await driver.clock.advance(250);
  packets.holdIncoming();
  driver.startExercise();
  await driver.advancePastCountdown(9900);

  packets.deliverPacket(stalePackets[0]);

  assert.equal((await driver.waitForResult()).session.score, 80);
});

test('an unconfirmed start ends in a timeout, with the click off', async () => {
  const { driver, packets } = await startIntercepted();
  packets.holdIncoming('result');

  driver.startExercise();
  await driver.clock.advance(3100);

  assert.equal(driver.getState().startError.code, 'timeout');
  assert.equal(driver.module.click.isOn, false);
});

test('a dropped link is an early stop that saves the run', async () => {
  const driver = await playAndDropLink({ playedMs: 12_300 });
  const { isLinkLost, saveStatus, session } = await driver.waitForResult();
  assert.deepEqual(
    { isLinkLost, saveStatus, durationSec: session.durationSec, score: session.score },
    { isLinkLost: true, saveStatus: 'saved', durationSec: 12, score: 80 },
  );
});

test('the silence before a drop is reported does not count as played', async () => {
  const driver = await playAndDropLink({ playedMs: 7300, silentMs: 5000 });
  const { durationSec, beatCount } = (await driver.waitForResult()).session;
  assert.deepEqual({ durationSec, beatCount }, { durationSec: 7, beatCount: 13 });
});

test('a reconnect stops the click that a drop left sounding', async () => {
  const { simulation, clock, module } = await playAndDropLink({ playedMs: 1000 });
  await clock.advance(100);
  assert.equal(module.click.isOn, true);

  simulation.radio.setInRange(true);
  await simulation.waitUntilOnline();
  await clock.advance(NEXT_BEAT_MS);

  assert.equal(module.click.isOn, false);
});

test('a reconnect stops the click if Stop timed out before the drop was reported', async () => {
  const driver = await TrainingDriver.startConnected();
  const { simulation, clock, module } = driver;
  driver.startExercise();
  await driver.advancePastCountdown(1000);
  simulation.radio.setFaults({ isSilent: true });
  driver.training.stopExercise();
  await clock.advance(5000);

  simulation.radio.connection.drop();
  simulation.radio.setFaults({ isSilent: false });
  await simulation.waitUntilOnline();
  await clock.advance(NEXT_BEAT_MS);

  assert.equal(module.click.isOn, false);
});

test('a reconnect leaves a click that no exercise started', async () => {
  const driver = await TrainingDriver.startConnected();
  const { simulation, clock, module } = driver;
  await driver.completeExercise();
  await clock.waitFor(simulation.app.link.startClick({ tempoBpm: 90, beatsPerBar: 4, volume: 90 }));

  simulation.radio.connection.drop();
  await simulation.waitUntilOnline();
  await clock.advance(NEXT_BEAT_MS);

  assert.equal(module.click.isOn, true);
});

test('an exercise does not start offline', async () => {
  const driver = await TrainingDriver.startConnected();
  driver.simulation.radio.setInRange(false);
  assert.throws(() => driver.startExercise(), { code: 'disconnected' });
});
