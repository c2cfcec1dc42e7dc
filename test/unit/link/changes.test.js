import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LINK_PROFILES } from 'lugtone-dev/radio/linkProfiles.js';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { PARAMETERS } from 'lugtone-mobile/src/constants/parameters.js';
import { interceptPackets, recordValues } from '../support/recorders.js';

for (const profileName of Object.keys(LINK_PROFILES)) {
  for (const limit of ['min', 'max']) {
    test(`every parameter round-trips at its ${limit} on the ${profileName} link`, async () => {
      const simulation = await Simulation.startConnected({ profileName });
      const expected = Object.fromEntries(
        Object.values(PARAMETERS).map((row) => [row.id, row[limit]]),
      );
      simulation.app.editor.applyChanges(expected, 'Everything');
      await simulation.clock.waitFor(simulation.app.slots.saveKit());

      simulation.storage.items.clear();
      await simulation.startApp();
      await simulation.connect();

      assert.deepEqual(simulation.getKit().values, expected);
    });
  }
}

test('a drag is sent at once, then at most every 30 ms, ending on its last value', async () => {
  const simulation = new Simulation({ profileName: 'good' });
  const { getSent } = await interceptPackets(simulation);
  const startMs = simulation.clock.now();

  for (let decay = 0; decay <= 20; decay++) {
    simulation.app.editor.setValue('snare.decay', decay);
    await simulation.clock.advance(4);
  }
  await simulation.clock.advance(200);

  const timeline = getSent('change').map(({ atMs, values }) => [
    atMs - startMs,
    values['snare.decay'],
  ]);
  assert.deepEqual(timeline, [
    [0, 0],
    [30, 7],
    [60, 14],
    [90, 20],
  ]);
});

test('throttling one control does not delay another', async () => {
  const simulation = new Simulation({ profileName: 'good' });
  const { getSent } = await interceptPackets(simulation);

  simulation.app.editor.setValue('snare.decay', 1);
  simulation.app.editor.setValue('kick.decay', 1);
  await simulation.clock.advance(0);

  assert.equal(getSent('change').length, 2);
});

test('an unanswered change is retried twice, a second apart', async () => {
  const simulation = new Simulation();
  const { getSent } = await interceptPackets(simulation);
  const startMs = simulation.clock.now();
  simulation.radio.setFaults({ isSilent: true });

  simulation.app.editor.setValue('snare.tune', 3);
  await simulation.clock.advance(10_000);

  assert.deepEqual(
    getSent('change').map(({ atMs }) => atMs - startMs),
    [0, 1000, 2000],
  );
});

test('an unanswered change reverts with an error after three seconds', async () => {
  const simulation = await Simulation.startConnected();
  simulation.radio.setFaults({ isSilent: true });
  simulation.app.editor.setValue('snare.tune', 3);

  await simulation.clock.advance(2999);
  assert.equal(simulation.getKit().values['snare.tune'], 3);
  await simulation.clock.advance(1);

  assert.equal(simulation.getKit().values['snare.tune'], 0);
  assert.equal(simulation.getNotice().code, 'changeTimeout');
});

test('a newer value cancels the retries of an older one', async () => {
  const simulation = new Simulation();
  const { getSent } = await interceptPackets(simulation);
  simulation.radio.setFaults({ isSilent: true });

  simulation.app.editor.setValue('snare.tune', 1);
  await simulation.clock.advance(500);
  simulation.app.editor.setValue('snare.tune', 2);
  await simulation.clock.advance(5000);

  assert.deepEqual(
    getSent('change').map(({ values }) => values['snare.tune']),
    [1, 2, 2, 2],
  );
});

test('after a revert, the value is read again in case only the acknowledgements were lost', async () => {
  const simulation = new Simulation();
  const { holdIncoming } = await interceptPackets(simulation);
  const shownValues = recordValues(simulation, 'snare.tune');
  holdIncoming('report', 'status');

  simulation.app.editor.setValue('snare.tune', 3);
  await simulation.clock.advance(3200);

  assert.deepEqual(shownValues, [3, 0, 3]);
});

test('late and repeated acknowledgements never move a control back', async () => {
  const simulation = new Simulation();
  const { holdIncoming, deliverPacket } = await interceptPackets(simulation);
  const shownValues = recordValues(simulation, 'snare.tune');
  const heldPackets = holdIncoming('report');
  for (const tune of [1, 2, 3]) {
    simulation.app.editor.setValue('snare.tune', tune);
    await simulation.clock.advance(100);
  }

  for (const index of [0, 2, 1, 0, 1]) {
    deliverPacket(heldPackets[index]);
    await simulation.clock.advance(100);
  }

  assert.deepEqual(shownValues, [1, 2, 3]);
});

test('malformed packets change no value', async () => {
  const simulation = new Simulation();
  const { deliverPacket } = await interceptPackets(simulation);
  const expected = simulation.getKit().values;

  deliverPacket(Uint8Array.of());
  deliverPacket(Uint8Array.of(0x82, 1, 0, 0, 0, 0, 0, 1, 1, 28, 0, 1, 1));
  deliverPacket(new Uint8Array(500).fill(0x82));
  await simulation.clock.advance(1000);

  assert.deepEqual(simulation.getKit().values, expected);
});

test('a bogus revision costs one read of the state, not an endless series', async () => {
  const simulation = new Simulation();
  const { getSent, deliverPacket } = await interceptPackets(simulation);

  deliverPacket(Uint8Array.of(0x83, 0xff, 0xff, 0xff));
  await simulation.clock.advance(5000);

  assert.equal(getSent('read').length, 1);
});

test('a panel edit wins over a change that is still in flight', async () => {
  const simulation = await Simulation.startConnected();

  simulation.app.editor.setValue('snare.tune', 3);
  simulation.module.setValueOnPanel('snare.tune', -5);
  await simulation.clock.advance(5000);

  assert.equal(simulation.module.kits.getValue('snare.tune'), -5);
  assert.equal(simulation.getKit().values['snare.tune'], -5);
});

test('a change in flight does not land in a kit selected on the panel', async () => {
  const simulation = await Simulation.startConnected();

  simulation.app.editor.setValue('snare.tune', 3);
  simulation.module.selectKitOnPanel(1);
  await simulation.clock.advance(5000);

  assert.deepEqual(simulation.module.kits.editBuffer, simulation.module.flash.getValues(1));
});

test('a lost panel report is recovered through the next status message', async () => {
  const simulation = new Simulation();
  const { holdIncoming } = await interceptPackets(simulation);
  holdIncoming('report');

  simulation.module.setValueOnPanel('ride.level', 7);
  await simulation.clock.advance(1200);

  assert.equal(simulation.getKit().values['ride.level'], 7);
});

test('going to the background sends a throttled change without waiting for its timer', async () => {
  const simulation = new Simulation({ profileName: 'good' });
  const { getSent } = await interceptPackets(simulation);
  simulation.app.editor.setValue('snare.tune', 1);
  simulation.app.editor.setValue('snare.tune', 2);

  simulation.app.flushPendingWork();
  await simulation.clock.advance(0);

  assert.deepEqual(getSent('change').at(-1).values, { 'snare.tune': 2 });
});
