import { MalformedDataError } from '../protocol/bytes.js';
import { ChunkAssembler } from './ChunkAssembler.js';
import { createLinkError } from './linkErrors.js';
import { MAX_ATTEMPTS } from './retryPolicy.js';

const IDLE_TIMEOUT_MS = 400;
const MAX_IDLE_TIMEOUTS = 8;
// Read requests are written ahead of live edits, so only a few are queued at once.
const MAX_GAPS_PER_REQUEST = 4;

/** Reads resources in chunks, and requests again whatever does not arrive. */
export class ResourceReader {
  #clock;
  #writer;
  #transfers = new Map();
  #lastTransferId = 0;
  #closeError = null;

  constructor({ clock, writer }) {
    this.#clock = clock;
    this.#writer = writer;
  }

  /** Resolves to `decode(body)`. Callers read each resource one transfer at a time. */
  async read(resource, decode) {
    for (let attempt = 0; attempt < MAX_ATTEMPTS; attempt++) {
      const body = await this.#startTransfer(resource);
      if (body) return decodeBody(resource, body, decode);
    }
    throw createLinkError('malformedData', `Resource ${resource} keeps failing its checksum`);
  }

  handleChunk({ transferId, offset, data }) {
    const transfer = this.#transfers.get(transferId);
    if (!transfer?.assembler.addChunk(offset, data)) return;

    // The module serves one transfer at a time, so progress on one means the rest are queued.
    for (const openTransfer of this.#transfers.values()) {
      openTransfer.idleTimeoutCount = 0;
      this.#restartIdleTimer(openTransfer);
    }

    const { assembler } = transfer;
    if (assembler.isComplete) {
      this.#removeTransfer(transfer);
      transfer.resolve(assembler.assembleBody());
    } else if (offset + data.length === Math.min(transfer.requestedEnd, assembler.streamBytes)) {
      this.#requestGaps(transfer);
    }
  }

  close(error) {
    this.#closeError = error;
    for (const transfer of [...this.#transfers.values()]) {
      this.#removeTransfer(transfer);
      transfer.reject(error);
    }
  }

  #startTransfer(resource) {
    if (this.#closeError) return Promise.reject(this.#closeError);
    do {
      this.#lastTransferId = (this.#lastTransferId + 1) & 0xff;
    } while (this.#transfers.has(this.#lastTransferId));

    return new Promise((resolve, reject) => {
      const transfer = {
        transferId: this.#lastTransferId,
        resource,
        assembler: new ChunkAssembler(),
        requestedEnd: 0,
        idleTimer: null,
        idleTimeoutCount: 0,
        resolve,
        reject,
      };
      this.#transfers.set(transfer.transferId, transfer);
      this.#requestGaps(transfer);
    });
  }

  #requestGaps(transfer) {
    const { transferId, resource, assembler } = transfer;
    for (const gap of assembler.findGaps().slice(0, MAX_GAPS_PER_REQUEST)) {
      transfer.requestedEnd = gap.offset + gap.length;
      this.#writer.enqueue({ type: 'read', transferId, resource, ...gap });
    }
    this.#restartIdleTimer(transfer);
  }

  #restartIdleTimer(transfer) {
    this.#clock.clearTimeout(transfer.idleTimer);
    transfer.idleTimer = this.#clock.setTimeout(() => this.#handleIdle(transfer), IDLE_TIMEOUT_MS);
  }

  #handleIdle(transfer) {
    transfer.idleTimeoutCount += 1;
    if (transfer.idleTimeoutCount < MAX_IDLE_TIMEOUTS) {
      this.#requestGaps(transfer);
      return;
    }
    this.#removeTransfer(transfer);
    transfer.reject(createLinkError('timeout', `Read of resource ${transfer.resource} timed out`));
  }

  #removeTransfer(transfer) {
    this.#clock.clearTimeout(transfer.idleTimer);
    this.#transfers.delete(transfer.transferId);
  }
}

function decodeBody(resource, body, decode) {
  try {
    return decode(body);
  } catch (error) {
    if (!(error instanceof MalformedDataError)) throw error;
    throw createLinkError('malformedData', `Resource ${resource} is malformed`, error);
  }
}
