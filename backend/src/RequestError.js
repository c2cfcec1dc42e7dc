const STATUS_BY_CODE = {
  invalidRequest: 400,
  hashMismatch: 400,
  invalidCode: 401,
  invalidToken: 401,
  notFound: 404,
  alreadyPublished: 409,
  tooLarge: 413,
  quotaExceeded: 413,
  unsupportedMediaType: 415,
  rateLimited: 429,
  unavailable: 503,
};

/** An expected failure of a request or command. Its `code` and `message` go to the caller. */
export class RequestError extends Error {
  constructor(code, message, options) {
    super(message, options);
    this.name = 'RequestError';
    this.code = code;
    this.status = STATUS_BY_CODE[code];
  }
}
