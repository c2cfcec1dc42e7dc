import { RequestError } from '../RequestError.js';

/** Checks the bearer token, and sets `accountId` and `token` in `response.locals`. */
export function requireAccount(accounts) {
  return async (request, response, next) => {
    const token = request.get('Authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const accountId = token && (await accounts.findAccountId(token));
    if (!accountId) {
      response.set('WWW-Authenticate', 'Bearer');
      throw new RequestError('invalidToken', 'The bearer token is missing, unknown or expired');
    }
    Object.assign(response.locals, { accountId, token });
    next();
  };
}
