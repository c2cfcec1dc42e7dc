import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { TrainingDriver } from './TrainingDriver.js';

let driver;
beforeEach(async () => {
  driver = await TrainingDriver.startConnected();
});

/** Runs the started exercise to its end, and resolves to each new value of a progress field. */
async function recordProgress(field) {
  const { store } = driver.getState().run;
  const values = [store.getState().progress[field]];
  store.subscribe(({ progress }) => {
    if (progress[field] !== values.at(-1)) values.push(progress[field]);
  });
  await driver.waitForResult();
  return values;
}

test('a completed run is stored with every field of a session', async () => {
  const startedAt = new Date(driver.clock.now()).toISOString();
  driver.playAlong({ offsetMs: 10 });

  const { id } = await driver.completeExercise();

  const [{ updatedAt, ...stored }] = await driver.readStoredSessions();
  assert.ok(updatedAt > startedAt);
  assert.deepEqual(stored, {
    id,
    exercise: 'tempoCheck',
    tempoBpm: 100,
    durationSec: 10,
    score: 80,
    meanOffsetMs: 10,
    hits: 17,
    misses: 0,
    beatCount: 17,
    graph: new Array(17).fill(10),
    velocityBand: null,
    startedAt,
  });
});

// prettier-ignore
const SCORED_RUNS = [
  { exerciseId: 'tempoCheck', settings: { tempoBpm: 73, durationSec: 120 }, hit: { offsetMs: -7 }, expected: 86 },
  { exerciseId: 'gapClick', settings: { audibleBars: 1, mutedBars: 3 }, hit: { offsetMs: 22 }, expected: 56 },
  { exerciseId: 'speedBuilder', settings: { tempoBpm: 191, tempoStepBpm: 13, barsPerStep: 1, durationSec: 30 }, hit: { offsetMs: 4 }, expected: 92 },
  { exerciseId: 'dynamics', settings: { minVelocity: 30, maxVelocity: 40 }, hit: { offsetMs: 60, velocity: 40 }, expected: 100 },
];

for (const { exerciseId, settings, hit, expected } of SCORED_RUNS) {
  test(`${exerciseId}: playing along with the module's click scores ${expected}`, async () => {
    driver.playAlong(hit);
    const session = await driver.completeExercise(exerciseId, settings);
    assert.equal(session.score, expected);
    assert.equal(session.meanOffsetMs, hit.offsetMs);
    assert.equal(session.hits, session.beatCount);
  });

  for (const { elapsedMs, saveStatus, sessionCount } of [
    { elapsedMs: 9900, saveStatus: 'tooShort', sessionCount: 0 },
    { elapsedMs: 10_000, saveStatus: 'saved', sessionCount: 1 },
  ]) {
    test(`${exerciseId}: a stop after ${elapsedMs} ms ends as ${saveStatus}`, async () => {
      driver.startExercise(exerciseId, { durationSec: 60 });
      await driver.advancePastCountdown(elapsedMs);

      driver.training.stopExercise();

      assert.equal((await driver.waitForResult()).saveStatus, saveStatus);
      assert.equal((await driver.readStoredSessions()).length, sessionCount);
    });
  }
}

test('an early stop counts only the time and the beats played', async () => {
  driver.playAlong({ offsetMs: 10 });
  driver.startExercise('tempoCheck', { durationSec: 60 });
  await driver.advancePastCountdown(12_300);

  driver.training.stopExercise();

  const { durationSec, beatCount, hits } = driver.getState().result.session;
  assert.deepEqual({ durationSec, beatCount, hits }, { durationSec: 12, beatCount: 21, hits: 21 });
});

test('a late hit for the last beat counts after the time is up', async () => {
  // At 97 BPM the 17th beat is at 9,897 ms, so its hit is at 10,037 ms.
  driver.playAlong({ offsetMs: 140 });
  assert.equal((await driver.completeExercise('tempoCheck', { tempoBpm: 97 })).hits, 17);
});

