import { createStore } from 'zustand/vanilla';
import { toAppError } from './accountErrors.js';
import { BackupRestorer } from './BackupRestorer.js';
import { BackupUploader } from './BackupUploader.js';

/** Runs one backup or restore at a time. It goes on if the user leaves Settings. */
export class BackupService {
  store = createStore(() => ({
    /** `backup`, `restore` or null. */
    operation: null,
    /** `{ finishedCount, fileCount, fraction }` once the operation moves files. */
    progress: null,
    /** How the last one ended: `{ operation, result }` or `{ operation, error }`. */
    outcome: null,
  }));

  #device;
  #account;
  #preferences;
  #uploader;
  #restorer;

  constructor({ device, userData, preferences, account }) {
    this.#device = device;
    this.#account = account;
    this.#preferences = preferences;
    this.#uploader = new BackupUploader({ device, userData });
    this.#restorer = new BackupRestorer({ device, userData });
    account.store.subscribe(() => this.store.setState({ outcome: null }));
  }

  /** Resolves to the outcome, or to null if another operation is running. */
  runBackup() {
    return this.#runOperation('backup', async (client, onProgress) => {
      const accountId = this.#account.store.getState().account.id;
      const result = await this.#uploader.uploadBackup(client, onProgress);
      const finishedAt = new Date(this.#device.clock.now()).toISOString();
      await this.#preferences.setPreference('lastBackup', { accountId, finishedAt });
      return result;
    });
  }

  /** Resolves as `runBackup` does. */
  runRestore() {
    return this.#runOperation('restore', (client, onProgress) =>
      this.#restorer.restoreBackup(client, onProgress),
    );
  }

  async #runOperation(operation, task) {
    if (this.store.getState().operation) return null;
    this.store.setState({ operation, progress: null, outcome: null });
    // A locked phone suspends the app, and with it the transfer.
    const releaseScreen = this.#device.keepScreenAwake();
    const onProgress = (progress) => this.store.setState({ progress });

    const outcome = await this.#account
      .runAuthorized((client) => task(client, onProgress))
      .then(
        (result) => ({ operation, result }),
        (error) => ({ operation, error: toAppError(error) }),
      );
    releaseScreen();
    this.store.setState({ operation: null, progress: null, outcome });
    return outcome;
  }
}
