import express from 'express';
import helmet from 'helmet';
import { RATE_LIMITS } from './limits.js';
import { logRequests } from './logging.js';
import { limitRate } from './middleware/limitRate.js';
import { sendError } from './middleware/sendError.js';
import { RequestError } from './RequestError.js';
import { createAccountRouter } from './routes/accountRouter.js';
import { createBackupRouter } from './routes/backupRouter.js';
import { createFirmwareRouter } from './routes/firmwareRouter.js';
import { createServiceRouter } from './routes/serviceRouter.js';
import { createStores } from './stores/createStores.js';

/** The API of docs/backend.md, on the parts that are handed in. */
export function createApp({
  pool,
  mailer,
  fileStore,
  logger,
  privacyHtml,
  publicUrl,
  trustedProxyCount,
}) {
  const stores = createStores({ pool, fileStore });
  const app = express();
  app.set('trust proxy', trustedProxyCount);
  app.set('etag', false);

  app.use(logRequests(logger), helmet(), forbidCaching, limitClientRate());
  app.use('/firmware', createFirmwareRouter({ ...stores, publicUrl }));
  app.use('/backup', createBackupRouter(stores));
  app.use(createAccountRouter({ ...stores, mailer }));
  app.use(createServiceRouter({ ...stores, pool, privacyHtml }));
  app.use(rejectUnknownRoute, sendError);
  return app;
}

function limitClientRate() {
  const limitFileRequests = limitRate(RATE_LIMITS.fileRequestsPerClient);
  const limitOtherRequests = limitRate(RATE_LIMITS.requestsPerClient);
  return (request, response, next) => {
    const isFileRequest = request.path.startsWith('/backup/files/');
    return (isFileRequest ? limitFileRequests : limitOtherRequests)(request, response, next);
  };
}

function forbidCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

function rejectUnknownRoute() {
  throw new RequestError('notFound', 'No route has this method and path');
}
