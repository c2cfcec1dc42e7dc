import { createStore } from 'zustand/vanilla';
import { isNewerVersion } from '../../utils/versions.js';
import { fetchLatestRelease } from './fetchLatestRelease.js';
import { subscribeToConnects } from './subscribeToConnects.js';

/** Asks the server for the latest release on every connect. */
export class FirmwareChecker {
  store = createStore(() => ({
    /** `unchecked`, `checking`, `checked` or `failed`. */
    status: 'unchecked',
    /** The last check's `{ version, notes, fileUrl, sizeBytes, sha256 }`, or null. */
    latestRelease: null,
    /** `latestRelease` if it is newer than the module's firmware, otherwise null. */
    update: null,
  }));

  #device;
  #connection;
  #activeCheck = null;

  constructor({ device, connection }) {
    this.#device = device;
    this.#connection = connection;
    connection.store.subscribe(({ module }, previous) => {
      if (module !== previous.module) this.#publishResult(this.store.getState());
    });
    subscribeToConnects(connection, () => this.checkForUpdate());
  }

  /** Runs a check, or joins the one in progress. A failure only sets `status`. */
  checkForUpdate() {
    this.#activeCheck ??= this.#runCheck();
    return this.#activeCheck;
  }

  async #runCheck() {
    this.store.setState({ status: 'checking' });
    const result = await fetchLatestRelease(this.#device).then(
      (latestRelease) => ({ status: 'checked', latestRelease }),
      () => ({ status: 'failed', latestRelease: null }),
    );
    this.#activeCheck = null;
    this.#publishResult(result);
  }

  #publishResult({ status, latestRelease }) {
    const { module } = this.#connection.store.getState();
    const isNewer = isNewerVersion(latestRelease?.version, module?.firmwareVersion);
    this.store.setState({ status, latestRelease, update: isNewer ? latestRelease : null });
  }
}
