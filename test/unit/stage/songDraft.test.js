import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SongDraft } from 'lugtone-mobile/src/services/stage/SongDraft.js';
import { createSong } from '../support/stage.js';

test('a draft is dirty only while it differs from the song', () => {
  const draft = new SongDraft(createSong({ tempoBpm: 120 }));
  draft.setField('tempoBpm', 90);
  assert.equal(draft.isDirty, true);
  draft.setField('tempoBpm', 120);
  assert.equal(draft.isDirty, false);
});

test('a saved draft is clean', async () => {
  const draft = new SongDraft(createSong());
  draft.setField('notes', 'Brushes');
  await draft.save(async () => {});
  assert.equal(draft.isDirty, false);
});

test('an edit made during a save leaves the draft dirty', async () => {
  const draft = new SongDraft(createSong());
  await draft.save(async () => draft.setField('notes', 'Brushes'));
  assert.equal(draft.isDirty, true);
});

const INVALID_TEXTS = [
  ['a blank title', 'title', ' ', /Type a title/],
  ['a title of 121 characters', 'title', 'a'.repeat(121), /at most 120/],
  ['notes of 4,001 characters', 'notes', 'a'.repeat(4001), /at most 4000/],
];

for (const [description, field, text, expectedError] of INVALID_TEXTS) {
  test(`a song with ${description} gets an error on that field`, () => {
    const draft = new SongDraft(createSong({ [field]: text }));
    assert.throws(() => draft.toValidSong(), { code: 'invalidSong' });
    assert.match(draft.store.getState().errors[field], expectedError);
  });
}

test('notes keep their inner line breaks', () => {
  const draft = new SongDraft(createSong({ notes: 'Verse: hats\nChorus: ride\n' }));
  assert.equal(draft.toValidSong().notes, 'Verse: hats\nChorus: ride');
});

test('choosing a kit records its reset count', () => {
  const draft = new SongDraft(createSong());
  draft.setKit({ slot: 7, resetCount: 2 });
  const { kitSlot, kitResetCount } = draft.toValidSong();
  assert.deepEqual({ kitSlot, kitResetCount }, { kitSlot: 7, kitResetCount: 2 });
});

test('a 51st chart is refused with a message', () => {
  const chartIds = Array.from({ length: 50 }, (_, index) => `chart-${index}`);
  const draft = new SongDraft(createSong({ chartIds }));
  draft.addChart('extra');
  const { song, errors } = draft.store.getState();
  assert.deepEqual(song.chartIds, chartIds);
  assert.match(errors.chartIds, /at most 50 charts/);
});
