import { FIRMWARE_WINDOW_CHUNKS } from '../../constants/protocol.js';
import { getPayloadCapacity } from '../protocol/messages.js';
import { createLinkError } from './linkErrors.js';
import { ACK_TIMEOUT_MS } from './retryPolicy.js';

/** Outlasts the 5 silent seconds that a phone can take to report a drop. */
const MAX_STALLS = 6;
/** This many progress reports in a row at one offset mean that the chunk there was lost. */
const REPEATS_BEFORE_RESEND = 4;

/** Streams bytes to the boot loader through a sliding window. */
export class FirmwareSender {
  #clock;
  #writer;
  #chunkBytes;
  #upload = null;

  constructor({ clock, writer, mtu }) {
    this.#clock = clock;
    this.#writer = writer;
    this.#chunkBytes = getPayloadCapacity('firmwareChunk', mtu);
    writer.addSource(() => this.#takeMessage());
  }

  /** Resolves once the module holds all of `stream`. `onProgress` gets a fraction, 0 to 1. */
  send(stream, startOffset, onProgress) {
    onProgress(Math.min(1, startOffset / stream.length));
    if (startOffset >= stream.length) return Promise.resolve();
    return new Promise((resolve, reject) => {
      this.#upload = {
        stream,
        onProgress,
        resolve,
        reject,
        confirmedOffset: startOffset,
        nextOffset: startOffset,
        repeatCount: 0,
        stallCount: 0,
        stallTimer: null,
      };
      this.#restartStallTimer();
      this.#writer.flush();
    });
  }

  handleProgress({ offset }) {
    const upload = this.#upload;
    if (!upload || offset < upload.confirmedOffset || offset > upload.stream.length) return;
    if (offset === upload.confirmedOffset) {
      upload.repeatCount += 1;
    } else {
      upload.confirmedOffset = offset;
      upload.nextOffset = Math.max(upload.nextOffset, offset);
      upload.repeatCount = 0;
      upload.stallCount = 0;
      this.#restartStallTimer();
      upload.onProgress(offset / upload.stream.length);
    }
    if (offset === upload.stream.length) this.#endUpload().resolve();
    else this.#writer.flush();
  }

  close(error) {
    if (this.#upload) this.#endUpload().reject(error);
  }

  #takeMessage() {
    const upload = this.#upload;
    if (!upload) return null;
    if (upload.repeatCount >= REPEATS_BEFORE_RESEND) {
      upload.repeatCount = 0;
      return this.#createChunk(upload.confirmedOffset);
    }
    const windowEnd = upload.confirmedOffset + FIRMWARE_WINDOW_CHUNKS * this.#chunkBytes;
    if (upload.nextOffset >= Math.min(windowEnd, upload.stream.length)) return null;
    const chunk = this.#createChunk(upload.nextOffset);
    upload.nextOffset += chunk.data.length;
    return chunk;
  }

  #createChunk(offset) {
    const data = this.#upload.stream.subarray(offset, offset + this.#chunkBytes);
    return { type: 'firmwareChunk', offset, data };
  }

  #restartStallTimer() {
    this.#clock.clearTimeout(this.#upload.stallTimer);
    this.#upload.stallTimer = this.#clock.setTimeout(() => this.#handleStall(), ACK_TIMEOUT_MS);
  }

  #handleStall() {
    const upload = this.#upload;
    upload.stallCount += 1;
    if (upload.stallCount === MAX_STALLS) {
      this.close(createLinkError('timeout', `Upload stalled at offset ${upload.confirmedOffset}`));
      return;
    }
    upload.nextOffset = upload.confirmedOffset;
    this.#restartStallTimer();
    this.#writer.flush();
  }

  #endUpload() {
    const upload = this.#upload;
    this.#clock.clearTimeout(upload.stallTimer);
    this.#upload = null;
    return upload;
  }
}
