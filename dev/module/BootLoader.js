import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js';
import { FIRMWARE_WINDOW_CHUNKS, SHA256_BYTES } from 'lugtone-mobile/src/constants/protocol.js';
import { readImageVersion } from './firmwareImage.js';

/** Receives a firmware stream (the image's SHA-256, then the image) and survives power cuts. */
export class BootLoader {
  offset = 0;

  #stream = null;
  #earlyChunks = new Map();

  /** `saved` is the result of `toJSON`. */
  constructor(saved) {
    if (!saved) return;
    this.offset = saved.offset;
    this.#stream = hexToBytes(saved.streamHex);
  }

  get isActive() {
    return this.#stream !== null;
  }

  /** All zeros until the whole hash has arrived. */
  getExpectedHash() {
    const hasHash = this.offset >= SHA256_BYTES;
    return hasHash ? this.#stream.subarray(0, SHA256_BYTES) : new Uint8Array(SHA256_BYTES);
  }

  beginImage(sizeBytes) {
    this.#stream = new Uint8Array(SHA256_BYTES + sizeBytes);
    this.offset = 0;
    this.dropEarlyChunks();
  }

  dropEarlyChunks() {
    this.#earlyChunks.clear();
  }

  writeChunk({ offset, data }) {
    const isInStream = offset >= this.offset && offset + data.length <= this.#stream.length;
    const hasRoom = offset === this.offset || this.#earlyChunks.size < FIRMWARE_WINDOW_CHUNKS;
    if (isInStream && hasRoom) this.#earlyChunks.set(offset, data);
    while (this.#earlyChunks.has(this.offset)) {
      const chunk = this.#earlyChunks.get(this.offset);
      this.#earlyChunks.delete(this.offset);
      this.#stream.set(chunk, this.offset);
      this.offset += chunk.length;
    }
  }

  /** Returns `{ version, image }` and exits, or returns null and waits for a new stream. */
  commitImage() {
    const image = this.#stream.subarray(SHA256_BYTES);
    const isIntact = bytesToHex(sha256(image)) === bytesToHex(this.getExpectedHash());
    const version = isIntact ? readImageVersion(image) : null;
    if (!version) {
      this.beginImage(image.length);
      return null;
    }
    this.#stream = null;
    return { version, image };
  }

  toJSON() {
    return this.isActive ? { offset: this.offset, streamHex: bytesToHex(this.#stream) } : null;
  }
}
