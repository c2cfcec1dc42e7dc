import { RequestError } from '../RequestError.js';

const INTERNAL_ERROR = { status: 500, code: 'internal', message: 'Internal server error' };

/** Answers every failure with `{ error: { code, message } }`. */
export function sendError(error, request, response, next) {
  // The client hung up in mid-transfer, so there is nobody to answer.
  if (request.socket.destroyed) return;
  if (response.headersSent) return next(error);

  const { status, code, message } = describeError(error);
  if (status >= 500) request.log.error(error.cause ?? error, message);
  // Many clients read no response until they have sent their whole body.
  request.resume();
  response.status(status).json({ error: { code, message } });
}

function describeError(error) {
  if (error instanceof RequestError) return error;
  if (error.type === 'entity.too.large') {
    return new RequestError('tooLarge', `The body exceeds ${error.limit} bytes`);
  }
  // Express and its body parser mark malformed requests with a 4xx status.
  if (error.status < 500)
    return { status: error.status, code: 'invalidRequest', message: error.message };
  return INTERNAL_ERROR;
}
