// Valid records with only the fields that the API requires of every client.
import { createHash, randomUUID } from 'node:crypto';

const EARLIER = '2026-03-01T10:00:00.000Z';
export const LATER = '2026-03-02T10:00:00.000Z';
export const EMPTY_BACKUP = { setlists: [], songs: [], sessions: [], media: [] };

const defineRecord = (defaults) => (fields) => ({
  id: randomUUID(),
  updatedAt: EARLIER,
  ...defaults,
  ...fields,
});

export const createSetlist = defineRecord({ name: 'Friday', songIds: [] });

export const createSong = defineRecord({
  title: 'Opener',
  kitSlot: 12,
  tempoBpm: 120,
  timeSig: '4/4',
  clickOn: true,
  clickVolume: 100,
  chartIds: [],
  trackId: null,
  trackVolume: 100,
  notes: '',
});

export const createSession = defineRecord({
  exercise: 'tempoCheck',
  tempoBpm: 100,
  durationSec: 60,
  score: 80,
  meanOffsetMs: -9.5,
  hits: 100,
  startedAt: EARLIER,
});

export const createMedia = defineRecord({
  kind: 'pdf',
  title: 'Chart',
  sizeBytes: 5,
  durationSec: null,
  lastPage: 1,
  cloudKey: null,
  importedAt: EARLIER,
});

export const createTombstone = ({ id }, updatedAt = LATER) => ({ id, updatedAt, deleted: true });

export const computeSha256 = (content) => createHash('sha256').update(content).digest('hex');
