// Each test/fixtures/backend/<release> holds a database dump and files directory as that release
// wrote them, and what its API answered. Add a directory for each release, and never edit one.
import assert from 'node:assert/strict';
import { cp, readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { ApiClient } from './support/ApiClient.js';
import { computeSha256 } from './support/records.js';
import { TestBackend } from './support/TestBackend.js';

const FIXTURE_DIRECTORY = path.resolve(import.meta.dirname, '../fixtures/backend');

async function downloadSha256(url, headers) {
  const response = await fetch(url, { headers });
  return computeSha256(Buffer.from(await response.arrayBuffer()));
}

for (const release of await readdir(FIXTURE_DIRECTORY)) {
  const getFixturePath = (name) => path.join(FIXTURE_DIRECTORY, release, name);
  const expected = JSON.parse(await readFile(getFixturePath('expected.json'), 'utf8'));

  describe(`the data of release ${release}, once migrated`, () => {
    let backend;
    before(async () => {
      backend = await TestBackend.start(async (unmigrated) => {
        await unmigrated.runQuery(await readFile(getFixturePath('database.sql'), 'utf8'));
        await cp(getFixturePath('files'), unmigrated.env.FILES_DIR, { recursive: true });
      });
    });
    after(() => backend.stop());

    for (const { token, account, backup } of expected.accounts) {
      test(`${account.email} signs in to the same account`, async () => {
        assert.deepEqual((await backend.signIn(account.email)).account, account);
      });

      test(`the stored token of ${account.email} reads every record`, async () => {
        assert.deepEqual(await new ApiClient(backend.api.url, { token }).readBackup(), backup);
      });

      test(`every file of ${account.email} is intact`, async () => {
        const { url, headers } = new ApiClient(backend.api.url, { token });
        for (const { cloudKey } of backup.media.filter(({ deleted }) => !deleted)) {
          assert.equal(await downloadSha256(`${url}/backup/files/${cloudKey}`, headers), cloudKey);
        }
      });
    }

    test('the latest firmware release is served', async () => {
      const { body } = await backend.api.send('GET', '/firmware/latest?model=LT-9');
      const { fileUrl, ...firmware } = body;
      assert.deepEqual(firmware, expected.firmware);
      assert.equal(await downloadSha256(fileUrl), firmware.sha256);
    });
  });
}
