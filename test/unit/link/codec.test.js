import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { KIT_PARAMETERS, MODULE_PARAMETERS } from 'lugtone-mobile/src/constants/parameters.js';
import { ByteWriter, MalformedDataError } from 'lugtone-mobile/src/services/protocol/bytes.js';
import { computeChecksum } from 'lugtone-mobile/src/services/protocol/checksum.js';
import { decodeMessage, encodeMessage } from 'lugtone-mobile/src/services/protocol/messages.js';
import * as resourceDecoders from 'lugtone-mobile/src/services/protocol/resources.js';
import { writeBlock } from 'lugtone-mobile/src/services/protocol/valueCodec.js';
import { getDefaultValues } from 'lugtone-mobile/src/utils/values.js';

const parseHex = (hex) => Uint8Array.from(Buffer.from(hex.replaceAll(' ', ''), 'hex'));

// prettier-ignore
const DOCUMENTED_MESSAGES = [
  { type: 'read', transferId: 1, resource: 0, offset: 0, length: 0x100000 },
  { type: 'change', sequence: 1, slot: 12, baseRevision: 0, values: { 'snare.tune': 2 } },
  { type: 'report', revision: 1, sequence: 1, values: { 'snare.tune': 2 } },
  { type: 'report', revision: 2, sequence: 0, values: { 'kick.eq.low.freqHz': 1000 } },
  { type: 'renameKit', requestId: 2, slot: 7, name: 'Gig' },
  { type: 'result', requestId: 2, resultCode: 0, revision: 3 },
  { type: 'startClick', requestId: 3, tempoBpm: 100, beatsPerBar: 4, volume: 90, countInBars: 0, audibleBars: 1, mutedBars: 0, tempoStepBpm: 0, barsPerStep: 1 },
  { type: 'beat', runId: 3, beatIndex: 1, atMs: 70000, tempoBpm: 100, isMuted: 0 },
  { type: 'hit', hitId: 5, padIndex: 1, velocity: 127, atMs: 70010, isAudition: 0 },
];

function readDocumentedPackets() {
  const page = readFileSync(new URL('../../../docs/protocol.md', import.meta.url), 'utf8');
  const examples = page.slice(page.indexOf('## Examples'));
  return [...examples.matchAll(/`((?:[0-9a-f]{2} )+[0-9a-f]{2})`/g)].map(([, hex]) =>
    parseHex(hex),
  );
}

test('the documented examples decode to their messages', () => {
  assert.deepEqual(readDocumentedPackets().map(decodeMessage), DOCUMENTED_MESSAGES);
});

test('the documented messages encode to their bytes', () => {
  assert.deepEqual(DOCUMENTED_MESSAGES.map(encodeMessage), readDocumentedPackets());
});

test('the kit and module blocks have their documented sizes', () => {
  const sizes = [KIT_PARAMETERS, MODULE_PARAMETERS].map((parameters) => {
    const writer = new ByteWriter();
    writeBlock(writer, parameters, getDefaultValues(parameters));
    return writer.toBytes().length;
  });
  assert.deepEqual(sizes, [320, 61]);
});

test('the checksum matches the standard CRC-32 check value', () => {
  assert.equal(computeChecksum(Buffer.from('123456789')), 0xcbf43926);
});

const MALFORMED_PACKETS = {
  'an empty packet': '',
  'an unknown code': '7f 00 00',
  'a short header': '83 01 00',
  'a trailing byte': '83 01 00 00 00',
  'a report with no entries': '82 01 00 00 01 00 00',
  'a cut entry': '82 01 00 00 01 00 00 01 01 1c',
  'an unknown address': '82 01 00 00 01 00 00 ff ff 00 00',
  'a value above its range': '82 01 00 00 01 00 00 01 01 31 00',
  'the click routed to the main output': '82 01 00 00 01 00 00 2e 20 01 00',
  'a tenth pad': '85 05 00 09 7f 7a 11 01 00 00',
  'a control character in a name': '13 02 00 07 47 0a',
  'an oversized packet': `81 01 00 00 00 ${'00'.repeat(240)}`,
};

for (const [description, hex] of Object.entries(MALFORMED_PACKETS)) {
  test(`${description} decodes to null`, () => {
    assert.equal(decodeMessage(parseHex(hex)), null);
  });
}

test('arbitrary bytes decode to null, or to a message that encodes to the same bytes', () => {
  const code = fc.oneof(
    fc.nat(0xff),
    fc.constantFrom(0x02, 0x13, 0x81, 0x82, 0x83, 0x84, 0x85, 0x86),
  );
  const body = fc.oneof(
    fc.uint8Array({ maxLength: 300, size: 'max' }),
    fc.uint8Array({ max: 8, maxLength: 16, size: 'max' }),
  );
  const property = fc.property(code, body, (firstByte, rest) => {
    const packet = Uint8Array.of(firstByte, ...rest);
    const message = decodeMessage(packet);
    if (message) assert.deepEqual(encodeMessage(message), packet);
  });
  fc.assert(property, { seed: 1, numRuns: 5000 });
});

test('resource decoders fail on arbitrary bytes only with MalformedDataError', () => {
  const decoder = fc.constantFrom(...Object.values(resourceDecoders));
  const property = fc.property(
    decoder,
    fc.uint8Array({ maxLength: 600, size: 'max' }),
    (decode, bytes) => {
      try {
        decode(bytes);
      } catch (error) {
        assert.ok(error instanceof MalformedDataError);
      }
    },
  );
  fc.assert(property, { seed: 1, numRuns: 2000 });
});
