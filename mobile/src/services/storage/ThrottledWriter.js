const WRITE_INTERVAL_MS = 200;

/** For records that change on every move of a drag: writes at once, then once an interval. */
export class ThrottledWriter {
  #records;
  #clock;
  #onError;
  #queuedWrites = new Map();
  #timer = null;

  constructor({ records, clock, onError }) {
    this.#records = records;
    this.#clock = clock;
    this.#onError = onError;
  }

  /** A null `record` removes the address. */
  write(address, record) {
    this.#queuedWrites.set(`${address.collection}/${address.id}`, { address, record });
    if (this.#timer === null) this.flush();
  }

  flush() {
    this.#clock.clearTimeout(this.#timer);
    this.#timer = null;
    if (this.#queuedWrites.size === 0) return;

    for (const { address, record } of this.#queuedWrites.values()) {
      const writing = record ? this.#records.write(address, record) : this.#records.remove(address);
      writing.catch(this.#onError);
    }
    this.#queuedWrites.clear();
    this.#timer = this.#clock.setTimeout(() => this.flush(), WRITE_INTERVAL_MS);
  }
}
