// Decoders for the resources that the app reads in chunks. They throw MalformedDataError.
import { bytesToHex } from '@noble/hashes/utils.js';
import { SLOT_COUNT } from '../../constants/module.js';
import { KIT_PARAMETERS, MODULE_PARAMETERS } from '../../constants/parameters.js';
import { SHA256_BYTES } from '../../constants/protocol.js';
import { assertInRange, ByteReader } from './bytes.js';
import { computeChecksum } from './checksum.js';
import { readBlock, readEntries } from './valueCodec.js';

/** Trailing bytes are allowed, so that every later protocol version can still be identified. */
export function decodeIdentity(bytes) {
  const reader = new ByteReader(bytes);
  const identity = {
    protocolVersion: reader.readUint(1),
    model: reader.readString(),
    firmwareVersion: reader.readString(),
    activeSlot: reader.readUint(1),
    isBootLoader: reader.readUint(1) === 1,
    partialImage: null,
  };
  if (identity.isBootLoader) {
    identity.partialImage = {
      offset: reader.readUint(3),
      sha256: bytesToHex(reader.readBytes(SHA256_BYTES)),
    };
  }
  return identity;
}

export function decodeState(bytes) {
  const reader = new ByteReader(bytes);
  const header = {
    revision: reader.readUint(3),
    slot: reader.readUint(1),
    loadCount: reader.readUint(1),
    directoryChecksum: reader.readUint(4),
    isUser: reader.readUint(1) === 1,
    name: reader.readString(),
  };
  assertInRange('slot', header.slot, 1, SLOT_COUNT);
  const savedValues = readBlock(reader, KIT_PARAMETERS);
  const moduleValues = readBlock(reader, MODULE_PARAMETERS);
  const edits = readEntries(reader);
  return { ...header, savedValues, values: { ...savedValues, ...moduleValues, ...edits } };
}

export function decodeDirectory(bytes) {
  const reader = new ByteReader(bytes);
  const slots = Array.from({ length: SLOT_COUNT }, (_, index) => ({
    slot: index + 1,
    isUser: reader.readUint(1) === 1,
    resetCount: reader.readUint(1),
    name: reader.readString(),
  }));
  reader.assertEnd();
  return { checksum: computeChecksum(bytes), slots };
}

export function decodeInstruments(bytes) {
  const reader = new ByteReader(bytes);
  const instruments = [];
  while (reader.remainingBytes > 0) {
    const category = reader.readString();
    const instrumentCount = reader.readUint(2);
    for (let index = 0; index < instrumentCount; index++) {
      const id = reader.readUint(2);
      const pitchCentihertz = reader.readUint(3);
      const pitchHz = pitchCentihertz === 0 ? null : pitchCentihertz / 100;
      instruments.push({ id, category, name: reader.readString(), pitchHz });
    }
  }
  return instruments;
}
