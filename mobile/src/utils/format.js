const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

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
  return new Date(timestamp).toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

export function formatTimeOfDay(timestamp) {
  return new Date(timestamp).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });
}
