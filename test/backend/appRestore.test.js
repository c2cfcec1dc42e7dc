import assert from 'node:assert/strict';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { COLLECTION_NAMES } from 'lugtone-mobile/src/services/storage/UserData.js';
import {
  computeSha256,
  createMedia,
  createSession,
  createSetlist,
  createSong,
} from './support/records.js';
import { TestBackend } from './support/TestBackend.js';
import { TestPhone } from './support/TestPhone.js';

const backend = await TestBackend.start();
after(() => backend.stop());

/** A phone that has backed up one record of each kind, and an empty tablet on the same account. */
async function startWithBackup() {
  const phone = await TestPhone.startSignedIn(backend);
  const chart = await phone.addChart('chart');
  const song = await phone.saveRecord(
    'songs',
    createSong({ chartIds: [chart.id], kitResetCount: 2 }),
  );
  await phone.saveRecord('setlists', createSetlist({ songIds: [song.id] }));
  await phone.saveRecord(
    'sessions',
    createSession({
      misses: 1,
      beatCount: 3,
      graph: [-4, null, 9],
      velocityBand: { min: 60, max: 90 },
    }),
  );
  await phone.runBackup();
  return { phone, tablet: await phone.startSecondPhone(), chart, song };
}

/** Restores, on an empty phone, what another client of the API uploaded. */
async function restoreUpload(backup, ...fileContents) {
  const client = await backend.signIn();
  await client.putBackup(backup);
  for (const content of fileContents) await client.putFile(content);
  const phone = await TestPhone.startSignedIn(backend, client.account.email);
  return { phone, result: await phone.runRestore() };
}

async function assertRestoreChangesNothing(phone, code) {
  const snapshot = phone.takeSnapshot();
  await assert.rejects(phone.runRestore(), { code });
  assert.deepEqual(phone.takeSnapshot(), snapshot);
}

const listSongTitles = (phone) =>
  phone
    .listRecords('songs')
    .map(({ title }) => title)
    .sort();

test('an empty phone gets every record and file', async () => {
  const { phone, tablet, chart } = await startWithBackup();
  assert.deepEqual(await tablet.runRestore(), { restoredCount: 4, skippedFileCount: 0 });
  for (const name of COLLECTION_NAMES)
    assert.deepEqual(tablet.listRecords(name), phone.listRecords(name));
  assert.equal(await tablet.readFile(chart), 'chart');
});

test('edits made on two phones merge on both', async () => {
  const { phone, tablet, song } = await startWithBackup();
  await tablet.runRestore();
  await tablet.saveRecord('songs', { ...song, title: 'Edited' });
  await phone.saveRecord('songs', createSong({ title: 'Added' }));

  for (const device of [tablet, phone]) await device.runBackup();
  for (const device of [tablet, phone]) await device.runRestore();

  for (const device of [tablet, phone])
    assert.deepEqual(listSongTitles(device), ['Added', 'Edited']);
});

test('a newer local edit is kept', async () => {
  const { phone, song } = await startWithBackup();
  await phone.saveRecord('songs', { ...song, title: 'Edited' });
  await phone.runRestore();
  assert.deepEqual(listSongTitles(phone), ['Edited']);
});

test('the phone keeps its own record on a tie', async () => {
  const { phone, chart } = await startWithBackup();
  await phone.app.library.setLastPage(chart.id, 3);
  await phone.runRestore();
  assert.equal(phone.listRecords('media')[0].lastPage, 3);
});

test('a deletion made since the backup is undone, file included', async () => {
  const { phone, chart } = await startWithBackup();
  await phone.app.library.deleteItem(chart);
  await phone.runRestore();
  assert.equal(await phone.readFile(phone.listRecords('media')[0]), 'chart');
});

test('a backed-up deletion keeps the record off an empty phone', async () => {
  const { phone, tablet, song } = await startWithBackup();
  await phone.removeRecord('songs', song);
  await phone.runBackup();
  await tablet.runRestore();
  assert.deepEqual(listSongTitles(tablet), []);
});

