import semver from 'semver';
import { runTransaction } from '../database.js';
import { RequestError } from '../RequestError.js';
import { MAX_IMAGE_BYTES } from '../schemas.js';

const getImageKey = (sha256) => `firmware/${sha256}`;

export class FirmwareStore {
  #pool;
  #fileStore;

  constructor({ pool, fileStore }) {
    this.#pool = pool;
    this.#fileStore = fileStore;
  }

  /** Resolves to the release of `model` with the highest semantic version, or to null. */
  async findLatestRelease(model) {
    const { rows } = await this.#pool.query(
      `SELECT version, notes, size_bytes AS "sizeBytes", sha256
       FROM firmware_releases WHERE model = $1`,
      [model],
    );
    return rows.sort((first, second) => semver.rcompare(first.version, second.version))[0] ?? null;
  }

  openImage(sha256) {
    return this.#fileStore.openFile(getImageKey(sha256));
  }

  /** Resolves to the image's `{ sha256, sizeBytes }`. A published version never changes. */
  publishRelease({ model, version, notes, chunks }) {
    return this.#fileStore.stageFile(chunks, MAX_IMAGE_BYTES, async (image) => {
      const { sha256, sizeBytes } = image;
      if (sizeBytes === 0) throw new RequestError('invalidRequest', 'The image file is empty');
      await runTransaction(this.#pool, async (client) => {
        const { rowCount } = await client.query(
          `INSERT INTO firmware_releases (model, version, notes, size_bytes, sha256)
           VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING`,
          [model, version, notes, sizeBytes, sha256],
        );
        if (rowCount === 0) {
          throw new RequestError('alreadyPublished', `${model} ${version} is already published`);
        }
        await image.saveAs(getImageKey(sha256));
      });
      return { sha256, sizeBytes };
    });
  }
}
