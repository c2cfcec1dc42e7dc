import assert from 'node:assert/strict';
import { utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { MAX_FILES_PER_ACCOUNT } from 'lugtone-backend/src/limits.js';
import { MAX_FILE_BYTES } from 'lugtone-backend/src/schemas.js';
import { assertRefusal } from './support/ApiClient.js';
import { computeSha256, createMedia, createSong, createTombstone } from './support/records.js';
import { TestBackend } from './support/TestBackend.js';
import { waitUntil } from './support/waitUntil.js';

const backend = await TestBackend.start();
after(() => backend.stop());

const CONTENT = 'chart';
const SHA256 = computeSha256(CONTENT);
const media = createMedia({ cloudKey: SHA256 });

const waitForStagedCount = (count) =>
  waitUntil(async () => (await backend.listFiles('staging')).length === count);

async function signInWithFreeBytes(freeBytes) {
  const client = await backend.signIn();
  await backend.fillFileQuota(client.account, freeBytes);
  return client;
}

async function runCleanupAfterOneDay() {
  await backend.runQuery(
    "UPDATE backup_files SET retained_until = retained_until - interval '1 day'",
  );
  await backend.restart();
}

test('a file uploaded before its record is kept, also across an unrelated backup', async () => {
  const client = await backend.signIn();
  await client.putFile(CONTENT);
  await client.putBackup({ songs: [createSong()] });
  await client.putBackup({ media: [media] });
  await runCleanupAfterOneDay();
  assert.equal((await client.getFile(CONTENT)).body, CONTENT);
});

test('a file uploaded after its record is kept', async () => {
  const client = await backend.signIn();
  await client.putBackup({ media: [media] });
  await client.putFile(CONTENT);
  await runCleanupAfterOneDay();
  assert.equal((await client.getFile(CONTENT)).body, CONTENT);
});

test('a file that gets no record is removed after a day', async () => {
  const client = await backend.signIn();
  await client.putFile(CONTENT);
  await runCleanupAfterOneDay();
  assert.deepEqual(await backend.listFiles(`accounts/${client.account.id}`), []);
});

test('a file is removed with the last record that refers to it', async () => {
  const client = await backend.signIn();
  const copy = createMedia({ cloudKey: SHA256 });
  await client.putFile(CONTENT);
  await client.putBackup({ media: [media, copy] });

  await client.putBackup({ media: [createTombstone(media)] });
  assert.equal((await client.getFile(CONTENT)).body, CONTENT);
  await client.putBackup({ media: [createTombstone(copy)] });
  assert.deepEqual(await backend.listFiles(`accounts/${client.account.id}`), []);
});

test('HEAD reports whether the account has a file', async () => {
  const client = await backend.signIn();
  assert.equal((await client.send('HEAD', `/backup/files/${SHA256}`)).status, 404);
  await client.putFile(CONTENT);
  assert.equal((await client.send('HEAD', `/backup/files/${SHA256}`)).status, 200);
});

test('content with another hash is refused, and the stored file stays', async () => {
  const client = await backend.signIn();
  await client.putFile(CONTENT);
  assertRefusal(await client.putFile('other', SHA256), 400, 'hashMismatch');
  assert.equal((await client.getFile(CONTENT)).body, CONTENT);
  assert.deepEqual(await backend.listFiles('staging'), []);
});

test('a name that is no hash is refused', async () => {
  const client = await backend.signIn();
  assertRefusal(await client.putFile(CONTENT, '..%2Fchart'), 400, 'invalidRequest', /^sha256: /);
});

test("an account cannot read another's file by its hash", async () => {
  const [owner, other] = await Promise.all([backend.signIn(), backend.signIn()]);
  await owner.putFile(CONTENT);
  await other.putBackup({ media: [media] });
  assertRefusal(await other.getFile(CONTENT), 404, 'notFound');
});

test('an interrupted upload leaves no file', async () => {
  const client = await backend.signIn();
  const { stream } = client.beginUpload(SHA256, { 'Content-Length': 1000 });
  stream.write(CONTENT);
  await waitForStagedCount(1);
  stream.destroy();
  await waitForStagedCount(0);
  assertRefusal(await client.getFile(CONTENT), 404, 'notFound');
});

test('an upload that outlasts its account leaves no file', async () => {
  const client = await backend.signIn();
  const { stream, response } = client.beginUpload(SHA256);
  await waitForStagedCount(1);
  await client.send('DELETE', '/account');
  stream.end(CONTENT);
  assertRefusal(await response, 401, 'invalidToken');
  assert.ok(!(await backend.listFiles('accounts')).includes(client.account.id));
});

test('a declared size over 200 MB is refused before the body is sent', async () => {
  const client = await backend.signIn();
  const { stream, response } = client.beginUpload(SHA256, { 'Content-Length': MAX_FILE_BYTES + 1 });
  assertRefusal(await response, 413, 'tooLarge', /209715200 bytes/);
  stream.destroy();
});

test('an upload of undeclared size is refused once it passes 200 MB', async () => {
  const client = await backend.signIn();
  const { stream, response } = client.beginUpload(SHA256);
  stream.write(Buffer.alloc(MAX_FILE_BYTES + 1));
  assertRefusal(await response, 413, 'tooLarge');
  stream.destroy();
  assert.deepEqual(await backend.listFiles('staging'), []);
});

test('a file that fills the quota exactly is accepted, and counted once when sent again', async () => {
  const client = await signInWithFreeBytes(CONTENT.length);
  assert.equal((await client.putFile(CONTENT)).status, 204);
  assert.equal((await client.putFile(CONTENT)).status, 204);
});

test('a file beyond the quota is refused', async () => {
  const client = await signInWithFreeBytes(CONTENT.length - 1);
  assertRefusal(await client.putFile(CONTENT), 413, 'quotaExceeded');
});

test('concurrent uploads cannot exceed the quota together', async () => {
  const client = await signInWithFreeBytes(5);
  const responses = await Promise.all(
    ['one', 'two', 'six'].map((content) => client.putFile(content)),
  );
  assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 413, 413]);
});

test('the cleanup removes a temporary file that a killed server left', async () => {
  const stagingPath = path.join(backend.env.FILES_DIR, 'staging/abandoned');
  await writeFile(stagingPath, CONTENT);
  await utimes(stagingPath, 0, 0);
  await backend.restart();
  assert.deepEqual(await backend.listFiles('staging'), []);
});

test('file requests have a rate limit of their own, which a full account stays within', async () => {
  // Starts a new window, so that the counts cannot be reset during the test.
  await backend.restart();
  const client = await backend.signIn();
  const readRemainingCount = async (requestPath) =>
    Number((await client.send('GET', requestPath)).headers.get('RateLimit-Remaining'));
  const generalCount = await readRemainingCount('/health');
  assert.ok((await readRemainingCount(`/backup/files/${SHA256}`)) > MAX_FILES_PER_ACCOUNT);
  assert.equal(await readRemainingCount('/health'), generalCount - 1);
});

test('a minimal answer to an upload has only the media, and the hashes that have no file', async () => {
  const [client, otherClient] = await Promise.all([backend.signIn(), backend.signIn()]);
  await otherClient.putFile(CONTENT);
  const backup = { songs: [createSong()], media: [media] };
  const { body } = await client.sendJson('PUT', '/backup', backup, { Prefer: 'return=minimal' });
  assert.deepEqual(body, { media: [media], missingFileHashes: [SHA256] });
});
