import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { SimulatedClock } from 'lugtone-dev/simulation/SimulatedClock.js';
import { BackendClient } from 'lugtone-mobile/src/services/account/BackendClient.js';
import { sleep } from 'lugtone-mobile/src/utils/async.js';
import { createMedia, createSong, EMPTY_BACKUP } from '../../backend/support/records.js';

const clock = new SimulatedClock();

function createClient(deviceParts) {
  return new BackendClient({ clock, serverUrls: { backend: '/api' }, ...deviceParts }, 'token');
}

function createClientAnswering(text, status = 200) {
  return createClient({ fetch: async () => new Response(text, { status }) });
}

async function rejectOnAbort(signal) {
  await once(signal, 'abort');
  throw signal.reason;
}

const INVALID_BACKUPS = {
  'a missing collection': { songs: [] },
  'a tempo out of range': { ...EMPTY_BACKUP, songs: [createSong({ tempoBpm: 0 })] },
  'a path as a media id': { ...EMPTY_BACKUP, media: [createMedia({ id: '../chart' })] },
  'a path as an extension': { ...EMPTY_BACKUP, media: [createMedia({ extension: '/../chart' })] },
};
for (const [description, backup] of Object.entries(INVALID_BACKUPS)) {
  test(`a backup with ${description} is rejected`, async () => {
    const client = createClientAnswering(JSON.stringify(backup));
    await assert.rejects(client.getBackup(), { code: 'invalidResponse' });
  });
}

test("a captive portal's page is not taken for a stored backup", async () => {
  const client = createClientAnswering('<html>Venue Wi-Fi</html>');
  await assert.rejects(client.putBackup(EMPTY_BACKUP), { code: 'invalidResponse' });
});

test('credentials without a token are rejected', async () => {
  const client = createClientAnswering('{}');
  await assert.rejects(client.createSession('sam@example.com', '123456'), {
    code: 'invalidResponse',
  });
});

for (const [status, text, code] of [
  [500, '{"error": {"code": "internal"}}', 'serverUnavailable'],
  [429, '{"error": {"code": "rateLimited"}}', 'rateLimited'],
  [401, '<html>Proxy login</html>', 'serverUnavailable'],
]) {
  test(`status ${status} with ${text} fails as ${code}`, async () => {
    await assert.rejects(createClientAnswering(text, status).getBackup(), { code });
  });
}

test('a request that gets no answer times out', async () => {
  const client = createClient({ fetch: (_url, { signal }) => rejectOnAbort(signal) });
  await assert.rejects(clock.waitFor(client.getBackup()), { code: 'serverUnavailable' });
});

test('a transfer is aborted 60 s after its last progress', async () => {
  async function uploadFile(_url, _name, { signal, onProgress }) {
    for (const sentBytes of [1, 2, 3]) {
      await sleep(clock, 50_000);
      onProgress(sentBytes);
    }
    return rejectOnAbort(signal);
  }
  const startMs = clock.now();
  const upload = createClient({ files: { uploadFile } }).uploadFile('hash', 'name', () => {});
  await assert.rejects(clock.waitFor(upload), { code: 'serverUnavailable' });
  assert.equal(clock.now() - startMs, 210_000);
});
