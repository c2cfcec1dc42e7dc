import { AppError } from '../../utils/AppError.js';

const USER_MESSAGES = {
  serverUnavailable: 'Could not reach the server. Try again later.',
  invalidResponse:
    'Lugtone could not read the server’s answer. Try again later, or update the app.',
  requestRefused: 'The server did not accept this. Try again later, or update the app.',
  rateLimited: 'Too many attempts. Try again later.',
  invalidCode: 'That code is wrong or has expired. Check it, or send a new one.',
  invalidToken: 'You have been signed out. Sign in again.',
  quotaExceeded:
    'Your backup is full, so not everything was saved. Delete what you no longer need, then back up again.',
  downloadFailed:
    'A file could not be downloaded, so nothing was restored. Check the free storage on this phone. Try again later.',
  damagedDownload: 'A file arrived damaged, so nothing was restored. Try again later.',
  secureStorage: 'Lugtone could not use this phone’s secure storage. Try again.',
  unexpected: 'Something went wrong. Try again later.',
};

/** The app's code for each error code of the API that it explains to the user. */
const CODES_BY_API_CODE = new Map([
  ['rateLimited', 'rateLimited'],
  ['invalidCode', 'invalidCode'],
  ['invalidToken', 'invalidToken'],
  ['quotaExceeded', 'quotaExceeded'],
  ['tooLarge', 'quotaExceeded'],
  ['invalidRequest', 'requestRefused'],
]);

export function createAccountError(code, message, cause) {
  return new AppError(message, { code, userMessage: USER_MESSAGES[code], cause });
}

export function createNetworkError(cause) {
  return createAccountError('serverUnavailable', `Request failed: ${cause?.message}`, cause);
}

/** Logs a failure that is not an AppError, and wraps it in one. */
export function toAppError(error) {
  if (error instanceof AppError) return error;
  console.error(error);
  return createAccountError('unexpected', `Unexpected failure: ${error?.message}`, error);
}

/** Throws unless the response's status is 2xx. */
export function checkStatus({ status, body }) {
  if (status >= 200 && status < 300) return;
  const code = CODES_BY_API_CODE.get(body?.error?.code) ?? 'serverUnavailable';
  throw createAccountError(code, `Request returned status ${status}: ${body?.error?.message}`);
}
