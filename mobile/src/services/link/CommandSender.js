import { RESULT } from '../../constants/protocol.js';
import { createLinkError } from './linkErrors.js';
import { RequestTable } from './RequestTable.js';
import { ACK_TIMEOUT_MS, MAX_ATTEMPTS } from './retryPolicy.js';

/** Sends commands, retries them, and matches each to its result. */
export class CommandSender {
  #writer;
  #requests;

  constructor({ clock, writer }) {
    this.#writer = writer;
    this.#requests = new RequestTable({ clock, idCount: 0x10000 });
  }

  /** Resolves to the `result` message. Rejects on a timeout, a refusal or a disconnect. */
  send(command, maxAttempts = MAX_ATTEMPTS) {
    const fields = { command, attemptsLeft: maxAttempts };
    return this.#requests.open(fields, (request) => this.#sendAttempt(request));
  }

  handleResult(result) {
    const request = this.#requests.get(result.requestId);
    if (!request) return;
    if (result.resultCode === RESULT.ok) {
      this.#requests.resolve(request, result);
      return;
    }
    const code = Object.keys(RESULT).find((key) => RESULT[key] === result.resultCode) ?? 'refused';
    const message = `${request.command.type} failed with result code ${result.resultCode}`;
    this.#requests.reject(request, createLinkError(code, message));
  }

  close(error) {
    this.#requests.close(error);
  }

  #sendAttempt(request) {
    const { command, id } = request;
    if (request.attemptsLeft === 0) {
      this.#requests.reject(request, createLinkError('timeout', `No result for ${command.type}`));
      return;
    }
    request.attemptsLeft -= 1;
    this.#requests.restartTimer(request, () => this.#sendAttempt(request), ACK_TIMEOUT_MS);
    this.#writer.enqueue({ ...command, requestId: id });
  }
}
