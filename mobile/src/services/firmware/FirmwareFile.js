import { runTransfer } from '../http/runTransfer.js';
import { createFirmwareError } from './firmwareErrors.js';

const FILE_NAME = 'firmware/update.bin';
const RELEASE_RECORD = { collection: 'firmware', id: 'release' };
const DOWNLOAD_IDLE_TIMEOUT_MS = 20_000;

/** The downloaded image and its release, kept so that an update can resume with no internet. */
export class FirmwareFile {
  #files;
  #clock;
  #records;

  constructor({ device, records }) {
    this.#files = device.files;
    this.#clock = device.clock;
    this.#records = records;
  }

  /** Resolves to the release of the kept file, or to null. */
  readRelease() {
    return this.#records.read(RELEASE_RECORD);
  }

  /**
   * Resolves to the verified image of `release`, which is downloaded unless the kept file matches
   * it. `onProgress` gets the downloaded fraction, 0 to 1.
   */
  async loadImage(release, onProgress) {
    if (!(await this.#matchesRelease(release))) {
      await this.removeFile();
      await this.#downloadImage(release, onProgress);
      if (!(await this.#matchesRelease(release))) {
        await this.removeFile();
        const message = `${release.fileUrl} does not match its sizeBytes and sha256`;
        throw createFirmwareError('hashMismatch', message);
      }
    }
    await this.#records.write(RELEASE_RECORD, release);
    return this.#files.readBytes(FILE_NAME, 0, release.sizeBytes);
  }

  async removeFile() {
    await this.#records.remove(RELEASE_RECORD);
    await this.#files.removeFile(FILE_NAME);
  }

  async #matchesRelease({ sizeBytes, sha256 }) {
    if ((await this.#files.getSize(FILE_NAME)) !== sizeBytes) return false;
    return (await this.#files.computeSha256(FILE_NAME)) === sha256;
  }

  async #downloadImage({ fileUrl, sizeBytes }, onProgress) {
    const transfer = {
      clock: this.#clock,
      idleTimeoutMs: DOWNLOAD_IDLE_TIMEOUT_MS,
      maxBytes: sizeBytes,
      onProgress: (byteCount) => onProgress(byteCount / sizeBytes),
    };
    try {
      await runTransfer(transfer, (options) =>
        this.#files.downloadFile(fileUrl, FILE_NAME, options),
      );
    } catch (error) {
      throw createFirmwareError('downloadFailed', `Download of ${fileUrl} failed`, error);
    }
  }
}
