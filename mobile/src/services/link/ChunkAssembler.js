import { ByteReader } from '../protocol/bytes.js';
import { computeChecksum } from '../protocol/checksum.js';

/** A stream starts with the body's length (3 bytes) and checksum (4 bytes). */
const HEADER_BYTES = 7;
const MAX_STREAM_BYTES = 0x100000;

/** Reassembles one resource from chunks that can be lost, repeated or reordered. */
export class ChunkAssembler {
  #chunksByOffset = new Map();
  #contiguousBytes = 0;
  #streamBytes = MAX_STREAM_BYTES;
  #checksum = null;

  get isComplete() {
    return this.#contiguousBytes >= this.#streamBytes;
  }

  /** The stream's length, or the limit while the header has not arrived. */
  get streamBytes() {
    return this.#streamBytes;
  }

  /** Returns whether the chunk was new and valid. */
  addChunk(offset, data) {
    if (offset >= this.#streamBytes || this.#chunksByOffset.has(offset)) return false;
    if (offset === 0) {
      if (data.length < HEADER_BYTES) return false;
      const header = new ByteReader(data);
      this.#streamBytes = Math.min(HEADER_BYTES + header.readUint(3), MAX_STREAM_BYTES);
      this.#checksum = header.readUint(4);
    }
    this.#chunksByOffset.set(offset, data);
    while (this.#chunksByOffset.has(this.#contiguousBytes)) {
      this.#contiguousBytes += this.#chunksByOffset.get(this.#contiguousBytes).length;
    }
    return true;
  }

  /** The missing `{ offset, length }` ranges, in order. */
  findGaps() {
    const offsets = [...this.#chunksByOffset.keys()]
      .filter((offset) => offset < this.#streamBytes)
      .sort((first, second) => first - second);
    const gaps = [];
    let end = 0;
    for (const offset of offsets) {
      if (offset > end) gaps.push({ offset: end, length: offset - end });
      end = offset + this.#chunksByOffset.get(offset).length;
    }
    if (end < this.#streamBytes) gaps.push({ offset: end, length: this.#streamBytes - end });
    return gaps;
  }

  /** The body of a complete stream, or null if its checksum does not match. */
  assembleBody() {
    const stream = new Uint8Array(this.#contiguousBytes);
    for (let offset = 0; offset < stream.length;) {
      const data = this.#chunksByOffset.get(offset);
      stream.set(data, offset);
      offset += data.length;
    }
    const body = stream.subarray(HEADER_BYTES);
    return computeChecksum(body) === this.#checksum ? body : null;
  }
}
