import { randomUUID } from 'node:crypto';
import { DEFAULT_SONG } from 'lugtone-mobile/src/constants/songSettings.js';
import { RecordStore } from 'lugtone-mobile/src/services/storage/RecordStore.js';

/** The app's records, in the localStorage of a page that is open. */
function openRecordStore(page) {
  const storage = {
    getAllKeys: () => page.evaluate(() => Object.keys(localStorage)),
    multiGet: (keys) =>
      page.evaluate((names) => names.map((name) => [name, localStorage.getItem(name)]), keys),
    multiSet: (pairs) =>
      page.evaluate((entries) => entries.forEach((entry) => localStorage.setItem(...entry)), pairs),
  };
  return new RecordStore({ storage });
}

export function readRecords(app, collection) {
  return openRecordStore(app.page).readAll(collection);
}

/** Stores records with new ids, and resolves to them. The app sees them after a restart. */
export async function seedRecords(app, collection, fieldSets) {
  const updatedAt = new Date().toISOString();
  const records = fieldSets.map((fields) => ({ id: randomUUID(), updatedAt, ...fields }));
  await openRecordStore(app.page).writeMany(
    records.map((record) => ({ address: { collection, id: record.id }, record })),
  );
  return records;
}

/** Restarts the app. `songs` name their imported media by `chartTitles` and `trackTitle`. */
export async function seedSetlist(app, name, songs) {
  const media = await readRecords(app, 'media');
  const findMediaId = (title) => media.find((item) => item.title === title).id;
  const fieldSets = songs.map(({ chartTitles = [], trackTitle, ...fields }) => ({
    ...DEFAULT_SONG,
    chartIds: chartTitles.map(findMediaId),
    trackId: trackTitle ? findMediaId(trackTitle) : null,
    ...fields,
  }));
  const songIds = (await seedRecords(app, 'songs', fieldSets)).map(({ id }) => id);
  await seedRecords(app, 'setlists', [{ name, songIds }]);
  await app.restart();
}
