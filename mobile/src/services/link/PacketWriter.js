import { encodeMessage } from '../protocol/messages.js';

/**
 * Writes one packet at a time. It pulls each message only when the radio is free, so a change
 * carries the newest value and never queues behind older ones.
 */
export class PacketWriter {
  #connection;
  #queue = [];
  #sources = [() => this.#queue.shift()];
  #isWriting = false;
  #isClosed = false;

  constructor(connection) {
    this.#connection = connection;
  }

  /** Registers `takeMessage()`. Queued messages go first, then sources in registration order. */
  addSource(takeMessage) {
    this.#sources.push(takeMessage);
  }

  enqueue(message) {
    this.#queue.push(message);
    this.flush();
  }

  async flush() {
    if (this.#isWriting) return;
    this.#isWriting = true;
    try {
      for (let message = this.#takeMessage(); message; message = this.#takeMessage()) {
        await this.#connection.write(encodeMessage(message));
      }
    } finally {
      this.#isWriting = false;
    }
  }

  close() {
    this.#isClosed = true;
  }

  #takeMessage() {
    if (this.#isClosed) return null;
    for (const takeMessage of this.#sources) {
      const message = takeMessage();
      if (message) return message;
    }
    return null;
  }
}
