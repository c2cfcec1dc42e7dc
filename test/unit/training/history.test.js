import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isFirstOfDay, sortNewestFirst } from 'lugtone-mobile/src/utils/sessionHistory.js';
import { TrainingDriver } from './TrainingDriver.js';

// Each id is the session's local start time.
const SESSIONS = [
  '2027-03-01T00:01',
  '2026-03-01T12:00',
  '2027-03-02T00:01',
  '2027-03-01T23:59',
].map((id) => ({ id, startedAt: new Date(id).toISOString() }));

test('sessions are listed newest first', () => {
  assert.deepEqual(
    sortNewestFirst(SESSIONS).map(({ id }) => id),
    ['2027-03-02T00:01', '2027-03-01T23:59', '2027-03-01T00:01', '2026-03-01T12:00'],
  );
});

test('each local date starts a group', () => {
  assert.deepEqual(
    sortNewestFirst(SESSIONS).map((_, index, sessions) => isFirstOfDay(sessions, index)),
    [true, true, false, true],
  );
});

test('a new run is listed before those of an earlier app start', async () => {
  const driver = await TrainingDriver.startConnected();
  const olderSession = await driver.completeExercise();
  const { trainingHistory } = await driver.simulation.startApp();
  await driver.simulation.connect();

  const newerSession = await driver.completeExercise();

  assert.deepEqual(
    trainingHistory.store.getState().sessions.map(({ id }) => id),
    [newerSession.id, olderSession.id],
  );
});
