import { createHash, randomBytes } from 'node:crypto';
import { TOKEN_LIFETIME_DAYS } from '../limits.js';
import { getAccountDirectoryKey, runAccountTransaction } from './accountScope.js';

const TOKEN_BYTES = 32;

const hashToken = (token) => createHash('sha256').update(token).digest();

/** Accounts and their access tokens. */
export class AccountStore {
  #pool;
  #fileStore;

  constructor({ pool, fileStore }) {
    this.#pool = pool;
    this.#fileStore = fileStore;
  }

  /** Creates the account of `email` if it has none, and resolves to `{ token, account }`. */
  async issueToken(email) {
    const token = randomBytes(TOKEN_BYTES).toString('base64url');
    const { rows } = await this.#pool.query(
      `WITH account AS (
         INSERT INTO accounts (email) VALUES ($1)
         ON CONFLICT (email) DO UPDATE SET email = $1
         RETURNING id
       )
       INSERT INTO access_tokens (token_hash, account_id, expires_at)
       SELECT $2, id, now() + make_interval(days => $3) FROM account
       RETURNING account_id`,
      [email, hashToken(token), TOKEN_LIFETIME_DAYS],
    );
    return { token, account: { id: rows[0].account_id, email } };
  }

  /** Resolves to null if `token` is unknown or expired. */
  async findAccountId(token) {
    const { rows } = await this.#pool.query(
      'SELECT account_id FROM access_tokens WHERE token_hash = $1 AND expires_at > now()',
      [hashToken(token)],
    );
    return rows[0]?.account_id ?? null;
  }

  async revokeToken(token) {
    await this.#pool.query('DELETE FROM access_tokens WHERE token_hash = $1', [hashToken(token)]);
  }

  /** If the files cannot be removed, the account stays, so that the deletion can be retried. */
  deleteAccount(accountId) {
    return runAccountTransaction(this.#pool, accountId, async (client) => {
      await client.query(
        `WITH account AS (DELETE FROM accounts WHERE id = $1 RETURNING email)
         DELETE FROM sign_in_codes WHERE email IN (SELECT email FROM account)`,
        [accountId],
      );
      await this.#fileStore.removeFiles(getAccountDirectoryKey(accountId));
    });
  }

  async removeExpiredTokens() {
    await this.#pool.query('DELETE FROM access_tokens WHERE expires_at <= now()');
  }
}
