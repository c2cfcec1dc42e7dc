import { getPayloadCapacity } from 'lugtone-mobile/src/services/protocol/messages.js';
import { encodeStream } from './resourceEncoders.js';

/** Serves read requests. Each resource has one transfer, frozen at its first request. */
export class ResourceServer {
  #chunkBytes;
  #encodeResource;
  /** Indexed by resource code, which is also the order of priority. */
  #transfers = [];

  constructor({ mtu, encodeResource }) {
    this.#chunkBytes = getPayloadCapacity('chunk', mtu);
    this.#encodeResource = encodeResource;
  }

  handleRead({ transferId, resource, offset, length }) {
    if (this.#transfers[resource]?.transferId !== transferId) {
      const stream = encodeStream(this.#encodeResource(resource));
      this.#transfers[resource] = { transferId, stream, queuedOffsets: new Set() };
    }
    const { stream, queuedOffsets } = this.#transfers[resource];
    const end = Math.min(offset + length, stream.length);
    for (let next = offset; next < end; next += this.#chunkBytes) queuedOffsets.add(next);
  }

  takeChunk() {
    const transfer = this.#transfers.find((candidate) => candidate?.queuedOffsets.size > 0);
    if (!transfer) return null;
    const [offset] = transfer.queuedOffsets;
    transfer.queuedOffsets.delete(offset);
    const data = transfer.stream.subarray(offset, offset + this.#chunkBytes);
    return { type: 'chunk', transferId: transfer.transferId, offset, data };
  }
}
