import { rateLimit } from 'express-rate-limit';
import { RequestError } from '../RequestError.js';

/** Applies one of RATE_LIMITS, by client address unless `options` has a `keyGenerator`. */
export function limitRate({ limit, windowMs }, options) {
  const message = `Too many requests: the limit is ${limit} in ${windowMs / 1000} seconds`;
  return rateLimit({
    limit,
    windowMs,
    standardHeaders: true,
    legacyHeaders: false,
    handler: (_request, _response, next) => next(new RequestError('rateLimited', message)),
    ...options,
  });
}
