import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { ApiClient } from './support/ApiClient.js';
import { createEmail } from './support/mail.js';
import { createSong } from './support/records.js';
import { TestBackend } from './support/TestBackend.js';
import { TestPhone } from './support/TestPhone.js';
import { waitUntil } from './support/waitUntil.js';

const backend = await TestBackend.start();
after(() => backend.stop());

const readCredentials = (phone) => JSON.parse([...phone.secureStorage.items.values()][0]);

test('a sign-in survives a restart of the app', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  await phone.restartApp();
  assert.deepEqual(await phone.runBackup(), { skippedFileCount: 0 });
});

test('the token is in secure storage only', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  await phone.runBackup();
  const plainText = [...phone.takeSnapshot().items.values()].join();
  assert.doesNotMatch(plainText, new RegExp(readCredentials(phone).token));
});

test('an address is read as a phone keyboard types it', async () => {
  const phone = await TestPhone.startSignedIn(backend, ' O’Neil@Example.com ');
  assert.equal(phone.getAccount().email, "o'neil@example.com");
});

test('a refused code leaves the phone signed out', async () => {
  const phone = await TestPhone.start(backend);
  await assert.rejects(phone.app.account.signIn(createEmail(), '123456'), { code: 'invalidCode' });
  assert.equal(phone.getAccount(), null);
});

test('a sign-in that cannot be stored fails', async () => {
  const phone = await TestPhone.start(backend);
  phone.secureStorage.error = new Error('Keychain locked');
  await assert.rejects(phone.signIn(createEmail()), { code: 'secureStorage' });
  assert.equal(phone.getAccount(), null);
});

test('signing out revokes the token', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  const client = new ApiClient(backend.api.url, readCredentials(phone));
  await phone.app.account.signOut();
  const error = await waitUntil(async () => (await client.readBackup()).error);
  assert.equal(error.code, 'invalidToken');
});

test('signing out works offline', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  phone.isOffline = true;
  await phone.app.account.signOut();
  await phone.restartApp();
  assert.equal(phone.getAccount(), null);
});

test('deleting the account erases the backup and keeps local data', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  const { email } = phone.getAccount();
  const song = await phone.saveRecord('songs', createSong());
  await phone.runBackup();

  await phone.app.account.deleteAccount();

  assert.deepEqual((await (await backend.signIn(email)).readBackup()).songs, []);
  assert.deepEqual([phone.getAccount(), phone.listRecords('songs')], [null, [song]]);
});

test('deleting the account offline fails and stays signed in', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  phone.isOffline = true;
  await assert.rejects(phone.app.account.deleteAccount(), { code: 'serverUnavailable' });
  assert.notEqual(phone.getAccount(), null);
});

test('a phone whose token is refused is signed out and told so', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  await (await phone.startSecondPhone()).app.account.deleteAccount();
  await assert.rejects(phone.runBackup(), { userMessage: /Sign in again/ });
  assert.equal(phone.getAccount(), null);
});

test('a token that is refused during an upload signs the phone out', async (context) => {
  const phone = await TestPhone.startSignedIn(backend);
  const tablet = await phone.startSecondPhone();
  await phone.addChart('chart');
  phone.runBeforeTransfer(context, 'uploadFile', () => tablet.app.account.deleteAccount());
  await assert.rejects(phone.runBackup(), { code: 'invalidToken' });
  assert.equal(phone.getAccount(), null);
});

test('a second account on the same phone gets its own copy of each file', async () => {
  const phone = await TestPhone.startSignedIn(backend);
  await phone.addChart('chart');
  await phone.runBackup();
  await phone.app.account.signOut();
  await phone.signIn(createEmail());
  await phone.runBackup();
  const client = new ApiClient(backend.api.url, readCredentials(phone));
  assert.equal((await client.getFile('chart')).body, 'chart');
});
