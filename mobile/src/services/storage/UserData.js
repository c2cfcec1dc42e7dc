import { createStore } from 'zustand/vanilla';
import { createTaskQueue } from '../../utils/async.js';

export const COLLECTION_NAMES = ['setlists', 'songs', 'sessions', 'media'];

const UNLOADED = { status: 'loading', byId: {}, tombstonesById: {} };
const FAILED = { ...UNLOADED, status: 'failed' };

/**
 * The records that the user creates, and that a backup holds. Each has an `id` and an ISO
 * `updatedAt`. A deleted record leaves a tombstone, `{ id, updatedAt, deleted: true }`.
 */
export class UserData {
  /** For each collection: `{ status, byId, tombstonesById }`. `status` is `loading`, `ready` or `failed`. */
  store = createStore(() => Object.fromEntries(COLLECTION_NAMES.map((name) => [name, UNLOADED])));

  #records;
  #clock;
  #enqueue = createTaskQueue();

  constructor({ records, clock }) {
    this.#records = records;
    this.#clock = clock;
  }

  getRecord(collection, id) {
    return this.store.getState()[collection].byId[id];
  }

  listRecords(collection) {
    return Object.values(this.store.getState()[collection].byId);
  }

  /** Reads the collections that are not in memory yet. Rejects if storage fails. */
  loadCollections(collections) {
    return this.#enqueue(() => this.#loadMissing(collections));
  }

  /**
   * Runs `build({ save, put, remove })` synchronously on current data, stores what it changed in
   * one write, and only then publishes it. Resolves to what `build` returns.
   *
   * `save(collection, record)` advances `updatedAt`; `put` stores the record as it is.
   */
  runTransaction(collections, build) {
    return this.#enqueue(async () => {
      await this.#loadMissing(collections);
      const entries = [];
      const put = (collection, record) => {
        entries.push({ address: { collection, id: record.id }, record });
      };
      const save = (collection, record) =>
        put(collection, { ...record, updatedAt: this.#getNextTimestamp(collection, record.id) });
      const remove = (collection, id) => save(collection, { id, deleted: true });

      const result = build({ save, put, remove });
      await this.#records.writeMany(entries);
      this.#publish(entries);
      return result;
    });
  }

  async #loadMissing(collections) {
    const missing = collections.filter((name) => this.store.getState()[name].status !== 'ready');
    if (missing.length === 0) return;
    try {
      const recordsByCollection = await this.#records.readCollections(missing);
      for (const name of missing) {
        this.store.setState({ [name]: mergeRecords(UNLOADED, recordsByCollection[name]) });
      }
    } catch (error) {
      for (const name of missing) this.store.setState({ [name]: FAILED });
      throw error;
    }
  }

  #publish(entries) {
    const state = { ...this.store.getState() };
    for (const name of COLLECTION_NAMES) {
      const records = entries
        .filter(({ address }) => address.collection === name)
        .map(({ record }) => record);
      if (records.length > 0) state[name] = mergeRecords(state[name], records);
    }
    this.store.setState(state);
  }

  /** Later than the record's last change, even if the phone's clock was set back. */
  #getNextTimestamp(collection, id) {
    const { byId, tombstonesById } = this.store.getState()[collection];
    const previous = byId[id] ?? tombstonesById[id];
    const earliestMs = previous ? Date.parse(previous.updatedAt) + 1 : 0;
    return new Date(Math.max(this.#clock.now(), earliestMs)).toISOString();
  }
}

function mergeRecords(collection, records) {
  const byId = { ...collection.byId };
  const tombstonesById = { ...collection.tombstonesById };
  for (const record of records) {
    const [target, other] = record.deleted ? [tombstonesById, byId] : [byId, tombstonesById];
    target[record.id] = record;
    delete other[record.id];
  }
  return { status: 'ready', byId, tombstonesById };
}
