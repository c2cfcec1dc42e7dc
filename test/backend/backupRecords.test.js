import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { RATE_LIMITS, RECORD_QUOTA_BYTES } from 'lugtone-backend/src/limits.js';
import { assertRefusal } from './support/ApiClient.js';
import {
  createMedia,
  createSession,
  createSetlist,
  createSong,
  createTombstone,
  EMPTY_BACKUP,
  LATER,
} from './support/records.js';
import { TestBackend } from './support/TestBackend.js';

const backend = await TestBackend.start();
const emptyAccount = await backend.signIn();
after(() => backend.stop());

/** Uploads each array of songs in turn to a new account, and resolves to the songs it then holds. */
async function mergeSongs(...uploads) {
  const client = await backend.signIn();
  for (const songs of uploads) assert.equal((await client.putBackup({ songs })).status, 200);
  return (await client.readBackup()).songs;
}

const song = createSong();
const newerSong = { ...song, title: 'Newer', updatedAt: LATER };

test('every kind of record comes back as it was sent', async () => {
  const client = await backend.signIn();
  const backup = {
    setlists: [createSetlist()],
    songs: [song],
    sessions: [createSession()],
    media: [createMedia()],
  };
  assert.deepEqual((await client.putBackup(backup)).body, backup);
  assert.deepEqual(await client.readBackup(), backup);
});

test('localUri is not stored', async () => {
  const client = await backend.signIn();
  const media = createMedia();
  await client.putBackup({ media: [{ ...media, localUri: 'media/chart.pdf' }] });
  assert.deepEqual((await client.readBackup()).media, [media]);
});

test('any text comes back unchanged', async () => {
  const notes = `'); DROP TABLE accounts; -- "\\{}, <b>é🥁</b>\r\n\u0000\ud83e`;
  assert.equal((await mergeSongs([createSong({ notes })]))[0].notes, notes);
});

test('a newer record replaces the stored one', async () => {
  assert.deepEqual(await mergeSongs([song], [newerSong]), [newerSong]);
});

test('an older record does not replace the stored one', async () => {
  assert.deepEqual(await mergeSongs([newerSong], [song]), [newerSong]);
});

test('the upload wins a tie', async () => {
  const tiedSong = { ...song, title: 'Tied' };
  assert.deepEqual(await mergeSongs([song], [tiedSong]), [tiedSong]);
});

test('timestamps are compared as instants, whatever their offsets', async () => {
  const olderSong = { ...song, updatedAt: '2026-03-01T11:00:00+02:00' };
  assert.deepEqual(await mergeSongs([song], [olderSong]), [song]);
});

test('the newest of several records with one id in an upload wins', async () => {
  assert.deepEqual(await mergeSongs([newerSong, song]), [newerSong]);
});

test('an upload that lacks a record does not erase it', async () => {
  assert.deepEqual(await mergeSongs([song], []), [song]);
});

test('a tombstone outlasts an upload of the older record', async () => {
  const tombstone = createTombstone(song);
  assert.deepEqual(await mergeSongs([song], [tombstone], [song]), [tombstone]);
});

test('concurrent uploads of the same records end with the newest', async () => {
  const client = await backend.signIn();
  const versions = [3, 9, 1, 7, 5].map((day) => ({
    ...song,
    updatedAt: `2026-04-0${day}T00:00:00Z`,
  }));
  await Promise.all(versions.map((version) => client.putBackup({ songs: [version] })));
  assert.deepEqual((await client.readBackup()).songs, [versions[1]]);
});

test('two accounts keep separate records under the same id', async () => {
  const [first, second] = await Promise.all([backend.signIn(), backend.signIn()]);
  await first.putBackup({ songs: [song] });
  await second.putBackup({ songs: [newerSong] });
  assert.deepEqual((await first.readBackup()).songs, [song]);
  assert.deepEqual((await second.readBackup()).songs, [newerSong]);
});

const INVALID_SONG_FIELDS = [
  ['id', '../song'],
  ['updatedAt', undefined],
  ['updatedAt', '2026-02-30T10:00:00Z'],
  ['updatedAt', '0000-01-01T00:00:00Z'],
  ['title', ''],
  ['tempoBpm', 301],
  ['tempoBpm', '120'],
  ['kitSlot', 0],
  ['timeSig', 'waltz'],
  ['deleted', 'yes'],
];
for (const [field, value] of INVALID_SONG_FIELDS) {
  test(`a song with ${field} ${JSON.stringify(value)} fails the whole upload`, async () => {
    const response = await emptyAccount.putBackup({
      songs: [song, createSong({ [field]: value })],
    });
    assertRefusal(response, 400, 'invalidRequest', new RegExp(`^songs.1.${field}: `));
    assert.deepEqual(await emptyAccount.readBackup(), EMPTY_BACKUP);
  });
}

for (const graph of ['flat', null, [1.5], ['1'], Array(121).fill(0)]) {
  test(`a session with the graph ${JSON.stringify(graph).slice(0, 10)} is refused`, async () => {
    const response = await emptyAccount.putBackup({ sessions: [createSession({ graph })] });
    assertRefusal(response, 400, 'invalidRequest', /^sessions.0.graph: /);
  });
}

test('a setlist of 201 songs is refused', async () => {
  const setlist = createSetlist({ songIds: Array.from({ length: 201 }, () => randomUUID()) });
  assertRefusal(
    await emptyAccount.putBackup({ setlists: [setlist] }),
    400,
    'invalidRequest',
    /songIds/,
  );
});

for (const body of ['{"songs": [', '[]', '{}', 'null', '{"songs": {}}', '{"songs": [null]}']) {
  test(`the body ${body} is refused`, async () => {
    const headers = { 'Content-Type': 'application/json' };
    assertRefusal(
      await emptyAccount.send('PUT', '/backup', { body, headers }),
      400,
      'invalidRequest',
    );
  });
}

test('a body that is not labelled as JSON is refused', async () => {
  const response = await emptyAccount.send('PUT', '/backup', { body: 'songs=1' });
  assertRefusal(response, 415, 'unsupportedMediaType');
});

test('an oversized body is refused, naming the limit', async () => {
  const response = await emptyAccount.putBackup({ padding: 'x'.repeat(RECORD_QUOTA_BYTES) });
  assertRefusal(response, 413, 'tooLarge', /10485760 bytes/);
});

test('an upload that would exceed the record quota stores nothing', async () => {
  const client = await backend.signIn();
  const createSongs = () =>
    Array.from({ length: 1300 }, () => createSong({ notes: 'x'.repeat(4000) }));
  await client.putBackup({ songs: createSongs() });
  assertRefusal(await client.putBackup({ songs: createSongs() }), 413, 'quotaExceeded');
  assert.equal((await client.readBackup()).songs.length, 1300);
});

test('the rate limit on backups applies to each account separately', async () => {
  const client = await backend.signIn();
  for (let count = 0; count < RATE_LIMITS.backupsPerAccount.limit; count++)
    await client.readBackup();
  assertRefusal(await client.send('GET', '/backup'), 429, 'rateLimited');
  assert.deepEqual(await emptyAccount.readBackup(), EMPTY_BACKUP);
});
