import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createPdf } from 'lugtone-dev/samples/createPdf.js';
import { createWav } from 'lugtone-dev/samples/createWav.js';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { createPickedFile, createSetlist, createTrackLoader } from '../support/stage.js';

let simulation;
let app;
let chart;

beforeEach(async () => {
  simulation = new Simulation({ device: { loadTrack: createTrackLoader().loadTrack } });
  app = await simulation.startApp();
  chart = await app.importer.importFile(createPickedFile('Groove.pdf', createPdf('Groove', 3)));
});

const listSongValues = (field) => app.userData.listRecords('songs').map((song) => song[field]);

test('a page turn changes nothing but lastPage', async () => {
  const storedChart = app.userData.getRecord('media', chart.id);
  await app.library.setLastPage(chart.id, 3);
  assert.deepEqual(app.userData.getRecord('media', chart.id), { ...storedChart, lastPage: 3 });
});

test('songs that use a chart are counted before any screen has loaded them', async () => {
  await createSetlist(app, [{ chartIds: [chart.id] }, { chartIds: [chart.id] }, {}]);
  const { library } = await simulation.startApp();
  assert.equal(await library.countSongsUsing(chart.id), 2);
});

test('deleting a chart removes it from its songs, which keep their other charts', async () => {
  await createSetlist(app, [{ chartIds: ['other', chart.id] }, { chartIds: [chart.id] }]);
  await app.library.deleteItem(chart);
  assert.deepEqual(listSongValues('chartIds'), [['other'], []]);
});

test('deleting a track removes it from its songs', async () => {
  const track = await app.importer.importFile(createPickedFile('Bass.wav', createWav(1)));
  await createSetlist(app, [{ trackId: track.id }, { trackId: 'other' }]);
  await app.library.deleteItem(track);
  assert.deepEqual(listSongValues('trackId'), [null, 'other']);
});

test('deleting an item removes its file', async () => {
  await app.library.deleteItem(chart);
  assert.equal(simulation.blobs.size, 0);
});

test('a failed deletion keeps the file', async () => {
  simulation.storage.error = new Error('SQLITE_FULL');
  await assert.rejects(app.library.deleteItem(chart));
  assert.match(await app.library.findFileUri(chart.id), /^blob:/);
});

test('a missing file has no URI', async () => {
  simulation.blobs.clear();
  assert.equal(await app.library.findFileUri(chart.id), null);
});
