import { createHash } from 'node:crypto';
import { createFirmwareImage } from '../module/firmwareImage.js';

/** Returns an `image` for the virtual module, and the `release` that a server lists it as. */
export function createFakeRelease({ version, notes, sizeBytes, fileUrl }) {
  const image = createFirmwareImage(version, sizeBytes);
  const sha256 = createHash('sha256').update(image).digest('hex');
  return { image, release: { version, notes, fileUrl, sizeBytes, sha256 } };
}
