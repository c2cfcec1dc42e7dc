import { isSameVersion } from '../../utils/versions.js';
import { createFirmwareError } from './firmwareErrors.js';
import { subscribeToConnects } from './subscribeToConnects.js';

const RECONNECT_TIMEOUT_MS = 35_000;
const MAX_ATTEMPTS_WITHOUT_PROGRESS = 8;

/** Sends an image across any number of drops, until the module reports the image's version. */
export class FirmwareTransfer {
  #link;
  #connection;
  #clock;

  constructor({ link, connection, device }) {
    this.#link = link;
    this.#connection = connection;
    this.#clock = device.clock;
  }

  /** Whether the module ran `release`, outside its boot loader, at the last handshake. */
  isInstalled(release) {
    const { isBootLoader, firmwareVersion } = this.#link.store.getState().identity;
    return !isBootLoader && isSameVersion(firmwareVersion, release.version);
  }

  /** `onProgress(phase, fraction)` gets the phases `sending`, `reconnecting` and `restarting`. */
  async transferImage({ moduleId, release, image, onProgress }) {
    let sentFraction = 0;
    let attemptsWithoutProgress = 0;

    function handleProgress(fraction) {
      if (fraction > sentFraction) attemptsWithoutProgress = 0;
      sentFraction = Math.max(sentFraction, fraction);
      onProgress('sending', fraction);
    }

    while (!this.isInstalled(release)) {
      if (attemptsWithoutProgress === MAX_ATTEMPTS_WITHOUT_PROGRESS) {
        throw createFirmwareError('noProgress', `No progress past fraction ${sentFraction}`);
      }
      attemptsWithoutProgress += 1;
      const upload = { image, sha256: release.sha256, onProgress: handleProgress };
      const isCommitted = await this.#sendUntilDrop(moduleId, upload);
      onProgress(sentFraction === 1 ? 'restarting' : 'reconnecting', sentFraction);
      await this.#waitForReconnect(moduleId);

      const { isBootLoader, firmwareVersion } = this.#link.store.getState().identity;
      // The restart can cut off the commit's result.
      const hasRestarted = isCommitted || (sentFraction === 1 && !isBootLoader);
      if (hasRestarted && !this.isInstalled(release)) {
        const message = `Expected version ${release.version}, got ${firmwareVersion}`;
        throw createFirmwareError('versionMismatch', message);
      }
    }
  }

  /** Resolves to true once the image is committed, or to false if the link drops first. */
  async #sendUntilDrop(moduleId, upload) {
    const { status, module } = this.#connection.store.getState();
    if (status !== 'connected' || module.id !== moduleId) return false;
    try {
      await this.#link.sendFirmware(upload);
      return true;
    } catch (error) {
      if (error.code === 'disconnected') return false;
      throw error;
    }
  }

  #waitForReconnect(moduleId) {
    return new Promise((resolve, reject) => {
      const timer = this.#clock.setTimeout(() => {
        unsubscribe();
        reject(createFirmwareError('reconnectTimeout', `Module ${moduleId} did not reconnect`));
      }, RECONNECT_TIMEOUT_MS);
      const unsubscribe = subscribeToConnects(this.#connection, ({ id }) => {
        if (id !== moduleId) return;
        unsubscribe();
        this.#clock.clearTimeout(timer);
        resolve();
      });
    });
  }
}
