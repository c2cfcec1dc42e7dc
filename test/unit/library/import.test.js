import assert from 'node:assert/strict';
import { resolveObjectURL } from 'node:buffer';
import { beforeEach, mock, test } from 'node:test';
import { createPdf } from 'lugtone-dev/samples/createPdf.js';
import { createWav } from 'lugtone-dev/samples/createWav.js';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { createPickedFile, createTrackLoader } from '../support/stage.js';

const PDF = createPdf('Groove');
const LIMIT_BYTES = 209_715_200;

let simulation;
let app;

beforeEach(async () => {
  simulation = new Simulation({ device: { loadTrack: createTrackLoader().loadTrack } });
  app = await simulation.startApp();
});

const importFile = (...args) => app.importer.importFile(createPickedFile(...args));

async function assertRefused(pickedFile, userMessage) {
  await assert.rejects(app.importer.importFile(pickedFile), { userMessage });
  assert.deepEqual(app.userData.listRecords('media'), []);
  assert.equal(simulation.blobs.size, 0);
  assert.equal(resolveObjectURL(pickedFile.uri), undefined);
}

test('a chart is stored under a relative name, and survives a restart', async () => {
  const { id } = await importFile('Groove.pdf', PDF);
  const { userData } = await simulation.startApp();
  await userData.loadCollections(['media']);

  assert.deepEqual(userData.getRecord('media', id), {
    id,
    kind: 'pdf',
    title: 'Groove',
    extension: 'pdf',
    localUri: `media/${id}.pdf`,
    sizeBytes: PDF.length,
    durationSec: null,
    lastPage: 1,
    cloudKey: null,
    importedAt: '2027-01-01T00:00:00.000Z',
    updatedAt: '2027-01-01T00:00:00.000Z',
  });
});

// prettier-ignore
const ACCEPTED_FILES = [
  ['a PDF with bytes before its header', 'a.pdf', ['junk\n', PDF], 'pdf'],
  ['an MP3 with an ID3 tag', 'a.mp3', ['ID3\x04'], 'audio'],
  ['an MP3 without a tag', 'a.mp3', [Uint8Array.of(0xff, 0xf3, 0x88)], 'audio'],
  ['an MP3 with zero padding', 'a.mp3', [Uint8Array.of(0, 0, 0xff, 0xfb, 0x90)], 'audio'],
  ['a WAV with an upper-case extension', 'A.WAV', [createWav(1)], 'audio'],
  ['an M4A of the mp42 brand', 'a.m4a', ['\0\0\0\x18ftypmp42'], 'audio'],
];

for (const [description, name, parts, kind] of ACCEPTED_FILES) {
  test(`${description} is imported`, async () => {
    assert.equal((await importFile(name, ...parts)).kind, kind);
  });
}

const REFUSED_FILES = [
  ['another type', 'Lyrics.docx', 'PK', /“Lyrics.docx” is not a supported type/],
  ['a file without an extension', 'pdf', PDF, /not a supported type/],
  ['an extension that names an Object member', 'a.constructor', PDF, /not a supported type/],
  ['an empty file', 'a.pdf', '', /is empty/],
  ['a renamed non-PDF', 'a.pdf', '<html>', /not a real PDF/],
  ['a PDF renamed to MP3', 'a.mp3', PDF, /not a real MP3/],
  ['UTF-16 text renamed to MP3', 'a.mp3', Uint8Array.of(0xff, 0xfe, 0x41, 0), /not a real MP3/],
];

for (const [description, name, content, userMessage] of REFUSED_FILES) {
  test(`${description} is refused, and leaves nothing behind`, () =>
    assertRefused(createPickedFile(name, content), userMessage));
}

const TITLES = [
  ['dots and brackets', 'take [2].final.pdf', 'take [2].final'],
  ['any script', 'حبيبي 夜 🥁.pdf', 'حبيبي 夜 🥁'],
  ['decomposed accents', 'Cafe\u0301.pdf', 'Café'],
  ['no base name', '.pdf', 'Untitled'],
  ['an emoji across the length limit', `${'a'.repeat(199)}🥁.pdf`, 'a'.repeat(199)],
];

for (const [description, name, expectedTitle] of TITLES) {
  test(`a file name with ${description} gives a title`, async () => {
    assert.equal((await importFile(name, PDF)).title, expectedTitle);
  });
}

test('a file of exactly 200 MB is imported', async () => {
  mock.method(app.device.files, 'getSize', async () => LIMIT_BYTES);
  const pickedFile = { ...createPickedFile('a.pdf', PDF), size: LIMIT_BYTES };
  assert.equal((await app.importer.importFile(pickedFile)).sizeBytes, LIMIT_BYTES);
});

test('a file over 200 MB is refused without being copied', async () => {
  const storeFile = mock.method(app.device.files, 'importFile');
  await assertRefused({ ...createPickedFile('a.pdf', PDF), size: LIMIT_BYTES + 1 }, /200 MB/);
  assert.equal(storeFile.mock.callCount(), 0);
});

test('a file is measured if the picker reports no size', async () => {
  mock.method(app.device.files, 'getSize', async () => LIMIT_BYTES + 1);
  await assertRefused({ ...createPickedFile('a.pdf', PDF), size: undefined }, /200 MB/);
});

test('a failure to store the file names full storage', async () => {
  mock.method(simulation.blobs, 'set', () => Promise.reject(new Error('ENOSPC')));
  await assertRefused(createPickedFile('a.pdf', PDF), /storage is not full/);
});

test('a failure to store the record removes the file', async () => {
  await app.userData.loadCollections(['media']);
  simulation.storage.error = new Error('SQLITE_FULL');
  await assertRefused(createPickedFile('a.pdf', PDF), /Free up some storage/);
});

test('a track gets its duration from the player', async () => {
  assert.equal((await importFile('a.wav', createWav(3))).durationSec, 3);
});

test('a track that the player cannot load is kept without a duration', async () => {
  app.device.loadTrack = () => Promise.reject(new Error('Unsupported codec'));
  assert.equal((await importFile('a.wav', createWav(1))).durationSec, null);
});

test('one refused file does not stop the others of a selection', async () => {
  const pickedFiles = [createPickedFile('a.txt', 'a'), createPickedFile('b.pdf', PDF)];
  app.device.pickFiles = async () => pickedFiles;

  const [item] = await app.importer.importFromPicker();

  assert.equal(item.title, 'b');
  assert.equal(app.importer.store.getState().errors[0].code, 'unsupportedType');
});

test('a second import opens no picker while one is open', async () => {
  app.device.pickFiles = mock.fn(async () => []);
  await Promise.all([app.importer.importFromPicker(), app.importer.importFromPicker()]);
  assert.equal(app.device.pickFiles.mock.callCount(), 1);
});

test('a picker failure ends the import with a message', async () => {
  app.device.pickFiles = () => Promise.reject(new Error('ENOSPC'));
  await app.importer.importFromPicker();

  const { isImporting, errors } = app.importer.store.getState();
  assert.equal(isImporting, false);
  assert.match(errors[0].userMessage, /could not be copied/);
});

test('an unsupported file gets its message even if its copy cannot be deleted', async () => {
  mock.method(app.device.files, 'removePickedFile', () => Promise.reject(new Error('EACCES')));
  await assert.rejects(importFile('Lyrics.docx', 'PK'), { code: 'unsupportedType' });
});
