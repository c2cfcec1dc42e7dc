import { Router } from 'express';
import * as v from 'valibot';
import { RATE_LIMITS, RECORD_QUOTA_BYTES } from '../limits.js';
import { limitRate } from '../middleware/limitRate.js';
import { parseJsonBody } from '../middleware/parseJsonBody.js';
import { requireAccount } from '../middleware/requireAccount.js';
import { parseInput } from '../parseInput.js';
import { BackupSchema } from '../schemas.js';
import { FileParamsSchema, sendFile } from './fileResponses.js';

const UploadSchema = v.pipe(
  v.partial(BackupSchema),
  v.minEntries(1, 'Expected an object with setlists, songs, sessions or media'),
);

export function createBackupRouter({ accounts, backupRecords, backupFiles }) {
  const router = Router();
  const limitBackups = limitRate(RATE_LIMITS.backupsPerAccount, {
    keyGenerator: (_request, response) => response.locals.accountId,
  });

  router.use(requireAccount(accounts));

  router.get('/', limitBackups, async (_request, response) => {
    response.json(await backupRecords.readBackup(response.locals.accountId));
  });

  router.put('/', limitBackups, parseJsonBody(RECORD_QUOTA_BYTES), async (request, response) => {
    const { accountId } = response.locals;
    await backupRecords.mergeBackup(accountId, parseInput(UploadSchema, request.body));
    await backupFiles.removeUnusedFiles(accountId);
    if (request.get('Prefer') === 'return=minimal') {
      response.json(await backupRecords.readMediaState(accountId));
    } else {
      response.json(await backupRecords.readBackup(accountId));
    }
  });

  router.get('/files/:sha256', async (request, response) => {
    const { sha256 } = parseInput(FileParamsSchema, request.params);
    const file = await backupFiles.openFile(response.locals.accountId, sha256);
    await sendFile(request, response, file);
  });

  router.put('/files/:sha256', async (request, response) => {
    await backupFiles.saveFile({
      accountId: response.locals.accountId,
      sha256: parseInput(FileParamsSchema, request.params).sha256,
      declaredBytes: Number(request.get('Content-Length') ?? 0),
      // The default iterator would close the socket before a refusal could be sent.
      chunks: request.iterator({ destroyOnReturn: false }),
    });
    response.status(204).end();
  });

  return router;
}
