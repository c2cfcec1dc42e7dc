import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';

let simulation;
let slots;
let flash;

const waitFor = (promise) => simulation.clock.waitFor(promise);

// Every test starts on slot 12, "Studio Maple", with the snare's tune just changed from 0 to 3.
beforeEach(async () => {
  simulation = await Simulation.startConnected();
  slots = simulation.app.slots;
  flash = simulation.module.flash;
  simulation.app.editor.setValue('snare.tune', 3);
});

test('Save waits for a throttled change', async () => {
  simulation.app.editor.setValue('snare.tune', 4);
  await waitFor(slots.saveKit());
  assert.equal(flash.getValues(12)['snare.tune'], 4);
});

test('Save makes a preset a clean user kit', async () => {
  await waitFor(slots.saveKit());
  assert.equal(simulation.getKit().isUser, true);
  assert.deepEqual(simulation.getKit().edits, {});
});

test('an unacknowledged Save leaves the kit dirty', async () => {
  await simulation.clock.advance(100);
  simulation.radio.setFaults({ isSilent: true });

  await assert.rejects(waitFor(slots.saveKit()), { code: 'timeout' });

  assert.deepEqual(simulation.getKit().edits, { 'snare.tune': 3 });
});

test('an edit made during Save stays as an unsaved edit', async () => {
  await simulation.clock.advance(100);
  const saving = slots.saveKit();
  await simulation.clock.advance(1);

  simulation.app.editor.setValue('kick.tune', 1);
  await waitFor(saving);
  await simulation.clock.advance(100);

  assert.deepEqual(simulation.getKit().edits, { 'kick.tune': 1 });
  assert.equal(simulation.module.kits.getValue('kick.tune'), 1);
});

test('Save writes no slot if the panel has just changed kit', async () => {
  await simulation.clock.advance(100);
  simulation.module.selectKitOnPanel(5);

  await assert.rejects(waitFor(slots.saveKit()), { code: 'stateMismatch' });

  assert.deepEqual(flash.userKits, {});
});

test('Save during Compare saves the edited kit', async () => {
  simulation.app.editor.toggleCompare();
  await simulation.clock.advance(100);
  await waitFor(slots.saveKit());
  assert.equal(flash.getValues(12)['snare.tune'], 3);
});

test('Save as writes and selects the target slot', async () => {
  await waitFor(slots.saveKitAs(40, 'Variation'));
  const { slot, name, savedValues } = simulation.getKit();
  assert.deepEqual([slot, name, savedValues['snare.tune']], [40, 'Variation', 3]);
});

test('Save as leaves its source slot unchanged and without a draft', async () => {
  await waitFor(slots.saveKitAs(40, 'Variation'));
  await waitFor(slots.selectKit(12));
  const { isUser, values, lostEdits } = simulation.getKit();
  assert.deepEqual([isUser, values['snare.tune'], lostEdits], [false, 0, {}]);
});

test('Discard restores the module and leaves nothing to reapply', async () => {
  simulation.app.editor.setValue('snare.tune', 4);
  await waitFor(slots.discardEdits());
  await simulation.clock.advance(5000);

  assert.equal(simulation.module.kits.getValue('snare.tune'), 0);
  assert.equal(simulation.app.drafts.hasEdits(simulation.getKit()), false);
});

/** Resolves to the kit as it was before a power cut, once the app has reconnected. */
async function cutPower() {
  await simulation.clock.advance(100);
  const kit = simulation.getKit();
  simulation.module.powerCycle();
  await simulation.clock.advance(10_000);
  return kit;
}

test('Save stores the edits that a power cut erased after the user was asked', async () => {
  await waitFor(slots.saveKit(await cutPower()));
  assert.equal(flash.getValues(12)['snare.tune'], 3);
});

test('Save as stores the edits that a power cut erased after the user was asked', async () => {
  await waitFor(slots.saveKitAs(40, 'Variation', await cutPower()));
  assert.equal(flash.getValues(40)['snare.tune'], 3);
});

test('a queued Save does not overrule a panel edit', async () => {
  await simulation.clock.advance(100);
  simulation.radio.setFaults({ isSilent: true });
  simulation.app.editor.setValue('kick.tune', 1);
  await simulation.clock.advance(100);
  simulation.module.setValueOnPanel('kick.tune', 0);
  await simulation.clock.advance(100);

  const saves = Promise.allSettled([slots.saveKit(), slots.saveKit()]);
  simulation.radio.setFaults({ isSilent: false });
  await waitFor(saves);

  assert.equal(flash.getValues(12)['kick.tune'], 0);
});

test('Save leaves out the edits that were already waiting for Reapply', async () => {
  await cutPower();
  simulation.app.editor.setValue('snare.decay', 10);
  await waitFor(slots.saveKit());
  assert.equal(flash.getValues(12)['snare.tune'], 0);
  assert.deepEqual(simulation.getKit().lostEdits, { 'snare.tune': 3 });
});

test('Discard keeps the edits that were already waiting for Reapply', async () => {
  await cutPower();
  simulation.app.editor.setValue('snare.decay', 10);
  await waitFor(slots.discardEdits());
  assert.deepEqual(simulation.getKit().lostEdits, { 'snare.tune': 3 });
});

test('Copy takes the saved kit, not the edits', async () => {
  await waitFor(slots.copyKit(12, 99));
  assert.deepEqual(flash.userKits, { 99: { name: 'Studio Maple', values: flash.getValues(12) } });
});

test('Rename saves no other edit', async () => {
  await waitFor(slots.renameKit(12, 'Gig'));
  const { name, edits } = simulation.getKit();
  assert.deepEqual([name, edits], ['Gig', { 'snare.tune': 3 }]);
});

test('Reset makes a user kit its factory preset again, and counts the reset', async () => {
  await waitFor(slots.renameKit(12, 'Gig'));
  await waitFor(slots.resetKit(12));
  await simulation.clock.advance(1000);

  const entry = simulation.app.catalog.store.getState().slots[11];
  assert.deepEqual(entry, { slot: 12, name: 'Studio Maple', isUser: false, resetCount: 1 });
});

test('of several quick selections, only the last is loaded', async () => {
  const { loadCount } = simulation.module.kits;
  await waitFor(Promise.all([1, 2, 3, 4].map((slot) => slots.selectKit(slot))));
  assert.deepEqual([flash.activeSlot, simulation.module.kits.loadCount], [4, loadCount + 1]);
});
