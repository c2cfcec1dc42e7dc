// Databases for development and tests, on the PostgreSQL server that DATABASE_URL names.
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

const SERVER_URL = process.env.DATABASE_URL || 'postgres://postgres@localhost:5432/';
const CONNECT_TIMEOUT_MS = 5000;
const DUPLICATE_DATABASE = '42P04';

export class DatabaseUnavailableError extends Error {}

/** Runs `sql` on a connection of its own, and resolves to the rows. */
export async function runQuery(connectionString, sql, values) {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_TIMEOUT_MS });
  try {
    await client.connect();
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists, and resolves to its URL. */
export async function ensureDatabase(name) {
  try {
    await runQuery(SERVER_URL, `CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  } catch (error) {
    if (error.code !== DUPLICATE_DATABASE) {
      throw new DatabaseUnavailableError(
        `Cannot create a database on PostgreSQL (${error.message || error.code}). Check DATABASE_URL.`,
      );
    }
  }
  const url = new URL(SERVER_URL);
  url.pathname = name;
  return url.href;
}

/** Resolves to `{ databaseUrl, filesDirectory, remove }`: an empty database and directory. */
export async function createTemporaryStorage() {
  const name = `lugtone_temp_${randomBytes(6).toString('hex')}`;
  const databaseUrl = await ensureDatabase(name);
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'lugtone-files-'));

  async function remove() {
    await rm(filesDirectory, { recursive: true, force: true });
    await runQuery(SERVER_URL, `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`);
  }
  return { databaseUrl, filesDirectory, remove };
}
