import assert from 'node:assert/strict';
import { mkdtemp, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { after, test } from 'node:test';
import { assertRefusal } from './support/ApiClient.js';
import { spawnCommand } from './support/commands.js';
import { computeSha256 } from './support/records.js';
import { TestBackend } from './support/TestBackend.js';

const backend = await TestBackend.start();
after(() => backend.stop());

const getLatest = (model) => backend.api.send('GET', `/firmware/latest?model=${model}`);

/** Runs the publish command as npm does, with paths relative to the caller's directory. */
async function publishRelease({ model, version = '1.0.0', image = 'image', notes = 'Notes' }) {
  const directory = await mkdtemp(path.join(backend.env.FILES_DIR, 'input-'));
  await writeFile(path.join(directory, 'image.bin'), image);
  await writeFile(path.join(directory, 'notes.txt'), notes);
  const args = [
    `--model=${model}`,
    `--version=${version}`,
    '--image=image.bin',
    '--notes=notes.txt',
  ];
  return spawnCommand('publishFirmware', { ...backend.env, INIT_CWD: directory }, args).result;
}

test('a published release is advertised, and its image can be downloaded', async () => {
  await publishRelease({ model: 'LT-9', version: '1.3.0' });
  const { fileUrl, ...release } = (await getLatest('LT-9')).body;
  assert.deepEqual(release, {
    version: '1.3.0',
    notes: 'Notes',
    sizeBytes: 5,
    sha256: computeSha256('image'),
  });
  assert.equal(await (await fetch(fileUrl)).text(), 'image');
});

test('the latest release is the highest by semantic version', async () => {
  for (const version of ['1.10.0-rc.1', '1.10.0', '1.9.0'])
    await publishRelease({ model: 'ORDER', version });
  assert.equal((await getLatest('ORDER')).body.version, '1.10.0');
});

test('a lower-case model, a "v" prefix and notes saved on Windows are normalised', async () => {
  await publishRelease({ model: 'typed', version: 'v2.0.0', notes: '\ufeffOne\r\nTwo\r\n' });
  const { version, notes } = (await getLatest('TYPED')).body;
  assert.deepEqual([version, notes], ['2.0.0', 'One\nTwo']);
});

test('a published version cannot be replaced', async () => {
  await publishRelease({ model: 'TWICE' });
  const result = await publishRelease({ model: 'TWICE', image: 'other' });
  assert.deepEqual(result, {
    exitCode: 1,
    output: 'Cannot publish: TWICE 1.0.0 is already published\n',
  });
  assert.equal((await getLatest('TWICE')).body.sha256, computeSha256('image'));
});

for (const [description, fields, expectedOutput] of [
  ['a version that is not semantic', { version: '1.3' }, /version: Expected a semantic version/],
  ['an empty image', { image: '' }, /image file is empty/],
  ['notes in UTF-16', { notes: Buffer.from('Notes', 'utf16le') }, /notes: Expected UTF-8/],
]) {
  test(`a release with ${description} is not published`, async () => {
    assert.match((await publishRelease({ model: 'INVALID', ...fields })).output, expectedOutput);
    assertRefusal(await getLatest('INVALID'), 404, 'notFound');
  });
}

for (const query of ['', '?model=', '?model=%00', '?model=A&model=B']) {
  test(`the query "${query}" is refused`, async () => {
    const response = await backend.api.send('GET', `/firmware/latest${query}`);
    assertRefusal(response, 400, 'invalidRequest', /^model: /);
  });
}
