// The fixture is the storage of a phone that ran release 1.0.0. Later releases must not edit it.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { beforeEach, test } from 'node:test';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { COLLECTION_NAMES } from 'lugtone-mobile/src/services/storage/UserData.js';

const FIXTURE_URL = new URL('../../fixtures/phone/1.0.0.json', import.meta.url);
const STORED_ITEMS = Object.entries(JSON.parse(readFileSync(FIXTURE_URL, 'utf8')));

let simulation;
let app;

beforeEach(async () => {
  simulation = new Simulation();
  await simulation.storage.multiSet(STORED_ITEMS);
  app = await simulation.startApp();
  await app.userData.loadCollections(COLLECTION_NAMES);
});

function listStoredRecords(collection) {
  return STORED_ITEMS.filter(([key]) => key.startsWith(`lugtone/${collection}/`)).map(
    ([, text]) => JSON.parse(text).record,
  );
}

for (const [collection, recordCount] of Object.entries({
  setlists: 2,
  songs: 3,
  sessions: 1,
  media: 4,
})) {
  test(`the ${collection} of 1.0.0 open with every field`, () => {
    const { byId, tombstonesById } = app.userData.store.getState()[collection];
    const expected = listStoredRecords(collection);
    assert.equal(expected.length, recordCount);
    assert.deepEqual(
      expected.map(({ id }) => byId[id] ?? tombstonesById[id]),
      expected,
    );
  });
}

test('the preferences of 1.0.0 apply', () => {
  const { favouriteInstrumentIds, stagePosition } = app.preferences.store.getState();
  assert.deepEqual(favouriteInstrumentIds, [63]);
  assert.equal(app.userData.getRecord('songs', stagePosition.songId).title, 'Harbour Waltz');
  assert.equal(app.training.getSettings('tempoCheck').durationSec, 10);
});

test('the module and the cache of 1.0.0 show offline', () => {
  const { slots, instruments } = app.catalog.store.getState();
  assert.equal(app.connection.store.getState().module.name, 'LT-9 4F2A');
  assert.equal(simulation.getKit().name, 'Studio Maple');
  assert.deepEqual([slots.length, instruments.length], [100, 317]);
});

test('a draft of 1.0.0 can be reapplied whole', async () => {
  const [{ edits }] = listStoredRecords('drafts');
  await simulation.connect();

  app.editor.reapplyLostEdits();
  await simulation.clock.advance(200);

  const { kits, flash } = simulation.module;
  assert.deepEqual(kits.editBuffer, { ...flash.getValues(12), ...edits });
});
