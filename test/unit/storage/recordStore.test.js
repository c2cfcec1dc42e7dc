import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { MemoryStorage } from 'lugtone-dev/simulation/MemoryStorage.js';
import { RecordStore } from 'lugtone-mobile/src/services/storage/RecordStore.js';

const ADDRESS = { collection: 'songs', id: 'a' };
const KEY = 'lugtone/songs/a';

let storage;
let records;
let reportedErrors;

beforeEach(() => {
  storage = new MemoryStorage();
  reportedErrors = [];
  records = new RecordStore({ storage, onUnreadable: (error) => reportedErrors.push(error) });
});

test('a record is stored under its own key with a format version', async () => {
  await records.write(ADDRESS, { title: '夜' });
  assert.deepEqual([...storage.items], [[KEY, '{"formatVersion":1,"record":{"title":"夜"}}']]);
});

test('a collection of several batches is read whole', async () => {
  const songs = Array.from({ length: 1201 }, (_, id) => ({ id }));
  await records.writeMany(songs.map((record) => ({ address: { ...ADDRESS, ...record }, record })));
  assert.deepEqual(await records.readAll('songs'), songs);
});

test('a failed read is an error, not an empty collection', async () => {
  storage.error = new Error('I/O');
  await assert.rejects(records.readAll('songs'), { code: 'storageRead' });
});

for (const text of ['{cut', 'null', '{"formatVersion":2,"record":{}}']) {
  test(`the record ${text} is reported and skipped, and its neighbours load`, async () => {
    storage.items.set(KEY, text);
    await records.write({ collection: 'songs', id: 'b' }, { title: 'B' });

    assert.deepEqual(await records.readAll('songs'), [{ title: 'B' }]);
    assert.deepEqual(
      reportedErrors.map(({ code }) => code),
      ['unreadableRecord'],
    );
  });
}

test('an unreadable record is copied aside before it is overwritten', async () => {
  storage.items.set(KEY, '{cut');
  await records.read(ADDRESS);
  await records.write(ADDRESS, { title: 'New' });
  assert.equal(storage.items.get(`unreadable/${KEY}`), '{cut');
});

test('an unreadable record is not removed', async () => {
  storage.items.set(KEY, '{cut');
  await records.read(ADDRESS);
  await records.remove(ADDRESS);
  assert.equal(storage.items.get(KEY), '{cut');
});
