import { createHash, randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { RequestError } from './RequestError.js';

const ABANDONED_AFTER_MS = 3_600_000;

/** Files under one directory. A `key` is a relative path, built only from validated ids and hashes. */
export class DiskFileStore {
  #rootDirectory;
  #stagingDirectory;

  static async open(rootDirectory) {
    const fileStore = new DiskFileStore(rootDirectory);
    await mkdir(fileStore.#stagingDirectory, { recursive: true });
    return fileStore;
  }

  constructor(rootDirectory) {
    this.#rootDirectory = rootDirectory;
    this.#stagingDirectory = path.join(rootDirectory, 'staging');
  }

  /**
   * Streams `chunks` into a temporary file, and resolves to the result of
   * `handleFile({ sha256, sizeBytes, saveAs })`. The file is discarded unless `saveAs(key)` is called.
   */
  async stageFile(chunks, maxBytes, handleFile) {
    const stagingPath = path.join(this.#stagingDirectory, randomUUID());
    const hash = createHash('sha256');
    let sizeBytes = 0;

    async function* measureChunks() {
      for await (const chunk of chunks) {
        sizeBytes += chunk.length;
        checkFileSize(sizeBytes, maxBytes);
        hash.update(chunk);
        yield chunk;
      }
    }
    const saveAs = async (key) => {
      await mkdir(path.dirname(this.#getPath(key)), { recursive: true });
      await rename(stagingPath, this.#getPath(key));
    };

    try {
      await writeFile(stagingPath, measureChunks(), { flush: true });
      return await handleFile({ sha256: hash.digest('hex'), sizeBytes, saveAs });
    } finally {
      await rm(stagingPath, { force: true });
    }
  }

  /** Resolves to `{ sizeBytes, stream }`, or to null if there is no such file. */
  async openFile(key) {
    const handle = await open(this.#getPath(key)).catch(ignoreMissingFile);
    if (!handle) return null;
    const { size } = await handle.stat();
    return { sizeBytes: size, stream: handle.createReadStream() };
  }

  /** Removes the file at `key`, or every file under it. */
  removeFiles(key) {
    return rm(this.#getPath(key), { recursive: true, force: true });
  }

  /** Removes the temporary files that a killed process left behind. */
  async removeAbandonedFiles() {
    for (const name of await readdir(this.#stagingDirectory)) {
      const stagingPath = path.join(this.#stagingDirectory, name);
      const stats = await stat(stagingPath).catch(ignoreMissingFile);
      if (stats && Date.now() - stats.mtimeMs > ABANDONED_AFTER_MS) {
        await rm(stagingPath, { force: true });
      }
    }
  }

  #getPath(key) {
    return path.join(this.#rootDirectory, key);
  }
}

export function checkFileSize(sizeBytes, maxBytes) {
  if (sizeBytes > maxBytes)
    throw new RequestError('tooLarge', `The file exceeds ${maxBytes} bytes`);
}

function ignoreMissingFile(error) {
  if (error.code !== 'ENOENT') throw error;
}
