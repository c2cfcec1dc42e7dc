import { RESULT } from '../../constants/protocol.js';
import { createLinkError } from './linkErrors.js';
import { ACK_TIMEOUT_MS, MAX_ATTEMPTS } from './retryPolicy.js';

/** Sends commands, retries them, and matches each to its result. */
export class CommandSender {
  #clock;
  #writer;
  #requests = new Map();
  #lastRequestId = 0;
  #closeError = null;

  constructor({ clock, writer }) {
    this.#clock = clock;
    this.#writer = writer;
  }

  /** Resolves to the `result` message. Rejects on a timeout, a refusal or a disconnect. */
  send(command, maxAttempts = MAX_ATTEMPTS) {
    if (this.#closeError) return Promise.reject(this.#closeError);
    this.#lastRequestId = (this.#lastRequestId + 1) & 0xffff;
    const message = { ...command, requestId: this.#lastRequestId };
    return new Promise((resolve, reject) => {
      const request = { message, resolve, reject, attemptsLeft: maxAttempts, timer: null };
      this.#requests.set(message.requestId, request);
      this.#sendAttempt(request);
    });
  }

  handleResult(result) {
    const request = this.#requests.get(result.requestId);
    if (!request) return;
    this.#removeRequest(request);
    if (result.resultCode === RESULT.ok) {
      request.resolve(result);
      return;
    }
    const code = Object.keys(RESULT).find((key) => RESULT[key] === result.resultCode) ?? 'refused';
    const message = `${request.message.type} failed with result code ${result.resultCode}`;
    request.reject(createLinkError(code, message));
  }

  close(error) {
    this.#closeError = error;
    for (const request of [...this.#requests.values()]) {
      this.#removeRequest(request);
      request.reject(error);
    }
  }

  #sendAttempt(request) {
    if (request.attemptsLeft === 0) {
      this.#removeRequest(request);
      request.reject(createLinkError('timeout', `No result for ${request.message.type}`));
      return;
    }
    request.attemptsLeft -= 1;
    request.timer = this.#clock.setTimeout(() => this.#sendAttempt(request), ACK_TIMEOUT_MS);
    this.#writer.enqueue(request.message);
  }

  #removeRequest(request) {
    this.#clock.clearTimeout(request.timer);
    this.#requests.delete(request.message.requestId);
  }
}
