import { sleep } from '../../utils/async.js';
import { ignoreLinkError } from '../link/linkErrors.js';

const RETRY_DELAY_MS = 2000;

/** A module resource that is cached on the phone, and read again only when its version changes. */
export class CachedResource {
  #dependencies;
  #address;
  #read;
  #onData;
  #version = null;
  #expectedVersion = null;
  #isReading = false;

  /** `read()` resolves to `{ version, data }`. */
  constructor(dependencies, { id, read, onData }) {
    this.#dependencies = dependencies;
    this.#address = { collection: 'cache', id };
    this.#read = read;
    this.#onData = onData;
  }

  async load() {
    const cached = await this.#dependencies.records.read(this.#address);
    if (cached) this.#publish(cached);
  }

  async clear() {
    this.#publish({ version: null, data: [] });
    await this.#dependencies.records.remove(this.#address);
  }

  /** Reads until the cache holds `version` or the link drops. */
  async syncToVersion(version) {
    const { link, records, notices, clock } = this.#dependencies;
    this.#expectedVersion = version;
    if (this.#isReading) return;
    this.#isReading = true;
    while (link.isReady && this.#version !== this.#expectedVersion) {
      const requestedVersion = this.#expectedVersion;
      const resource = await this.#read().catch(ignoreLinkError);
      if (resource) {
        this.#publish(resource);
        records.write(this.#address, resource).catch(notices.showError);
      }
      const isUnexpected = ![requestedVersion, this.#expectedVersion].includes(this.#version);
      if (isUnexpected && link.isReady) await sleep(clock, RETRY_DELAY_MS);
    }
    this.#isReading = false;
  }

  #publish({ version, data }) {
    this.#version = version;
    this.#onData(data);
  }
}
