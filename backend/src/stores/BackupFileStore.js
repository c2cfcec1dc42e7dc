import { checkFileSize } from '../DiskFileStore.js';
import { FILE_QUOTA_BYTES, MAX_FILES_PER_ACCOUNT } from '../limits.js';
import { RequestError } from '../RequestError.js';
import { MAX_FILE_BYTES } from '../schemas.js';
import { getAccountDirectoryKey, runAccountTransaction } from './accountScope.js';

const IS_UNUSED_SQL = `retained_until <= now() AND NOT EXISTS (
  SELECT FROM backup_records
  WHERE account_id = backup_files.account_id AND file_sha256 = backup_files.sha256
)`;

const getFileKey = (accountId, sha256) => `${getAccountDirectoryKey(accountId)}/${sha256}`;

/** Each account's media files, by SHA-256. Accounts never share a file. */
export class BackupFileStore {
  #pool;
  #fileStore;

  constructor({ pool, fileStore }) {
    this.#pool = pool;
    this.#fileStore = fileStore;
  }

  /** A `declaredBytes` beyond the limits is refused before any of `chunks` is read. */
  async saveFile({ accountId, sha256, declaredBytes, chunks }) {
    checkFileSize(declaredBytes, MAX_FILE_BYTES);
    await checkQuota(this.#pool, accountId, { sha256, sizeBytes: declaredBytes });

    await this.#fileStore.stageFile(chunks, MAX_FILE_BYTES, async (file) => {
      if (file.sha256 !== sha256) {
        throw new RequestError('hashMismatch', `Expected SHA-256 ${sha256}, got ${file.sha256}`);
      }
      await runAccountTransaction(this.#pool, accountId, async (client) => {
        await checkQuota(client, accountId, file);
        await client.query(
          `INSERT INTO backup_files (account_id, sha256, size_bytes) VALUES ($1, $2, $3)
           ON CONFLICT (account_id, sha256) DO UPDATE SET retained_until = DEFAULT`,
          [accountId, sha256, file.sizeBytes],
        );
        await file.saveAs(getFileKey(accountId, sha256));
      });
    });
  }

  /** Renews the file's retention, as a client that finds it here sends only its record. */
  async openFile(accountId, sha256) {
    const { rowCount } = await this.#pool.query(
      'UPDATE backup_files SET retained_until = DEFAULT WHERE account_id = $1 AND sha256 = $2',
      [accountId, sha256],
    );
    return rowCount === 0 ? null : this.#fileStore.openFile(getFileKey(accountId, sha256));
  }

  removeUnusedFiles(accountId) {
    return runAccountTransaction(this.#pool, accountId, async (client) => {
      const { rows } = await client.query(
        `DELETE FROM backup_files WHERE account_id = $1 AND ${IS_UNUSED_SQL} RETURNING sha256`,
        [accountId],
      );
      for (const { sha256 } of rows)
        await this.#fileStore.removeFiles(getFileKey(accountId, sha256));
    });
  }

  async removeAllUnusedFiles() {
    const { rows } = await this.#pool.query(
      `SELECT DISTINCT account_id FROM backup_files WHERE ${IS_UNUSED_SQL}`,
    );
    for (const row of rows) await this.removeUnusedFiles(row.account_id);
  }
}

async function checkQuota(client, accountId, { sha256, sizeBytes }) {
  const { rows } = await client.query(
    `SELECT count(*) >= $3 OR sum(size_bytes) > $4 AS is_exceeded
     FROM backup_files WHERE account_id = $1 AND sha256 <> $2`,
    [accountId, sha256, MAX_FILES_PER_ACCOUNT, FILE_QUOTA_BYTES - sizeBytes],
  );
  if (rows[0].is_exceeded) {
    throw new RequestError(
      'quotaExceeded',
      `An account holds at most ${MAX_FILES_PER_ACCOUNT} files, of ${FILE_QUOTA_BYTES} bytes in all`,
    );
  }
}
