import { createApp } from './createApp.js';
import { openDatabase } from './database.js';
import { DiskFileStore } from './DiskFileStore.js';
import { renderPrivacyPage } from './renderPrivacyPage.js';
import { SmtpMailer } from './SmtpMailer.js';
import { createStores } from './stores/createStores.js';

const CLEANUP_INTERVAL_MS = 3_600_000;

/** Migrates the database and builds the app on its real parts. Resolves to `{ app, close }`. */
export async function openBackend(settings, logger) {
  const fileStore = await DiskFileStore.open(settings.FILES_DIR);
  const pool = await openDatabase(settings.DATABASE_URL, logger);
  const app = createApp({
    pool,
    fileStore,
    logger,
    mailer: new SmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
    privacyHtml: await renderPrivacyPage(settings.MAIL_FROM),
    publicUrl: settings.PUBLIC_URL,
    trustedProxyCount: settings.TRUSTED_PROXY_COUNT,
  });

  const runCleanup = () =>
    removeExpiredData({ pool, fileStore }).catch((error) => logger.error(error, 'Cleanup failed'));
  await runCleanup();
  const cleanupTimer = setInterval(runCleanup, CLEANUP_INTERVAL_MS);

  function close() {
    clearInterval(cleanupTimer);
    return pool.end();
  }
  return { app, close };
}

async function removeExpiredData({ pool, fileStore }) {
  const { codes, accounts, events, backupFiles } = createStores({ pool, fileStore });
  await codes.removeExpiredCodes();
  await accounts.removeExpiredTokens();
  await events.removeExpiredEvents();
  await fileStore.removeAbandonedFiles();
  await backupFiles.removeAllUnusedFiles();
}
