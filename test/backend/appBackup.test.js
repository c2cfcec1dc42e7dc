import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { computeSha256 } from './support/records.js';
import { TestBackend } from './support/TestBackend.js';
import { TestPhone } from './support/TestPhone.js';

const backend = await TestBackend.start();
after(() => backend.stop());

async function readRemoteMedia(phone) {
  const client = await backend.signIn(phone.getAccount().email);
  return (await client.readBackup()).media;
}

test('localUri is never sent', async (context) => {
  const phone = await TestPhone.startSignedIn(backend);
  const { id } = await phone.addChart('chart');
  const { mock } = context.mock.method(phone.app.device, 'fetch');
  await phone.runBackup();
  const sentText = mock.calls.map((call) => call.arguments[1].body).join();
  assert.match(sentText, new RegExp(id));
  assert.doesNotMatch(sentText, /localUri|media\//);
});

test('a file is uploaded once, across duplicates, backups and restarts', async (context) => {
  const phone = await TestPhone.startSignedIn(backend);
  const { mock } = context.mock.method(phone.files, 'uploadFile');
  await phone.addChart('chart');
  await phone.addChart('chart');
  await phone.runBackup();
  await phone.restartApp();
  await phone.addChart('chart');
  await phone.runBackup();
  assert.equal(mock.callCount(), 1);
});

test('a page turn is backed up without moving updatedAt', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  const chart = await phone.addChart('chart');
  await phone.runBackup();
  await phone.app.library.setLastPage(chart.id, 3);
  await phone.runBackup();
  const [{ lastPage, updatedAt }] = await readRemoteMedia(phone);
  assert.deepEqual([lastPage, updatedAt], [3, chart.updatedAt]);
});

test('progress follows the bytes of all files', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  await phone.addChart('a');
  await phone.addChart('b');
  const fractions = new Set();
  phone.app.backup.store.subscribe(({ progress }) => progress && fractions.add(progress.fraction));
  await phone.runBackup();
  assert.deepEqual([...fractions], [0.5, 1]);
});

test('offline, a backup says to try again later and changes nothing', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  await phone.addChart('chart');
  const snapshot = phone.takeSnapshot();
  phone.isOffline = true;
  await assert.rejects(phone.runBackup(), { userMessage: /Try again later/ });
  assert.deepEqual(phone.takeSnapshot(), snapshot);
});

for (const [description, firstContent, restartsApp] of [
  ['a retry', 'small', false],
  ['a retry after a restart', 'x'.repeat(32 * 1024 * 1024), true],
]) {
  test(`${description} does not resend a file of ${firstContent.length} bytes that had arrived`, async (context) => {
    const phone = await TestPhone.startSignedIn(backend);
    await phone.addChart(firstContent);
    const { localUri } = await phone.addChart('second');
    phone.runBeforeTransfer(context, 'uploadFile', async (name) => {
      if (name === localUri) throw new Error('Connection lost');
    });
    await assert.rejects(phone.runBackup(), { code: 'serverUnavailable' });

    context.mock.restoreAll();
    const { mock } = context.mock.method(phone.files, 'uploadFile');
    if (restartsApp) await phone.restartApp();
    await phone.runBackup();

    assert.deepEqual(
      mock.calls.map((call) => call.arguments[1]),
      [localUri],
    );
  });
}

test('an item whose file is missing is skipped and reported', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  phone.blobs.delete((await phone.addChart('lost')).localUri);
  const kept = await phone.addChart('kept');
  assert.deepEqual(await phone.runBackup(), { skippedFileCount: 1 });
  assert.deepEqual(
    (await readRemoteMedia(phone)).map(({ id }) => id),
    [kept.id],
  );
});

test('a file is sent if the backup holds only its record', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  const client = await backend.signIn(phone.getAccount().email);
  const chart = await phone.addChart('chart');
  await client.putBackup({ media: [{ ...chart, cloudKey: computeSha256('chart') }] });
  await phone.runBackup();
  assert.equal((await client.getFile('chart')).body, 'chart');
});

test('an item deleted during its upload neither fails the backup nor counts as missing', async (context) => {
  const phone = await TestPhone.startSignedIn(backend);
  const chart = await phone.addChart('chart');
  phone.runBeforeTransfer(context, 'uploadFile', () => phone.app.library.deleteItem(chart));
  assert.deepEqual(await phone.runBackup(), { skippedFileCount: 0 });
});

test('deleting a file makes room in a full backup at once', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  await backend.fillFileQuota(phone.getAccount(), 6);
  const first = await phone.addChart('first');
  await phone.runBackup();
  await phone.addChart('second');
  await assert.rejects(phone.runBackup(), { userMessage: /backup is full/ });

  await phone.app.library.deleteItem(first);

  assert.deepEqual(await phone.runBackup(), { skippedFileCount: 0 });
});

test('the files that fitted are in the backup when it fills up', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  await backend.fillFileQuota(phone.getAccount(), 6);
  const first = await phone.addChart('first');
  await phone.addChart('too large');
  await assert.rejects(phone.runBackup(), { code: 'quotaExceeded' });
  assert.deepEqual(
    (await readRemoteMedia(phone)).map(({ id }) => id),
    [first.id],
  );
});

test('a rename during the upload is kept', async (context) => {
  const phone = await TestPhone.startSignedIn(backend);
  const chart = await phone.addChart('chart');
  phone.runBeforeTransfer(context, 'uploadFile', () =>
    phone.app.library.renameItem(chart.id, 'Renamed'),
  );
  await phone.runBackup();
  assert.equal(phone.listRecords('media')[0].title, 'Renamed');
});

test('a restore cannot start during a backup', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  const [, restoreOutcome] = await Promise.all([phone.runBackup(), phone.app.backup.runRestore()]);
  assert.equal(restoreOutcome, null);
});
