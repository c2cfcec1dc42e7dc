import { createHash } from 'node:crypto';
import path from 'node:path';
import { createLogger } from 'lugtone-backend/src/logging.js';
import { openBackend } from 'lugtone-backend/src/openBackend.js';
import { readServerSettings } from 'lugtone-backend/src/settings.js';
import { createBackendEnv } from './createBackendEnv.js';
import { createTemporaryStorage, DatabaseUnavailableError, ensureDatabase } from './databases.js';
import { MailCatcher } from './MailCatcher.js';

const FILES_DIRECTORY = path.resolve(import.meta.dirname, '../../.data/files');

/**
 * Serves the real backend at /api and the mail that it sends at /caught-mail. Resolves to the
 * function that stops it, which also deletes its data if `isTemporary`.
 */
export async function mountBackend(app, url, { isTemporary }) {
  const mailCatcher = new MailCatcher();
  app.get('/caught-mail', (_request, response) => response.json(mailCatcher.messages));

  let storage;
  try {
    storage = await (isTemporary ? createTemporaryStorage() : openPersistentStorage());
  } catch (error) {
    if (!(error instanceof DatabaseUnavailableError)) throw error;
    console.warn(`Account and backup are off. ${error.message}`);
    app.use('/api', (_request, response) => response.sendStatus(503));
    return async () => {};
  }

  await mailCatcher.start();
  const env = createBackendEnv({ storage, mailCatcher, publicUrl: `${url}/api` });
  const backend = await openBackend(readServerSettings(env), createLogger('error'));
  app.use('/api', backend.app);

  return async () => {
    await backend.close();
    if (isTemporary) await storage.remove();
  };
}

/** The database is named after the files directory, so that two checkouts never share one. */
async function openPersistentStorage() {
  const suffix = createHash('sha256').update(FILES_DIRECTORY).digest('hex').slice(0, 8);
  const databaseUrl = await ensureDatabase(`lugtone_dev_${suffix}`);
  return { databaseUrl, filesDirectory: FILES_DIRECTORY };
}
