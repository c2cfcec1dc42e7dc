import { Router } from 'express';
import { MAX_SMALL_BODY_BYTES, RATE_LIMITS } from '../limits.js';
import { limitRate } from '../middleware/limitRate.js';
import { parseJsonBody } from '../middleware/parseJsonBody.js';
import { RequestError } from '../RequestError.js';

const MAX_EVENT_DEPTH = 8;

/** Diagnostics, the privacy page and the health check. None needs an account. */
export function createServiceRouter({ pool, events, privacyHtml }) {
  const router = Router();

  router.post(
    '/events',
    limitRate(RATE_LIMITS.eventsPerClient),
    parseJsonBody(MAX_SMALL_BODY_BYTES),
    async (request, response) => {
      if (exceedsDepth(request.body, MAX_EVENT_DEPTH)) {
        throw new RequestError('invalidRequest', `body: Nested over ${MAX_EVENT_DEPTH} levels`);
      }
      await events.saveEvent(request.body);
      response.status(202).json({});
    },
  );

  router.get('/privacy', (_request, response) => {
    response.type('html').send(privacyHtml);
  });

  router.get('/health', async (_request, response) => {
    try {
      await pool.query('SELECT 1');
    } catch (error) {
      throw new RequestError('unavailable', 'The database does not answer', { cause: error });
    }
    response.json({ status: 'ok' });
  });

  return router;
}

function exceedsDepth(value, maxDepth) {
  if (typeof value !== 'object' || value === null) return false;
  return maxDepth === 0 || Object.values(value).some((child) => exceedsDepth(child, maxDepth - 1));
}
