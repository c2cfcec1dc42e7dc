import { randomBytes, randomInt, scrypt } from 'node:crypto';
import { promisify } from 'node:util';
import { MAX_CODE_ATTEMPTS } from '../limits.js';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '../schemas.js';

const SALT_BYTES = 16;
const HASH_BYTES = 32;

// A slow hash, since a fast one could be tried on every possible code within the code's lifetime.
const hashCode = (code, salt) => promisify(scrypt)(code, salt, HASH_BYTES);

/** The one pending sign-in code of each email address. */
export class SignInCodeStore {
  #pool;

  constructor({ pool }) {
    this.#pool = pool;
  }

  /** Resolves to a new code, which replaces any earlier one. */
  async issueCode(email) {
    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const salt = randomBytes(SALT_BYTES);
    await this.#pool.query(
      `INSERT INTO sign_in_codes (email, salt, code_hash, expires_at)
       VALUES ($1, $2, $3, now() + make_interval(mins => $4))
       ON CONFLICT (email) DO UPDATE
       SET salt = $2, code_hash = $3, expires_at = excluded.expires_at, attempt_count = 0`,
      [email, salt, await hashCode(code, salt), CODE_LIFETIME_MINUTES],
    );
    return code;
  }

  /** Resolves to whether `code` was valid. A valid code is consumed. */
  async redeemCode(email, code) {
    // The attempt is counted first, so that concurrent guesses cannot exceed the limit.
    const { rows } = await this.#pool.query(
      `UPDATE sign_in_codes SET attempt_count = attempt_count + 1
       WHERE email = $1 AND attempt_count < $2 AND expires_at > now()
       RETURNING salt`,
      [email, MAX_CODE_ATTEMPTS],
    );
    if (rows.length === 0) return false;
    const { rowCount } = await this.#pool.query(
      'DELETE FROM sign_in_codes WHERE email = $1 AND code_hash = $2',
      [email, await hashCode(code, rows[0].salt)],
    );
    return rowCount === 1;
  }

  async removeExpiredCodes() {
    await this.#pool.query('DELETE FROM sign_in_codes WHERE expires_at <= now()');
  }
}
