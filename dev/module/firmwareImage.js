// The virtual module's image format: "LT9F", the version as a string, then filler.
import { ByteReader, ByteWriter } from 'lugtone-mobile/src/services/protocol/bytes.js';

const MAGIC = 'LT9F';

export function createFirmwareImage(version, sizeBytes) {
  const header = new ByteWriter();
  header.writeAscii(MAGIC);
  header.writeString(version);
  // Filler that does not repeat at chunk boundaries, so a misplaced chunk changes the hash.
  const image = Uint8Array.from(
    { length: sizeBytes },
    (_, index) => Math.imul(index, 0x9e3779b1) >>> 24,
  );
  image.set(header.toBytes());
  return image;
}

/** Returns null if `image` is not firmware for this module. */
export function readImageVersion(image) {
  if (String.fromCharCode(...image.subarray(0, MAGIC.length)) !== MAGIC) return null;
  try {
    return new ByteReader(image.subarray(MAGIC.length)).readString();
  } catch {
    return null;
  }
}
