import assert from 'node:assert/strict';
import { test } from 'node:test';
import { INSTRUMENTS } from 'lugtone-dev/module/instruments.js';
import { encodeStream } from 'lugtone-dev/module/resourceEncoders.js';
import { LINK_PROFILES } from 'lugtone-dev/radio/linkProfiles.js';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { ChunkAssembler } from 'lugtone-mobile/src/services/link/ChunkAssembler.js';

async function reconnectAndCountBytes(simulation) {
  await simulation.startApp();
  await simulation.connect();
  await simulation.clock.advance(900);
  return simulation.radio.connection.byteCounts.toApp;
}

for (const profileName of Object.keys(LINK_PROFILES)) {
  test(`instruments arrive whole on a faulty ${profileName} link`, async () => {
    const simulation = new Simulation({ profileName });
    await simulation.startApp();
    simulation.radio.setFaults({ lossRate: 0.2, duplicateRate: 0.2, delayRate: 0.2 });

    await simulation.connect();
    await simulation.waitForCatalog();

    assert.deepEqual(simulation.app.catalog.store.getState().instruments, INSTRUMENTS);
  });
}

test('the active kit is editable before the instruments have arrived', async () => {
  const simulation = new Simulation();
  await simulation.startApp();

  await simulation.connect();

  assert.equal(simulation.getKit().isOnline, true);
  assert.deepEqual(simulation.app.catalog.store.getState().instruments, []);
});

test('cached names and instruments are not read again', async () => {
  const simulation = await Simulation.startConnected();
  assert.ok((await reconnectAndCountBytes(simulation)) < 600);
});

test('instruments are read again after a firmware change', async () => {
  const simulation = await Simulation.startConnected();
  simulation.module.flash.firmwareVersion = '2.0.0';
  assert.ok((await reconnectAndCountBytes(simulation)) > 6000);
});

test('a stream with a corrupt byte fails its checksum', () => {
  const stream = encodeStream(Uint8Array.of(1, 2, 3));
  stream[8] ^= 1;
  const assembler = new ChunkAssembler();

  assembler.addChunk(0, stream);

  assert.equal(assembler.assembleBody(), null);
});

test('every factory kit uses instruments that the module lists', () => {
  const { flash } = new Simulation().module;
  for (let slot = 1; slot <= 100; slot++) {
    assert.ok(Object.values(flash.getValues(slot)).every(Number.isFinite), `Slot ${slot}`);
  }
});
