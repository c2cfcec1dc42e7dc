// A field that the schema does not declare would be silently dropped from every backup.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { BackupSchema } from 'lugtone-backend/src/schemas.js';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { EXERCISES } from 'lugtone-mobile/src/constants/exercises.js';
import { DEFAULT_SONG } from 'lugtone-mobile/src/constants/songSettings.js';
import * as v from 'valibot';
import { TrainingDriver } from '../training/TrainingDriver.js';

async function assertPassesSchemaUnchanged({ records }, collection) {
  const [record] = await records.readAll(collection);
  assert.deepEqual(v.parse(BackupSchema.entries[collection], [record]), [record]);
}

for (const { id } of EXERCISES) {
  test(`a stored ${id} session passes the backup schema unchanged`, async () => {
    const driver = await TrainingDriver.startConnected();
    driver.playAlong({ offsetMs: -7 });
    // The beats of this tempo fall between whole milliseconds.
    await driver.completeExercise(id, { tempoBpm: 97 });
    await assertPassesSchemaUnchanged(driver.simulation.app, 'sessions');
  });
}

test('a new setlist and song pass the backup schema unchanged', async () => {
  const app = await new Simulation().startApp();
  const setlistId = await app.setlists.createSetlist('Friday');
  await app.setlists.saveSong(setlistId, { ...DEFAULT_SONG, id: randomUUID(), title: 'Opener' });
  await assertPassesSchemaUnchanged(app, 'setlists');
  await assertPassesSchemaUnchanged(app, 'songs');
});
