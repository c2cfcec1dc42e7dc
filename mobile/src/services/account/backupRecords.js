// Conversion and merge rules between the phone's records and the backup's.

/** Values for the fields that a record in the backup may lack. */
const DEFAULT_FIELDS = {
  setlists: {},
  songs: { kitSlot: null, kitResetCount: null, trackId: null },
  sessions: { misses: 0, beatCount: 0, graph: [], velocityBand: null },
  media: { durationSec: null, cloudKey: null },
};
const DEFAULT_EXTENSIONS = { pdf: 'pdf', audio: 'mp3' };

export function isNewer(record, other) {
  return Date.parse(record.updatedAt) > Date.parse(other.updatedAt);
}

export function toRemoteMedia({ localUri, ...fields }, cloudKey) {
  return { ...fields, cloudKey };
}

/** The backup's live records of `collection`, in the phone's form. */
export function listRestorableRecords(backup, collection) {
  const records = backup[collection]
    .filter(({ deleted }) => !deleted)
    .map((record) => ({ ...DEFAULT_FIELDS[collection], ...record }));
  return collection === 'media' ? records.map(addLocalUri) : records;
}

function addLocalUri(item) {
  const extension = item.extension ?? DEFAULT_EXTENSIONS[item.kind];
  return { ...item, extension, localUri: `media/${item.id}.${extension}` };
}
