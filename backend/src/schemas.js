// The rules of the API's data. The app imports this module too, so it may import only valibot.
import * as v from 'valibot';

export const MAX_FILE_BYTES = 200 * 1024 * 1024;
export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
/** The link protocol addresses a firmware image and its 32-byte hash with a 24-bit offset. */
export const MAX_IMAGE_BYTES = 2 ** 24 - 1 - 32;
export const MAX_RELEASE_NOTES_LENGTH = 10_000;

const MAX_TIMESTAMP_MS = Date.UTC(9999, 0, 1);

const createTextSchema = (minLength, maxLength) =>
  v.pipe(v.string(), v.minLength(minLength), v.maxLength(maxLength));
const createIntegerSchema = (min, max = Number.MAX_SAFE_INTEGER) =>
  v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
const createListSchema = (itemSchema, maxLength) =>
  v.pipe(v.array(itemSchema), v.maxLength(maxLength));

export const EmailSchema = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(254),
  v.rfcEmail('Expected an email address'),
  v.regex(/@.+\./, 'Expected an email address with a full domain'),
  v.toLowerCase(),
);

export const CodeSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(/[\s-]/g, '')),
  v.digits(`Expected ${CODE_LENGTH} digits`),
  v.length(CODE_LENGTH, `Expected ${CODE_LENGTH} digits`),
);

export const Sha256Schema = v.pipe(
  v.string(),
  v.regex(/^[\da-f]{64}$/i, 'Expected a SHA-256 in hexadecimal'),
  v.toLowerCase(),
);

const IdSchema = v.pipe(
  v.string(),
  v.regex(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i, 'Expected a UUID'),
  v.toLowerCase(),
);
const TimestampSchema = v.pipe(
  v.string(),
  v.isoTimestamp('Expected an ISO 8601 timestamp'),
  v.check(isSupportedTimestamp, 'Expected an existing date from 1970 to 9998'),
);
const CountSchema = createIntegerSchema(0);
const LevelSchema = createIntegerSchema(0, 127);
const TempoSchema = createIntegerSchema(30, 300);
const DurationSchema = v.pipe(v.number(), v.finite(), v.minValue(0));
// Graph points are most of a backup's values, and a schema for each point is far slower.
const GraphSchema = v.pipe(
  v.custom(Array.isArray, 'Expected an array'),
  v.maxLength(120),
  v.everyItem(
    (point) => point === null || Number.isSafeInteger(point),
    'Expected integers or null',
  ),
);

const SETLIST_FIELDS = {
  name: createTextSchema(1, 80),
  songIds: createListSchema(IdSchema, 200),
};

const SONG_FIELDS = {
  title: createTextSchema(1, 120),
  kitSlot: v.nullish(createIntegerSchema(1, 100)),
  kitResetCount: v.nullish(CountSchema),
  tempoBpm: TempoSchema,
  timeSig: v.pipe(
    v.string(),
    v.regex(/^[1-9]\d?\/(1|2|4|8|16|32)$/, 'Expected a time signature such as 4/4'),
  ),
  clickOn: v.boolean(),
  clickVolume: LevelSchema,
  chartIds: createListSchema(IdSchema, 50),
  trackId: v.nullish(IdSchema),
  trackVolume: LevelSchema,
  notes: createTextSchema(0, 4000),
};

const SESSION_FIELDS = {
  exercise: v.picklist(['tempoCheck', 'gapClick', 'speedBuilder', 'dynamics']),
  tempoBpm: TempoSchema,
  durationSec: DurationSchema,
  score: createIntegerSchema(0, 100),
  meanOffsetMs: v.pipe(v.number(), v.finite()),
  hits: CountSchema,
  startedAt: TimestampSchema,
  misses: v.optional(CountSchema),
  beatCount: v.optional(CountSchema),
  graph: v.optional(GraphSchema),
  velocityBand: v.nullish(v.object({ min: LevelSchema, max: LevelSchema })),
};

const MEDIA_FIELDS = {
  kind: v.picklist(['pdf', 'audio']),
  title: createTextSchema(1, 200),
  extension: v.optional(v.picklist(['pdf', 'mp3', 'wav', 'm4a'])),
  sizeBytes: createIntegerSchema(0, MAX_FILE_BYTES),
  durationSec: v.nullish(DurationSchema),
  lastPage: CountSchema,
  cloudKey: v.nullish(Sha256Schema),
  importedAt: TimestampSchema,
};

/** Parsing drops every field that is not declared above, such as a media record's `localUri`. */
export const BackupSchema = v.object({
  setlists: createCollectionSchema(SETLIST_FIELDS),
  songs: createCollectionSchema(SONG_FIELDS),
  sessions: createCollectionSchema(SESSION_FIELDS),
  media: createCollectionSchema(MEDIA_FIELDS),
});

/** The minimal response to an upload. */
export const MediaStateSchema = v.object({
  media: BackupSchema.entries.media,
  missingFileHashes: v.array(Sha256Schema),
});

/** The response to a correct sign-in code. */
export const CredentialsSchema = v.object({
  token: v.pipe(v.string(), v.regex(/^[\w-]{1,256}$/, 'Expected a URL-safe token')),
  account: v.object({ id: IdSchema, email: EmailSchema }),
});

/** An array of records with `fields`, and of tombstones. */
function createCollectionSchema(fields) {
  const identity = { id: IdSchema, updatedAt: TimestampSchema };
  return v.array(
    v.variant('deleted', [
      v.object({ ...identity, deleted: v.optional(v.literal(false)), ...fields }),
      v.object({ ...identity, deleted: v.literal(true) }),
    ]),
  );
}

function isSupportedTimestamp(timestamp) {
  const timeMs = Date.parse(timestamp);
  // Date rolls a day such as 30 February over into the next month.
  const isExistingDay =
    new Date(timestamp.slice(0, 10)).getUTCDate() === Number(timestamp.slice(8, 10));
  return isExistingDay && timeMs >= 0 && timeMs < MAX_TIMESTAMP_MS;
}
