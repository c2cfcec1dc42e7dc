// The backend deploys without the app, so its schemas cannot import the app's constants.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { BackupSchema } from 'lugtone-backend/src/schemas.js';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM, SLOT_COUNT } from 'lugtone-mobile/src/constants/module.js';
import { TIME_SIGNATURES } from 'lugtone-mobile/src/constants/songSettings.js';
import * as limits from 'lugtone-mobile/src/constants/stageLimits.js';
import { COLLECTION_NAMES } from 'lugtone-mobile/src/services/storage/UserData.js';
import * as v from 'valibot';
import {
  createMedia,
  createSession,
  createSetlist,
  createSong,
  EMPTY_BACKUP,
} from '../../backend/support/records.js';

const FACTORIES = {
  setlists: createSetlist,
  songs: createSong,
  sessions: createSession,
  media: createMedia,
};

const createText = (length) => 'x'.repeat(length);
const createIds = (length) => Array.from({ length }, () => randomUUID());

function isAccepted(collection, field, value) {
  const record = FACTORIES[collection]({ [field]: value });
  return v.is(BackupSchema, { ...EMPTY_BACKUP, [collection]: [record] });
}

for (const [collection, field, limit, createValue] of [
  ['setlists', 'name', limits.MAX_SETLIST_NAME_LENGTH, createText],
  ['setlists', 'songIds', limits.MAX_SONGS_PER_SETLIST, createIds],
  ['songs', 'title', limits.MAX_SONG_TITLE_LENGTH, createText],
  ['songs', 'notes', limits.MAX_SONG_NOTES_LENGTH, createText],
  ['songs', 'chartIds', limits.MAX_CHARTS_PER_SONG, createIds],
  ['songs', 'kitSlot', SLOT_COUNT, Number],
  ['songs', 'tempoBpm', MAX_TEMPO_BPM, Number],
  ['songs', 'clickVolume', limits.MAX_VOLUME, Number],
  ['songs', 'trackVolume', limits.MAX_VOLUME, Number],
  ['sessions', 'tempoBpm', MAX_TEMPO_BPM, Number],
  ['media', 'title', limits.MAX_MEDIA_TITLE_LENGTH, createText],
  ['media', 'sizeBytes', limits.MAX_MEDIA_BYTES, Number],
]) {
  test(`the schema and the app both limit ${collection}.${field} to ${limit}`, () => {
    assert.equal(isAccepted(collection, field, createValue(limit)), true);
    assert.equal(isAccepted(collection, field, createValue(limit + 1)), false);
  });
}

test('the schema and the app have the same lowest tempo', () => {
  assert.equal(isAccepted('songs', 'tempoBpm', MIN_TEMPO_BPM), true);
  assert.equal(isAccepted('songs', 'tempoBpm', MIN_TEMPO_BPM - 1), false);
});

for (const [collection, field, values] of [
  ['songs', 'timeSig', TIME_SIGNATURES],
  ['media', 'extension', Object.keys(limits.MEDIA_KIND_BY_EXTENSION)],
  ['media', 'kind', Object.values(limits.MEDIA_KIND_BY_EXTENSION)],
]) {
  test(`the schema accepts every ${collection}.${field} of the app`, () => {
    assert.deepEqual(
      values.filter((value) => !isAccepted(collection, field, value)),
      [],
    );
  });
}

test('the schema and the app have the same collections', () => {
  assert.deepEqual(Object.keys(BackupSchema.entries), COLLECTION_NAMES);
});