test('pads that are not in use are ignored', async () => {
  driver.playAlong({ padId: 'snare', offsetMs: 10 });
  driver.playAlong({ padId: 'kick', offsetMs: 200 });
  assert.equal((await driver.completeExercise('tempoCheck', { padIds: ['snare'] })).score, 80);
});

test('an audition is not a hit', async () => {
  driver.startExercise();
  await driver.advancePastCountdown(600);
  driver.simulation.app.link.auditionPad('snare');
  assert.equal((await driver.waitForResult()).session.hits, 0);
});

test('the end of a run stops the click and restores the starting tempo', async () => {
  await driver.completeExercise('speedBuilder', { barsPerStep: 1 });
  const { isOn, tempoBpm } = driver.module.click;
  assert.deepEqual({ isOn, tempoBpm }, { isOn: false, tempoBpm: 100 });
});

test('a stop before the module has answered leaves the click off', async () => {
  driver.startExercise();
  driver.training.stopExercise();
  await driver.clock.advance(20_000);
  assert.equal(driver.module.click.isOn, false);
  assert.deepEqual(await driver.readStoredSessions(), []);
});

test('a second start during a run is ignored', async () => {
  driver.startExercise('gapClick');
  assert.equal((await driver.completeExercise('dynamics')).exercise, 'gapClick');
});

test('the countdown is one bar at 100 BPM', async () => {
  driver.startExercise();
  assert.deepEqual(await recordProgress('countdown'), [4, 3, 2, 1, 0]);
});

test('the countdown is three bars at 300 BPM, to last 2 s', () => {
  driver.startExercise('tempoCheck', { tempoBpm: 300 });
  assert.equal(driver.getRunState().progress.countdown, 12);
});

test('the time left shows every second, also between slow beats', async () => {
  driver.startExercise('tempoCheck', { tempoBpm: 30 });
  assert.deepEqual(await recordProgress('remainingSec'), [10, 9, 8, 7, 6, 5, 4, 3, 2, 1, 0]);
});

test('the shown tempo follows the steps of Speed builder', async () => {
  driver.startExercise('speedBuilder', { tempoStepBpm: 20, barsPerStep: 2 });
  assert.deepEqual(await recordProgress('tempoBpm'), [100, 120, 140]);
});

test('Gap click mutes the module for the chosen bars', async () => {
  const mutedBars = [];
  driver.module.events.on('beat', ({ isAccent, isMuted }) => isAccent && mutedBars.push(isMuted));
  await driver.completeExercise('gapClick', { audibleBars: 1, mutedBars: 2 });
  assert.deepEqual(mutedBars, [false, false, true, true, false, true]);
});

test('a result that cannot be stored is published with the error', async () => {
  driver.playAlong({ offsetMs: 10 });
  await driver.simulation.app.userData.loadCollections(['sessions']);
  driver.simulation.storage.error = new Error('Disk full');

  const session = await driver.completeExercise();

  assert.equal(session.score, 80);
  assert.equal(driver.getState().result.saveStatus, 'failed');
  assert.equal(driver.simulation.getNotice().code, 'storageWrite');
});

test('a failed save can be repeated', async () => {
  driver.simulation.storage.error = new Error('Disk full');
  await driver.completeExercise();
  driver.simulation.storage.error = null;

  await driver.training.saveResult();

  assert.equal(driver.getState().result.saveStatus, 'saved');
  assert.equal((await driver.readStoredSessions()).length, 1);
});

test('a run whose save failed is stored with the next one', async () => {
  driver.simulation.storage.error = new Error('Disk full');
  await driver.completeExercise();
  driver.simulation.storage.error = null;

  await driver.completeExercise();

  assert.equal((await driver.readStoredSessions()).length, 2);
});

test('the longest run, with four-character offsets, is stored in under 750 bytes', async () => {
  driver.playAlong({ offsetMs: -101 });
  const { id } = await driver.completeExercise('tempoCheck', { tempoBpm: 290, durationSec: 600 });
  const key = `lugtone/sessions/${id}`;
  assert.ok(key.length + driver.simulation.storage.items.get(key).length < 750);
});
