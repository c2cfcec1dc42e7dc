// The codec for single packets. docs/protocol.md describes each message.
import {
  MAX_KIT_NAME_LENGTH,
  MAX_TEMPO_BPM,
  MIN_TEMPO_BPM,
  SLOT_COUNT,
} from '../../constants/module.js';
import { MAX_VELOCITY, PADS } from '../../constants/pads.js';
import { ATT_HEADER_BYTES, MAX_PACKET_BYTES, RESOURCE } from '../../constants/protocol.js';
import { assertInRange, ByteReader, ByteWriter, MalformedDataError } from './bytes.js';
import { readEntries, writeEntries } from './valueCodec.js';

const defineUint = (byteCount, min = 0, max = 256 ** byteCount - 1) => ({ byteCount, min, max });

const U8 = defineUint(1);
const U16 = defineUint(2);
const U24 = defineUint(3);
const U32 = defineUint(4);
const FLAG = defineUint(1, 0, 1);
const POSITIVE_U8 = defineUint(1, 1);
const SLOT = defineUint(1, 1, SLOT_COUNT);
const PAD_INDEX = defineUint(1, 0, PADS.length - 1);
const VELOCITY = defineUint(1, 1, MAX_VELOCITY);
const VOLUME = defineUint(1, 0, 127);
const TEMPO = defineUint(2, MIN_TEMPO_BPM, MAX_TEMPO_BPM);
const RESOURCE_CODE = defineUint(1, RESOURCE.identity, RESOURCE.instruments);

/** A payload fills the rest of its packet, and is never empty. */
const PAYLOADS = {
  values: { write: writeEntries, read: readEntries },
  data: {
    write: (writer, data) => writer.writeBytes(data),
    read: (reader) => reader.readBytes(reader.remainingBytes),
  },
  name: {
    write: (writer, name) => writer.writeAscii(name),
    read(reader) {
      assertInRange('name length', reader.remainingBytes, 1, MAX_KIT_NAME_LENGTH);
      return reader.readAscii(reader.remainingBytes);
    },
  },
};

// prettier-ignore
const LAYOUTS = {
  // App to module.
  read: { code: 0x01, fields: { transferId: U8, resource: RESOURCE_CODE, offset: U24, length: U24 } },
  change: { code: 0x02, fields: { sequence: U24, slot: SLOT, baseRevision: U24 }, payload: 'values' },
  loadKit: { code: 0x10, fields: { requestId: U16, slot: SLOT } },
  saveKit: { code: 0x11, fields: { requestId: U16, slot: SLOT, targetSlot: SLOT, checksum: U32 } },
  copyKit: { code: 0x12, fields: { requestId: U16, slot: SLOT, targetSlot: SLOT } },
  renameKit: { code: 0x13, fields: { requestId: U16, slot: SLOT }, payload: 'name' },
  resetKit: { code: 0x14, fields: { requestId: U16, slot: SLOT } },
  audition: { code: 0x20, fields: { requestId: U16, padIndex: PAD_INDEX, velocity: VELOCITY } },
  startClick: { code: 0x30, fields: { requestId: U16, tempoBpm: TEMPO, beatsPerBar: POSITIVE_U8, volume: VOLUME, countInBars: U8, audibleBars: POSITIVE_U8, mutedBars: U8, tempoStepBpm: U8, barsPerStep: POSITIVE_U8 } },
  stopClick: { code: 0x31, fields: { requestId: U16, tempoBpm: TEMPO } },
  beginFirmware: { code: 0x40, fields: { requestId: U16, sizeBytes: U24 } },
  commitFirmware: { code: 0x41, fields: { requestId: U16 } },
  firmwareChunk: { code: 0x42, fields: { offset: U24 }, payload: 'data' },

  // Module to app.
  chunk: { code: 0x81, fields: { transferId: U8, offset: U24 }, payload: 'data' },
  report: { code: 0x82, fields: { revision: U24, sequence: U24 }, payload: 'values' },
  status: { code: 0x83, fields: { revision: U24 } },
  result: { code: 0x84, fields: { requestId: U16, resultCode: U8, revision: U24 } },
  hit: { code: 0x85, fields: { hitId: U16, padIndex: PAD_INDEX, velocity: VELOCITY, atMs: U32, isAudition: FLAG } },
  beat: { code: 0x86, fields: { runId: U16, beatIndex: U24, atMs: U32, tempoBpm: TEMPO, isMuted: FLAG } },
  firmwareProgress: { code: 0x87, fields: { offset: U24 } },
};

const TYPES_BY_CODE = new Map(Object.entries(LAYOUTS).map(([type, { code }]) => [code, type]));

export function encodeMessage(message) {
  const { code, fields, payload } = LAYOUTS[message.type];
  const writer = new ByteWriter();
  writer.writeUint(code, 1);
  for (const [name, { byteCount, min, max }] of Object.entries(fields)) {
    assertInRange(name, message[name], min, max);
    writer.writeUint(message[name], byteCount);
  }
  if (payload) PAYLOADS[payload].write(writer, message[payload]);
  return writer.toBytes();
}

/** Returns null for a short, oversized, unknown or malformed packet, which receivers ignore. */
export function decodeMessage(packet) {
  try {
    return readMessage(new ByteReader(packet));
  } catch (error) {
    if (error instanceof MalformedDataError) return null;
    throw error;
  }
}

/** How many payload bytes a message of `type` can carry on a link with this `mtu`. */
export function getPayloadCapacity(type, mtu) {
  const fields = Object.values(LAYOUTS[type].fields);
  const headerBytes = fields.reduce((sum, { byteCount }) => sum + byteCount, 1);
  return Math.min(mtu - ATT_HEADER_BYTES, MAX_PACKET_BYTES) - headerBytes;
}

/** Commands are ordered within a channel, which is the high nibble of their code. */
export function getChannel(type) {
  return LAYOUTS[type].code >> 4;
}

function readMessage(reader) {
  assertInRange('packet length', reader.remainingBytes, 1, MAX_PACKET_BYTES);
  const code = reader.readUint(1);
  const type = TYPES_BY_CODE.get(code);
  if (!type) throw new MalformedDataError(`Unknown message code ${code}`);

  const { fields, payload } = LAYOUTS[type];
  const message = { type };
  for (const [name, { byteCount, min, max }] of Object.entries(fields)) {
    message[name] = reader.readUint(byteCount);
    assertInRange(name, message[name], min, max);
  }
  if (payload) {
    assertInRange('payload length', reader.remainingBytes, 1, MAX_PACKET_BYTES);
    message[payload] = PAYLOADS[payload].read(reader);
  }
  reader.assertEnd();
  return message;
}