test('a backed-up deletion does not delete a local record', async () => {
  const { phone, tablet, song } = await startWithBackup();
  await tablet.runRestore();
  await phone.removeRecord('songs', song);
  await phone.runBackup();
  await tablet.runRestore();
  assert.deepEqual(listSongTitles(tablet), ['Opener']);
});

test('a file that the phone has is not downloaded', async (context) => {
  const { phone } = await startWithBackup();
  const { mock } = context.mock.method(phone.files, 'downloadFile');
  await phone.runRestore();
  assert.equal(mock.callCount(), 0);
});

test('a file that the phone has lost is downloaded again', async () => {
  const { phone, chart } = await startWithBackup();
  phone.blobs.clear();
  await phone.runRestore();
  assert.equal(await phone.readFile(chart), 'chart');
});

test('a partial file from a killed restore is replaced, with or without its record', async () => {
  const { phone, tablet, chart } = await startWithBackup();
  for (const device of [phone, tablet]) {
    device.blobs.set(chart.localUri, new Blob(['ch']));
    await device.runRestore();
    assert.equal(await device.readFile(chart), 'chart');
  }
});

test('an item deleted during the downloads does not return without its file', async (context) => {
  const { phone, tablet, chart } = await startWithBackup();
  const added = await tablet.addChart('added');
  await tablet.runBackup();
  phone.runBeforeTransfer(context, 'downloadFile', () => phone.app.library.deleteItem(chart));
  await phone.runRestore();
  assert.deepEqual(
    phone.listRecords('media').map(({ id }) => id),
    [added.id],
  );
});

test('a failure of the second download changes nothing', async (context) => {
  const { phone, tablet } = await startWithBackup();
  await phone.addChart('second');
  await phone.runBackup();
  const { mock } = context.mock.method(tablet.files, 'downloadFile');
  mock.mockImplementationOnce(() => Promise.reject(new Error('Disk full')), 1);
  await assertRestoreChangesNothing(tablet, 'downloadFailed');
});

test('a damaged download changes nothing', async () => {
  const { tablet } = await startWithBackup();
  const key = `accounts/${tablet.getAccount().id}/${computeSha256('chart')}`;
  await writeFile(path.join(backend.env.FILES_DIR, key), 'damaged');
  await assertRestoreChangesNothing(tablet, 'damagedDownload');
});

test('a failed write of the records changes nothing', async (context) => {
  const { tablet } = await startWithBackup();
  context.mock.method(tablet.simulation.storage, 'multiSet', () =>
    Promise.reject(new Error('Disk full')),
  );
  await assertRestoreChangesNothing(tablet, 'storageWrite');
});

test('an item whose file was never uploaded is skipped and reported', async () => {
  const media = [createMedia(), createMedia({ cloudKey: computeSha256('absent') })];
  const { phone, result } = await restoreUpload({ media, songs: [createSong()] });
  assert.deepEqual(result, { restoredCount: 1, skippedFileCount: 2 });
  assert.deepEqual(phone.listRecords('media'), []);
});

test('records without the optional fields get defaults', async () => {
  const song = createSong({ kitSlot: undefined, trackId: undefined });
  const session = createSession();
  const track = createMedia({ kind: 'audio', cloudKey: computeSha256('track') });
  const { phone } = await restoreUpload(
    { songs: [song], sessions: [session], media: [track] },
    'track',
  );

  assert.deepEqual(phone.listRecords('songs'), [
    { ...song, kitSlot: null, kitResetCount: null, trackId: null },
  ]);
  assert.deepEqual(phone.listRecords('sessions'), [
    { ...session, misses: 0, beatCount: 0, graph: [], velocityBand: null },
  ]);
  assert.deepEqual(phone.listRecords('media'), [
    { ...track, extension: 'mp3', localUri: `media/${track.id}.mp3` },
  ]);
});
