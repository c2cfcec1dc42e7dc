import path from 'node:path';
import { runner } from 'node-pg-migrate';
import pg from 'pg';

const MIGRATION_DIRECTORY = path.resolve(import.meta.dirname, '../migrations');
const CONNECT_TIMEOUT_MS = 5000;

/** Applies pending migrations, and resolves to a connection pool. */
export async function openDatabase(connectionString, logger) {
  const config = { connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  const migrations = await runner({
    databaseUrl: config,
    dir: MIGRATION_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: (message) => logger.debug(message),
  }).catch((error) => {
    // A connection refused on every address of a host is an AggregateError with no message.
    const reason = error.message || error.code;
    throw new Error(`Migrating the database at DATABASE_URL failed: ${reason}`, { cause: error });
  });
  for (const { name } of migrations) logger.info({ migration: name }, 'Applied a migration');

  const pool = new pg.Pool(config);
  pool.on('error', (error) => logger.warn(error, 'An idle database connection failed'));
  // The pool does not listen on checked-out clients, and an unhandled error event ends the process.
  pool.on('connect', (client) => client.on('error', (error) => logger.debug(error)));
  return pool;
}

/** Resolves to the result of `work(client)`, whose queries commit together or not at all. */
export async function runTransaction(pool, work) {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK');
    throw error;
  } finally {
    client.release();
  }
}
