import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { listSongs } from 'lugtone-mobile/src/utils/setlists.js';
import { createSetlist, createSong } from '../support/stage.js';

let simulation;
let app;
let setlist;

beforeEach(async () => {
  simulation = new Simulation();
  app = await simulation.startApp();
  setlist = await createSetlist(app, [{ title: 'A' }, { title: 'B' }, { title: 'C' }]);
});

const findSetlist = (name) =>
  app.userData.listRecords('setlists').find((record) => record.name === name);

function listTitles(setlistName) {
  const songs = listSongs(findSetlist(setlistName), app.userData.store.getState().songs.byId);
  return songs.map(({ title }) => title).join('');
}

test('a new order survives a restart', async () => {
  await app.setlists.moveSong(setlist.id, setlist.songIds[0], setlist.songIds[2]);
  app = await simulation.startApp();
  await app.userData.loadCollections(['setlists', 'songs']);
  assert.equal(listTitles('Friday'), 'BCA');
});

test('a renamed setlist keeps its songs', async () => {
  await app.setlists.renameSetlist(setlist.id, 'Sunday');
  assert.equal(listTitles('Sunday'), 'ABC');
});

test('a duplicate shares its songs with the original', async () => {
  await app.setlists.duplicateSetlist(setlist.id);
  await app.setlists.saveSong(setlist.id, createSong({ id: setlist.songIds[1], title: 'X' }));
  assert.equal(listTitles('Friday copy'), 'AXC');
});

test('the name of a duplicate stays within 80 characters', async () => {
  await app.setlists.renameSetlist(setlist.id, 'a'.repeat(80));
  await app.setlists.duplicateSetlist(setlist.id);
  assert.equal(listTitles(`${'a'.repeat(75)} copy`), 'ABC');
});

test('a removed song stays in the other setlists that hold it', async () => {
  await app.setlists.duplicateSetlist(setlist.id);
  await app.setlists.removeSong(setlist.id, setlist.songIds[0]);
  assert.deepEqual([listTitles('Friday'), listTitles('Friday copy')], ['BC', 'ABC']);
});

test('a song removed from its only setlist is deleted', async () => {
  await app.setlists.removeSong(setlist.id, setlist.songIds[0]);
  assert.equal(app.userData.getRecord('songs', setlist.songIds[0]), undefined);
});

test('deleting a setlist deletes only the songs that no other holds', async () => {
  const otherId = await app.setlists.createSetlist('Sunday');
  await app.setlists.addExistingSong(otherId, setlist.songIds[1]);
  await app.setlists.deleteSetlist(setlist.id);
  assert.deepEqual(
    app.userData.listRecords('songs').map(({ title }) => title),
    ['B'],
  );
});

test('a 201st song is refused, and is not stored', async () => {
  const { id } = await createSetlist(app, Array(200).fill({}), 'Marathon');
  const song = createSong();
  await assert.rejects(app.setlists.saveSong(id, song), { userMessage: /at most 200 songs/ });
  assert.equal(app.userData.getRecord('songs', song.id), undefined);
});

test('a song of a full setlist can still be edited', async () => {
  const { id, songIds } = await createSetlist(app, Array(200).fill({}), 'Marathon');
  await app.setlists.saveSong(id, createSong({ id: songIds[0], tempoBpm: 90 }));
  assert.equal(app.userData.getRecord('songs', songIds[0]).tempoBpm, 90);
});

test('a failed save leaves the setlist as it was', async () => {
  simulation.storage.error = new Error('SQLITE_FULL');
  await assert.rejects(app.setlists.saveSong(setlist.id, createSong()), { code: 'storageWrite' });
  assert.equal(listTitles('Friday'), 'ABC');
});

test('a song that the phone lacks is skipped', async () => {
  await app.userData.runTransaction(['songs'], ({ remove }) => remove('songs', setlist.songIds[1]));
  assert.equal(listTitles('Friday'), 'AC');
});
