import { setImmediate as flushPromises } from 'node:timers/promises';

const START_TIME_MS = Date.UTC(2027, 0, 1);
const MAX_WAIT_MS = 3_600_000;

/** A clock for Node that moves only when told to, letting promises settle between timers. */
export class SimulatedClock {
  #elapsedMs = 0;
  #timers = new Set();

  now = () => START_TIME_MS + this.#elapsedMs;

  setTimeout = (callback, delayMs) => {
    const timer = { callback, dueAtMs: this.#elapsedMs + Math.max(0, delayMs) };
    this.#timers.add(timer);
    return timer;
  };

  clearTimeout = (timer) => {
    this.#timers.delete(timer);
  };

  async advance(durationMs) {
    const endMs = this.#elapsedMs + durationMs;
    await flushPromises();
    while (this.#runNextTimer(endMs)) await flushPromises();
    this.#elapsedMs = endMs;
  }

  async advanceUntil(isDone) {
    const endMs = this.#elapsedMs + MAX_WAIT_MS;
    await flushPromises();
    while (!isDone()) {
      if (!this.#runNextTimer(endMs)) {
        throw new Error(`Condition not met within ${MAX_WAIT_MS} ms of simulated time`);
      }
      await flushPromises();
    }
  }

  /** Advances until `promise` settles, and returns its outcome. */
  async waitFor(promise) {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => {
      isSettled = true;
    });
    await this.advanceUntil(() => isSettled);
    return promise;
  }

  #runNextTimer(endMs) {
    let next = null;
    for (const timer of this.#timers) {
      if (timer.dueAtMs <= endMs && (!next || timer.dueAtMs < next.dueAtMs)) next = timer;
    }
    if (!next) return false;
    this.#timers.delete(next);
    this.#elapsedMs = next.dueAtMs;
    next.callback();
    return true;
  }
}
