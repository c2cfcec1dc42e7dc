const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

// Built once, because constructing a formatter costs far more than using it.
const DATE_FORMAT = new Intl.DateTimeFormat(undefined, {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
});
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

export function formatFileSize(sizeBytes) {
  if (sizeBytes < 1000 * KILOBYTE) return `${Math.ceil(sizeBytes / KILOBYTE)} KB`;
  return `${(sizeBytes / MEGABYTE).toFixed(1)} MB`;
}

/** `formatDuration(185)` is "3:05". */
export function formatDuration(durationSec) {
  const seconds = Math.round(durationSec);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Formats an ISO timestamp in the phone's locale and time zone. */
export function formatDate(timestamp) {
  return DATE_FORMAT.format(new Date(timestamp));
}

export function formatTimeOfDay(timestamp) {
  return TIME_FORMAT.format(new Date(timestamp));
}
