import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_IMAGE_BYTES } from 'lugtone-backend/src/schemas.js';
import { SHA256_BYTES } from 'lugtone-mobile/src/constants/protocol.js';
import { encodeMessage } from 'lugtone-mobile/src/services/protocol/messages.js';
import { interceptPackets } from '../support/recorders.js';
import { assertSucceeded } from './assertions.js';
import { FirmwareSimulation } from './FirmwareSimulation.js';

/** On the typical link. */
const CHUNK_BYTES = 178;

async function startIntercepted(options) {
  const simulation = new FirmwareSimulation({ sizeBytes: 20_000, ...options });
  return { simulation, packets: await interceptPackets(simulation) };
}

function listRepeatedOffsets(packets) {
  const offsets = packets.getSent('firmwareChunk').map(({ offset }) => offset);
  return offsets.filter((offset, index) => offsets.indexOf(offset) < index);
}

for (const streamBytes of [64, 3 * CHUNK_BYTES - 1, 3 * CHUNK_BYTES, 3 * CHUNK_BYTES + 1]) {
  test(`a stream of ${streamBytes} bytes arrives whole`, async () => {
    const sizeBytes = streamBytes - SHA256_BYTES;
    const simulation = await FirmwareSimulation.startChecked({ sizeBytes });
    await simulation.installUpdate();
    assertSucceeded(simulation);
  });
}

test('the last offsets of the largest image fit the protocol', async () => {
  const simulation = new FirmwareSimulation({ sizeBytes: MAX_IMAGE_BYTES });
  const { image, release } = simulation.server;
  const data = Buffer.concat([Buffer.from(release.sha256, 'hex'), image.subarray(0, -1000)]);
  simulation.module.bootLoader.beginImage(image.length);
  simulation.module.bootLoader.writeChunk({ offset: 0, data });

  await simulation.restartAndConnect();
  await simulation.waitForResult();

  assertSucceeded(simulation);
});

test('a clean link carries each chunk once', async () => {
  const { simulation, packets } = await startIntercepted();
  await simulation.installUpdate();
  assert.deepEqual(listRepeatedOffsets(packets), []);
});

test('a lost chunk is the only one sent again', async () => {
  const { simulation, packets } = await startIntercepted();
  await simulation.installHalfway();
  const lostOffset = simulation.module.bootLoader.offset;
  simulation.radio.setFaults({ isSilent: true });
  await simulation.clock.advance(15);
  simulation.radio.setFaults({ isSilent: false });
  await simulation.waitForResult();
  assert.deepEqual(listRepeatedOffsets(packets), [lostOffset]);
});

test('at most 32 chunks are in flight', async () => {
  const { simulation, packets } = await startIntercepted();
  packets.holdIncoming('firmwareProgress');
  simulation.beginInstall();
  await simulation.clock.advance(1000);
  assert.equal(packets.getSent('firmwareChunk').length, 32);
});

test('a progress report past the end of the stream is ignored', async () => {
  const { simulation, packets } = await startIntercepted();
  await simulation.installHalfway();
  packets.deliverPacket(encodeMessage({ type: 'firmwareProgress', offset: 0xffffff }));
  await simulation.waitForResult();
  assertSucceeded(simulation);
});

test('a lost commit result is a success, and the image is not sent again', async () => {
  const { simulation, packets } = await startIntercepted();
  await simulation.installHalfway();
  packets.holdIncoming('result');
  await simulation.waitForResult();
  assertSucceeded(simulation);
  assert.deepEqual(listRepeatedOffsets(packets), []);
});

test('if every begin result is lost, a new handshake finds the boot loader', async () => {
  const { simulation, packets } = await startIntercepted();
  packets.holdIncoming('result');
  simulation.beginInstall();
  await simulation.clock.advance(4000);
  assert.equal(simulation.app.link.store.getState().mode, 'bootLoader');

  packets.holdIncoming();
  await simulation.waitForResult();

  assertSucceeded(simulation);
});
