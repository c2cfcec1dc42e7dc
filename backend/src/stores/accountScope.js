import { runTransaction } from '../database.js';
import { RequestError } from '../RequestError.js';

export const getAccountDirectoryKey = (accountId) => `accounts/${accountId}`;

/** A transaction that locks the account, so that its writes and quota checks run one at a time. */
export function runAccountTransaction(pool, accountId, work) {
  return runTransaction(pool, async (client) => {
    const { rowCount } = await client.query('SELECT FROM accounts WHERE id = $1 FOR UPDATE', [
      accountId,
    ]);
    if (rowCount === 0) throw new RequestError('invalidToken', 'The account has been deleted');
    return work(client);
  });
}
