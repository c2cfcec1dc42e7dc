// docs/backend.md lists these. The limits that the app needs too are in schemas.js.
const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;
const MINUTE_MS = 60_000;

export const MAX_SMALL_BODY_BYTES = 16 * KILOBYTE;
export const RECORD_QUOTA_BYTES = 10 * MEGABYTE;
export const FILE_QUOTA_BYTES = 2048 * MEGABYTE;
export const MAX_FILES_PER_ACCOUNT = 10_000;

export const MAX_CODE_ATTEMPTS = 5;
export const TOKEN_LIFETIME_DAYS = 180;
export const EVENT_RETENTION_DAYS = 90;

export const RATE_LIMITS = {
  requestsPerClient: { limit: 3000, windowMs: MINUTE_MS },
  // A restore that fails starts over, so it must never meet this limit.
  fileRequestsPerClient: { limit: 3 * MAX_FILES_PER_ACCOUNT, windowMs: MINUTE_MS },
  signInsPerClient: { limit: 200, windowMs: 15 * MINUTE_MS },
  codesPerEmail: { limit: 5, windowMs: 15 * MINUTE_MS },
  backupsPerAccount: { limit: 120, windowMs: MINUTE_MS },
  eventsPerClient: { limit: 120, windowMs: MINUTE_MS },
};
