import { MalformedDataError } from '../protocol/bytes.js';
import { ChunkAssembler } from './ChunkAssembler.js';
import { createLinkError } from './linkErrors.js';
import { RequestTable } from './RequestTable.js';
import { MAX_ATTEMPTS } from './retryPolicy.js';

const IDLE_TIMEOUT_MS = 400;
const MAX_IDLE_TIMEOUTS = 8;
// Read requests are written ahead of live edits, so only a few are queued at once.
const MAX_GAPS_PER_REQUEST = 4;

/** Reads resources in chunks, and requests again whatever does not arrive. */
export class ResourceReader {
  #writer;
  #transfers;

  constructor({ clock, writer }) {
    this.#writer = writer;
    this.#transfers = new RequestTable({ clock, idCount: 0x100 });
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
    for (const openTransfer of this.#transfers.getAll()) {
      openTransfer.idleTimeoutCount = 0;
      this.#restartIdleTimer(openTransfer);
    }

    const { assembler } = transfer;
    if (assembler.isComplete) {
      this.#transfers.resolve(transfer, assembler.assembleBody());
    } else if (offset + data.length === Math.min(transfer.requestedEnd, assembler.streamBytes)) {
      this.#requestGaps(transfer);
    }
  }

  close(error) {
    this.#transfers.close(error);
  }

  #startTransfer(resource) {
    const assembler = new ChunkAssembler();
    const fields = { resource, assembler, requestedEnd: 0, idleTimeoutCount: 0 };
    return this.#transfers.open(fields, (transfer) => this.#requestGaps(transfer));
  }

  #requestGaps(transfer) {
    const { id: transferId, resource, assembler } = transfer;
    for (const gap of assembler.findGaps().slice(0, MAX_GAPS_PER_REQUEST)) {
      transfer.requestedEnd = gap.offset + gap.length;
      this.#writer.enqueue({ type: 'read', transferId, resource, ...gap });
    }
    this.#restartIdleTimer(transfer);
  }

  #restartIdleTimer(transfer) {
    this.#transfers.restartTimer(transfer, () => this.#handleIdle(transfer), IDLE_TIMEOUT_MS);
  }

  #handleIdle(transfer) {
    transfer.idleTimeoutCount += 1;
    if (transfer.idleTimeoutCount < MAX_IDLE_TIMEOUTS) {
      this.#requestGaps(transfer);
      return;
    }
    const error = createLinkError('timeout', `Read of resource ${transfer.resource} timed out`);
    this.#transfers.reject(transfer, error);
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
