import { pino } from 'pino';
import { pinoHttp } from 'pino-http';

// Only these fields are logged. Headers, queries, bodies and an error's other properties can hold
// tokens, codes and users' text.
const serializers = {
  req: ({ id, method, originalUrl }) => ({ id, method, path: originalUrl.split('?')[0] }),
  res: ({ statusCode }) => ({ statusCode }),
  err: ({ code, stack }) => ({ code, stack }),
};

export function createLogger(level) {
  return pino({ level, serializers });
}

export function logRequests(logger) {
  return pinoHttp({ logger, serializers, wrapSerializers: false });
}
