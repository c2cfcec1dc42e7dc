import { getPayloadCapacity } from '../protocol/messages.js';
import { ENTRY_BYTES } from '../protocol/valueCodec.js';
import { ACK_TIMEOUT_MS, MAX_ATTEMPTS } from './retryPolicy.js';

const THROTTLE_MS = 30;

/** Throttles, batches and retries parameter changes until the module acknowledges them. */
export class ChangeSender {
  #clock;
  #writer;
  #getTarget;
  #onTimeout;
  #entriesPerPacket;

  /** Parameter id to `{ value, sequence }`. `sequence` is null until the value is sent. */
  #pending = new Map();
  #throttledIds = new Set();
  #retryQueue = [];
  #ackTimers = new Map();
  #lastSequence = 0;
  #isPaused = false;
  #idleCallbacks = [];

  /** `getTarget()` returns the `{ slot, revision }` of the state that changes are based on. */
  constructor({ clock, writer, mtu, getTarget, onTimeout }) {
    this.#clock = clock;
    this.#writer = writer;
    this.#getTarget = getTarget;
    this.#onTimeout = onTimeout;
    this.#entriesPerPacket = Math.floor(getPayloadCapacity('change', mtu) / ENTRY_BYTES);
    writer.addSource(() => this.#takeMessage());
  }

  send(changes) {
    for (const [id, value] of Object.entries(changes)) {
      this.#pending.set(id, { value, sequence: null });
    }
    this.#writer.flush();
  }

  sendThrottledNow() {
    this.#throttledIds.clear();
    this.#writer.flush();
  }

  isPending(id) {
    return this.#pending.has(id);
  }

  getPendingValues() {
    return this.#getValues([...this.#pending.keys()]);
  }

  /** Ends the changes that were last sent under `sequence`, and returns their parameter ids. */
  acknowledge(sequence) {
    this.#clock.clearTimeout(this.#ackTimers.get(sequence));
    this.#ackTimers.delete(sequence);
    const ids = this.#findIds(sequence);
    this.cancel(ids);
    return ids;
  }

  cancel(ids = [...this.#pending.keys()]) {
    for (const id of ids) this.#pending.delete(id);
    if (this.#pending.size === 0) this.#notifyIdle(true);
  }

  /** Resolves to true once nothing is pending, or to false if a change times out first. */
  waitUntilIdle() {
    if (this.#pending.size === 0) return Promise.resolve(true);
    return new Promise((resolve) => this.#idleCallbacks.push(resolve));
  }

  /** Holds new changes back while `task` runs. */
  async runPaused(task) {
    this.#isPaused = true;
    try {
      return await task();
    } finally {
      this.#isPaused = false;
      this.#writer.flush();
    }
  }

  close() {
    this.#ackTimers.forEach((timer) => this.#clock.clearTimeout(timer));
    this.cancel();
  }

  #takeMessage() {
    if (this.#isPaused) return null;
    const readyIds = this.#findIds(null).filter((id) => !this.#throttledIds.has(id));
    if (readyIds.length > 0) return this.#startBatch(readyIds.slice(0, this.#entriesPerPacket));

    while (this.#retryQueue.length > 0) {
      const { header, attempt } = this.#retryQueue.shift();
      if (this.#findIds(header.sequence).length > 0) return this.#createAttempt(header, attempt);
    }
    return null;
  }

  #startBatch(ids) {
    const sequence = ++this.#lastSequence;
    for (const id of ids) {
      this.#pending.get(id).sequence = sequence;
      this.#throttledIds.add(id);
    }
    this.#clock.setTimeout(() => {
      for (const id of ids) this.#throttledIds.delete(id);
      this.#writer.flush();
    }, THROTTLE_MS);
    const { slot, revision } = this.#getTarget();
    return this.#createAttempt({ sequence, slot, baseRevision: revision }, 1);
  }

  // A retry reuses its header, so the module never applies it over a later change or panel edit.
  #createAttempt(header, attempt) {
    const handleTimeout = () => this.#handleAckTimeout(header, attempt);
    this.#ackTimers.set(header.sequence, this.#clock.setTimeout(handleTimeout, ACK_TIMEOUT_MS));
    return { type: 'change', ...header, values: this.#getValues(this.#findIds(header.sequence)) };
  }

  #handleAckTimeout(header, attempt) {
    this.#ackTimers.delete(header.sequence);
    const ids = this.#findIds(header.sequence);
    if (ids.length === 0) return;
    if (attempt < MAX_ATTEMPTS) {
      this.#retryQueue.push({ header, attempt: attempt + 1 });
      this.#writer.flush();
      return;
    }
    this.#notifyIdle(false);
    this.cancel(ids);
    this.#onTimeout(ids);
  }

  #notifyIdle(isAcknowledged) {
    for (const resolve of this.#idleCallbacks.splice(0)) resolve(isAcknowledged);
  }

  #findIds(sequence) {
    return [...this.#pending.keys()].filter((id) => this.#pending.get(id).sequence === sequence);
  }

  #getValues(ids) {
    return Object.fromEntries(ids.map((id) => [id, this.#pending.get(id).value]));
  }
}
