import { COLLECTION_NAMES } from '../storage/UserData.js';
import { createAccountError } from './accountErrors.js';
import { isNewer, listRestorableRecords } from './backupRecords.js';
import { transferFiles } from './transferFiles.js';

/** Merges the backup into the phone's data. It deletes nothing, and a failure changes nothing. */
export class BackupRestorer {
  #files;
  #userData;

  constructor({ device, userData }) {
    this.#files = device.files;
    this.#userData = userData;
  }

  /**
   * Resolves to `{ restoredCount, skippedFileCount }`. A media item is skipped if neither the phone
   * nor the server has its file.
   */
  async restoreBackup(client, onProgress) {
    const [backup] = await Promise.all([
      client.getBackup(),
      this.#userData.loadCollections(COLLECTION_NAMES),
    ]);
    const initialMedia = this.#userData.store.getState().media.byId;
    const items = await this.#listItemsWithoutFile(listRestorableRecords(backup, 'media'));

    const downloadedIds = new Set();
    const skippedIds = new Set();
    try {
      await transferFiles(items, onProgress, async (item, onBytes) => {
        if (await this.#downloadFile(client, item, onBytes)) downloadedIds.add(item.id);
        else skippedIds.add(item.id);
      });
      // An item that the user deleted during the downloads has lost its file.
      const isFileMissing = (id) =>
        skippedIds.has(id) || (id in initialMedia && !this.#userData.getRecord('media', id));
      const mergedIds = await this.#userData.runTransaction(COLLECTION_NAMES, ({ put }) => {
        const media = backup.media.filter(({ id }) => !isFileMissing(id));
        return this.#mergeRecords({ ...backup, media }, put);
      });
      const restoredCount = new Set([...mergedIds, ...downloadedIds]).size;
      return { restoredCount, skippedFileCount: skippedIds.size };
    } catch (error) {
      await Promise.allSettled(items.map(({ localUri }) => this.#files.removeFile(localUri)));
      throw error;
    }
  }

  async #listItemsWithoutFile(items) {
    const hasFile = await Promise.all(items.map((item) => this.#hasLocalFile(item)));
    return items.filter((_item, index) => !hasFile[index]);
  }

  async #hasLocalFile({ id, localUri, cloudKey }) {
    const sizeBytes = await this.#files.getSize(localUri);
    if (sizeBytes === null) return false;
    if (sizeBytes === this.#userData.getRecord('media', id)?.sizeBytes) return true;
    // Any other file was left by a restore that was killed, and may be partial.
    return (await this.#files.computeSha256(localUri)) === cloudKey;
  }

  /** Resolves to false if the server does not have the file. */
  async #downloadFile(client, { cloudKey, localUri }, onBytes) {
    if (cloudKey === null) return false;
    try {
      await client.downloadFile(cloudKey, localUri, onBytes);
    } catch (error) {
      // A failed download reports no status.
      if (!(await client.hasFile(cloudKey))) return false;
      throw createAccountError('downloadFailed', `Downloading ${cloudKey} failed`, error);
    }
    const sha256 = await this.#files.computeSha256(localUri);
    if (sha256 !== cloudKey) {
      throw createAccountError('damagedDownload', `Expected SHA-256 ${cloudKey}, got ${sha256}`);
    }
    return true;
  }

  /** Resolves to the ids written. The phone's tombstones are ignored, which undoes its deletions. */
  #mergeRecords(backup, put) {
    const mergedIds = [];
    for (const collection of COLLECTION_NAMES) {
      for (const record of listRestorableRecords(backup, collection)) {
        const local = this.#userData.getRecord(collection, record.id);
        if (local && !isNewer(record, local)) continue;
        put(collection, record);
        mergedIds.push(record.id);
      }
    }
    return mergedIds;
  }
}
