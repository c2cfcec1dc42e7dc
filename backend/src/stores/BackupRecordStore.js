import { RECORD_QUOTA_BYTES } from '../limits.js';
import { RequestError } from '../RequestError.js';
import { BackupSchema } from '../schemas.js';
import { runAccountTransaction } from './accountScope.js';

const COLLECTION_NAMES = Object.keys(BackupSchema.entries);

/** Each account's setlists, songs, sessions and media records, tombstones included. */
export class BackupRecordStore {
  #pool;

  constructor({ pool }) {
    this.#pool = pool;
  }

  async readBackup(accountId) {
    const { rows } = await this.#pool.query(
      'SELECT collection, record FROM backup_records WHERE account_id = $1 ORDER BY collection, id',
      [accountId],
    );
    const backup = Object.fromEntries(COLLECTION_NAMES.map((name) => [name, []]));
    for (const { collection, record } of rows) backup[collection].push(record);
    return backup;
  }

  /** Resolves to the media records, and to those of their hashes that have no stored file. */
  async readMediaState(accountId) {
    const { rows } = await this.#pool.query(
      `SELECT record, file_sha256 IS NOT NULL AND files.sha256 IS NULL AS is_file_missing
       FROM backup_records records
       LEFT JOIN backup_files files
         ON files.account_id = records.account_id AND files.sha256 = file_sha256
       WHERE records.account_id = $1 AND collection = 'media'`,
      [accountId],
    );
    return {
      media: rows.map(({ record }) => record),
      missingFileHashes: rows
        .filter((row) => row.is_file_missing)
        .map((row) => row.record.cloudKey),
    };
  }

  /** Stores each record of `backup` unless the stored one is newer, all in one transaction. */
  mergeBackup(accountId, backup) {
    const entries = Object.entries(backup).flatMap(([collection, records]) =>
      records.map((record) => ({ collection, record })),
    );
    return runAccountTransaction(this.#pool, accountId, async (client) => {
      await endRetentionOfReferencedFiles(client, accountId);
      await upsertRecords(client, accountId, entries);
      await checkQuota(client, accountId);
    });
  }
}

/** These files no longer wait for a record, so they are freed as soon as their last one is deleted. */
function endRetentionOfReferencedFiles(client, accountId) {
  return client.query(
    `UPDATE backup_files SET retained_until = now()
     WHERE account_id = $1 AND retained_until > now()
       AND sha256 IN (SELECT file_sha256 FROM backup_records WHERE account_id = $1)`,
    [accountId],
  );
}

function upsertRecords(client, accountId, entries) {
  return client.query(
    `INSERT INTO backup_records (account_id, collection, id, updated_at, file_sha256, record)
     SELECT DISTINCT ON (collection, id) $1::uuid, collection, id, updated_at, file_sha256, record
     FROM unnest($2::text[], $3::uuid[], $4::timestamptz[], $5::text[], $6::json[])
       WITH ORDINALITY AS upload (collection, id, updated_at, file_sha256, record, position)
     ORDER BY collection, id, updated_at DESC, position DESC
     ON CONFLICT (account_id, collection, id) DO UPDATE
     SET updated_at = excluded.updated_at, file_sha256 = excluded.file_sha256, record = excluded.record
     WHERE excluded.updated_at >= backup_records.updated_at
       AND excluded.record::text <> backup_records.record::text`,
    [
      accountId,
      entries.map(({ collection }) => collection),
      entries.map(({ record }) => record.id),
      entries.map(({ record }) => new Date(record.updatedAt).toISOString()),
      entries.map(({ record }) => record.cloudKey ?? null),
      entries.map(({ record }) => JSON.stringify(record)),
    ],
  );
}

async function checkQuota(client, accountId) {
  const { rows } = await client.query(
    `SELECT sum(octet_length(record::text)) > $2 AS is_exceeded
     FROM backup_records WHERE account_id = $1`,
    [accountId, RECORD_QUOTA_BYTES],
  );
  if (rows[0].is_exceeded) {
    throw new RequestError(
      'quotaExceeded',
      `An account holds at most ${RECORD_QUOTA_BYTES} bytes of records`,
    );
  }
}
