import { COLLECTION_NAMES } from '../storage/UserData.js';
import { isNewer, toRemoteMedia } from './backupRecords.js';
import { sumSizes, transferFiles } from './transferFiles.js';

// The records of uploaded files are sent this often, so that an interrupted backup keeps them.
const CHECKPOINT_BYTES = 32 * 1024 * 1024;

/** Sends the phone's data to the backup. A media record is sent only after its file. */
export class BackupUploader {
  #files;
  #userData;
  /** Hashes that the server has had. It is asked about these before their files are sent. */
  #knownHashes = new Set();

  constructor({ device, userData }) {
    this.#files = device.files;
    this.#userData = userData;
  }

  /** Resolves to `{ skippedFileCount }`: the media items left out because their files are missing. */
  async uploadBackup(client, onProgress) {
    const userData = this.#userData;
    await userData.loadCollections(COLLECTION_NAMES);
    const { setlists, songs, sessions, media } = userData.store.getState();

    // Deletions go before any upload, because they free quota.
    const remote = await client.putBackup({
      setlists: listWithTombstones(setlists),
      songs: listWithTombstones(songs),
      sessions: listWithTombstones(sessions),
      media: Object.values(media.tombstonesById),
    });
    for (const { cloudKey } of remote.media) this.#knownHashes.add(cloudKey);

    const { backedUpRecords, newItems } = partitionMedia(Object.values(media.byId), remote);
    await putMedia(client, backedUpRecords);
    const uploadedRecords = await this.#uploadItems(client, newItems, onProgress);
    await this.#saveCloudKeys([...backedUpRecords, ...uploadedRecords]);

    const uploadedIds = new Set(uploadedRecords.map(({ id }) => id));
    const isSkipped = ({ id }) => !uploadedIds.has(id) && userData.getRecord('media', id);
    return { skippedFileCount: newItems.filter(isSkipped).length };
  }

  async #uploadItems(client, items, onProgress) {
    const uploadsByHash = new Map();
    const records = [];
    const unsentRecords = [];
    await transferFiles(items, onProgress, async (item, onBytes) => {
      let sha256;
      try {
        sha256 = await this.#files.computeSha256(item.localUri);
        if (!uploadsByHash.has(sha256)) {
          uploadsByHash.set(sha256, this.#uploadFile(client, sha256, item.localUri, onBytes));
        }
        await uploadsByHash.get(sha256);
      } catch (error) {
        // The phone has lost the file, or the user has deleted the item during the backup.
        if ((await this.#files.getSize(item.localUri)) === null) return;
        throw error;
      }

      const record = toRemoteMedia(item, sha256);
      records.push(record);
      unsentRecords.push(record);
      if (sumSizes(unsentRecords) >= CHECKPOINT_BYTES) {
        await putMedia(client, unsentRecords.splice(0));
      }
    }).catch(async (error) => {
      // No retry would get further, so the files that fitted need their records now.
      if (error.code === 'quotaExceeded') await putMedia(client, unsentRecords);
      throw error;
    });
    await putMedia(client, unsentRecords);
    return records;
  }

  async #uploadFile(client, sha256, name, onBytes) {
    const isOnServer = this.#knownHashes.has(sha256) && (await client.hasFile(sha256));
    if (!isOnServer) await client.uploadFile(sha256, name, onBytes);
    this.#knownHashes.add(sha256);
  }

  /** An item can be edited or deleted during the backup, so each is read again. */
  #saveCloudKeys(records) {
    return this.#userData.runTransaction(['media'], ({ put }) => {
      for (const { id, cloudKey } of records) {
        const item = this.#userData.getRecord('media', id);
        if (item && item.cloudKey !== cloudKey) put('media', { ...item, cloudKey });
      }
    });
  }
}

function listWithTombstones({ byId, tombstonesById }) {
  return [...Object.values(byId), ...Object.values(tombstonesById)];
}

/** Splits `items` by whether the server has their files, and omits those that it would not take. */
function partitionMedia(items, { media, missingFileHashes }) {
  const missingHashes = new Set(missingFileHashes);
  const completeRecords = media.filter(({ cloudKey }) => !missingHashes.has(cloudKey));
  const remoteById = new Map(completeRecords.map((record) => [record.id, record]));
  const backedUpRecords = [];
  const newItems = [];
  for (const item of items) {
    const remote = remoteById.get(item.id);
    if (remote && isNewer(remote, item)) continue;
    if (remote?.cloudKey) backedUpRecords.push(toRemoteMedia(item, remote.cloudKey));
    else newItems.push(item);
  }
  return { backedUpRecords, newItems };
}

async function putMedia(client, media) {
  if (media.length > 0) await client.putBackup({ media });
}
