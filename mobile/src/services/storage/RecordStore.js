import { AppError } from '../../utils/AppError.js';

const KEY_PREFIX = 'lugtone';
const FORMAT_VERSION = 1;
// On a phone, multiGet takes quadratic time in the number of keys that are requested at once.
const READ_BATCH_SIZE = 500;

const USER_MESSAGES = {
  storageRead: 'Lugtone could not read its data on this phone. Nothing was changed.',
  storageWrite: 'Could not save on this phone. Free up some storage and try again.',
  unreadableRecord:
    'Some of your data is damaged or from a newer Lugtone, and cannot be shown. It has been kept.',
};

/**
 * JSON records in AsyncStorage: one key for each, addressed by `{ collection, id }`.
 * A failed read or write rejects. A record that cannot be parsed is reported, skipped and kept.
 */
export class RecordStore {
  #storage;
  #onUnreadable;
  #unreadableTexts = new Map();

  constructor({ storage, onUnreadable }) {
    this.#storage = storage;
    this.#onUnreadable = onUnreadable;
  }

  /** Resolves to the record, or to null if there is none. */
  async read(address) {
    const [record = null] = await this.#readKeys([toKey(address)]);
    return record;
  }

  async readAll(collection) {
    return (await this.readCollections([collection]))[collection];
  }

  /** Resolves to each collection's records, by its name. The keys are listed only once. */
  async readCollections(collections) {
    const keys = await wrapFailure('storageRead', () => this.#storage.getAllKeys());
    const recordsByCollection = {};
    for (const collection of collections) {
      const prefix = toKey({ collection, id: '' });
      const collectionKeys = keys.filter((key) => key.startsWith(prefix));
      recordsByCollection[collection] = await this.#readKeys(collectionKeys);
    }
    return recordsByCollection;
  }

  write(address, record) {
    return this.writeMany([{ address, record }]);
  }

  /** Writes `{ address, record }` entries in one storage call. */
  async writeMany(entries) {
    if (entries.length === 0) return;
    const pairs = entries.map(({ address, record }) => [
      toKey(address),
      JSON.stringify({ formatVersion: FORMAT_VERSION, record }),
    ]);
    const backupPairs = pairs
      .filter(([key]) => this.#unreadableTexts.has(key))
      .map(([key]) => [`unreadable/${key}`, this.#unreadableTexts.get(key)]);
    await wrapFailure('storageWrite', () => this.#storage.multiSet([...backupPairs, ...pairs]));
    for (const [key] of pairs) this.#unreadableTexts.delete(key);
  }

  async remove(address) {
    const key = toKey(address);
    if (this.#unreadableTexts.has(key)) return;
    await wrapFailure('storageWrite', () => this.#storage.removeItem(key));
  }

  async #readKeys(keys) {
    const pairs = [];
    for (let index = 0; index < keys.length; index += READ_BATCH_SIZE) {
      const batch = keys.slice(index, index + READ_BATCH_SIZE);
      pairs.push(...(await wrapFailure('storageRead', () => this.#storage.multiGet(batch))));
    }
    return pairs
      .filter(([, text]) => text !== null)
      .map(([key, text]) => this.#parseRecord(key, text))
      .filter((record) => record !== null);
  }

  #parseRecord(key, text) {
    try {
      const { formatVersion, record } = JSON.parse(text);
      if (formatVersion !== FORMAT_VERSION || typeof record !== 'object' || record === null) {
        throw new Error(
          `Expected an object of format ${FORMAT_VERSION}, got format ${formatVersion}`,
        );
      }
      return record;
    } catch (error) {
      this.#unreadableTexts.set(key, text);
      this.#onUnreadable(createStorageError('unreadableRecord', `Cannot parse ${key}`, error));
      return null;
    }
  }
}

function toKey({ collection, id }) {
  return `${KEY_PREFIX}/${collection}/${id}`;
}

async function wrapFailure(code, operation) {
  try {
    return await operation();
  } catch (error) {
    throw createStorageError(code, `Storage call failed: ${error?.message}`, error);
  }
}

function createStorageError(code, message, cause) {
  return new AppError(message, { code, userMessage: USER_MESSAGES[code], cause });
}
