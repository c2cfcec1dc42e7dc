import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';

let simulation;

beforeEach(async () => {
  simulation = new Simulation();
  await simulation.startApp();
});

const changeSongs = (build) => simulation.app.userData.runTransaction(['songs'], build);
const saveSong = (title) => changeSongs(({ save }) => save('songs', { id: 'a', title }));
const getSongs = () => simulation.app.userData.store.getState().songs;

test('a saved record is there after a restart', async () => {
  await saveSong('One');
  await simulation.startApp();
  await simulation.app.userData.loadCollections(['songs']);
  assert.equal(getSongs().byId.a.title, 'One');
});

test('updatedAt advances although the clock has not', async () => {
  await Promise.all([saveSong('One'), saveSong('Two')]);
  assert.equal(getSongs().byId.a.updatedAt, '2027-01-01T00:00:00.001Z');
});

test('a removed record leaves a tombstone', async () => {
  await saveSong('One');
  await changeSongs(({ remove }) => remove('songs', 'a'));
  assert.deepEqual([getSongs().byId, getSongs().tombstonesById.a.deleted], [{}, true]);
});

test('a failed write changes nothing in memory', async () => {
  await saveSong('One');
  simulation.storage.error = new Error('Disk full');
  await assert.rejects(saveSong('Two'), { code: 'storageWrite' });
  assert.equal(getSongs().byId.a.title, 'One');
});

test('a collection that cannot be read is failed, not empty', async () => {
  simulation.storage.error = new Error('I/O');
  await assert.rejects(simulation.app.userData.loadCollections(['songs']));
  assert.equal(getSongs().status, 'failed');
});
