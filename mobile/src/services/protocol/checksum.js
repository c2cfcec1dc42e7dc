import crc32 from 'crc-32';

/** CRC-32 (IEEE 802.3) as an unsigned integer. */
export function computeChecksum(bytes) {
  return crc32.buf(bytes) >>> 0;
}
