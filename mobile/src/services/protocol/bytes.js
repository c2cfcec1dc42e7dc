// Little-endian unsigned integers and printable ASCII, the protocol's only primitive types.

export class MalformedDataError extends Error {
  name = 'MalformedDataError';
}

export class ByteWriter {
  #bytes = [];

  writeUint(value, byteCount) {
    for (let index = 0; index < byteCount; index++)
      this.#bytes.push((value >>> (8 * index)) & 0xff);
  }

  writeBytes(bytes) {
    for (const byte of bytes) this.#bytes.push(byte);
  }

  writeAscii(text) {
    this.writeBytes(Array.from(text, (character) => character.charCodeAt(0)));
  }

  /** Writes a length byte, then the text. */
  writeString(text) {
    this.writeUint(text.length, 1);
    this.writeAscii(text);
  }

  toBytes() {
    return Uint8Array.from(this.#bytes);
  }
}

export class ByteReader {
  #bytes;
  #offset = 0;

  constructor(bytes) {
    this.#bytes = bytes;
  }

  get remainingBytes() {
    return this.#bytes.length - this.#offset;
  }

  readBytes(byteCount) {
    if (byteCount > this.remainingBytes) {
      throw new MalformedDataError(
        `Expected ${byteCount} bytes at offset ${this.#offset}, found ${this.remainingBytes}`,
      );
    }
    this.#offset += byteCount;
    return this.#bytes.subarray(this.#offset - byteCount, this.#offset);
  }

  readUint(byteCount) {
    return this.readBytes(byteCount).reduceRight((value, byte) => value * 256 + byte, 0);
  }

  readAscii(byteCount) {
    const text = String.fromCharCode(...this.readBytes(byteCount));
    if (/[^\x20-\x7e]/.test(text)) {
      throw new MalformedDataError(`Text ${JSON.stringify(text)} is not printable ASCII`);
    }
    return text;
  }

  readString() {
    return this.readAscii(this.readUint(1));
  }

  assertEnd() {
    if (this.remainingBytes > 0) {
      throw new MalformedDataError(`${this.remainingBytes} extra bytes at offset ${this.#offset}`);
    }
  }
}

export function assertInRange(name, value, min, max) {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new MalformedDataError(`${name} must be an integer in ${min}..${max}, got ${value}`);
  }
}
