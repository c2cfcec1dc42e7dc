import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { PAD_SECTIONS } from 'lugtone-mobile/src/services/kit/PadClipboard.js';
import { interceptPackets } from '../support/recorders.js';

let simulation;
let editor;
let packets;

async function readModuleValue(id) {
  await simulation.clock.advance(200);
  return simulation.module.kits.getValue(id);
}

beforeEach(async () => {
  simulation = new Simulation();
  packets = await interceptPackets(simulation);
  editor = simulation.app.editor;
});

test('a value outside its range is clamped', async () => {
  editor.setValue('snare.eq.low.gainDb', 20);
  assert.equal(await readModuleValue('snare.eq.low.gainDb'), 15);
});

test('only the values that differ are sent', async () => {
  editor.applyChanges({ 'snare.tune': 0, 'snare.decay': 10 }, 'Preset');
  await simulation.clock.advance(200);
  assert.deepEqual(
    packets.getSent('change').map(({ values }) => values),
    [{ 'snare.decay': 10 }],
  );
});

test('edits are ignored offline', () => {
  simulation.radio.setInRange(false);
  editor.setValue('snare.tune', 3);
  assert.deepEqual(simulation.getKit().edits, {});
});

test('setting a value back to the saved one makes the kit clean', () => {
  editor.setValue('snare.tune', 3);
  editor.setValue('snare.tune', 0);
  assert.deepEqual(simulation.getKit().edits, {});
});

test('150 edits can be undone', async () => {
  for (let index = 1; index <= 150; index++) editor.setValue('snare.eq.low.freqHz', 100 + index);
  for (let index = 1; index <= 150; index++) editor.undo();
  assert.equal(await readModuleValue('snare.eq.low.freqHz'), 100);
});

test('undo says what it undid', () => {
  editor.setValue('snare.eq.lowMid.q', 2);
  editor.undo();
  assert.equal(simulation.getNotice().message, 'Undone: Snare low-mid Q');
});

test('a gesture is one undo step', () => {
  editor.setValue('snare.tune', 1);
  const endGesture = editor.beginGesture();
  for (const tune of [2, 3, 4]) editor.setValue('snare.tune', tune);
  endGesture();

  editor.undo();

  assert.deepEqual(simulation.getKit().edits, { 'snare.tune': 1 });
});

test('a gesture does not continue into a kit that the panel selects', async () => {
  editor.beginGesture();
  editor.setValue('snare.tune', 2);
  simulation.module.selectKitOnPanel(20);
  await simulation.clock.advance(1000);

  editor.setValue('snare.tune', 7);

  assert.deepEqual(simulation.getKit().edits, {});
  assert.equal(simulation.getNotice().message, 'Not changed: the module has changed kit');
});

test('the new kit can be edited once the earlier gesture has ended', async () => {
  const endGesture = editor.beginGesture();
  simulation.module.selectKitOnPanel(20);
  await simulation.clock.advance(1000);
  endGesture();

  editor.setValue('snare.tune', 7);

  assert.equal(await readModuleValue('snare.tune'), 7);
});

test('choosing the edited value again ends Compare', async () => {
  editor.setValue('snare.instrumentId', 70);
  editor.toggleCompare();
  editor.setValue('snare.instrumentId', 70);
  assert.equal(await readModuleValue('snare.instrumentId'), 70);
});

test('a gesture that ends where it began keeps the redo steps', () => {
  editor.setValue('snare.decay', 10);
  editor.undo();
  const endGesture = editor.beginGesture();
  for (const tune of [2, 0]) editor.setValue('snare.tune', tune);
  endGesture();

  editor.redo();

  assert.deepEqual(simulation.getKit().edits, { 'snare.decay': 10 });
});

test('a gesture that ends where it began leaves no undo step', () => {
  const endGesture = editor.beginGesture();
  for (const tune of [2, 0]) editor.setValue('snare.tune', tune);
  endGesture();
  assert.deepEqual(editor.history.store.getState().undoSteps, []);
});

test('a new edit clears the redo steps', () => {
  editor.setValue('snare.tune', 1);
  editor.undo();
  editor.setValue('kick.tune', 2);
  editor.redo();
  assert.deepEqual(simulation.getKit().edits, { 'kick.tune': 2 });
});

test('undo does not reach into another kit', async () => {
  editor.setValue('snare.decay', 1);
  await simulation.clock.waitFor(simulation.app.slots.selectKit(35));
  editor.undo();
  assert.deepEqual(simulation.getKit().edits, {});
});

test('Compare plays the saved kit while the kit stays dirty', async () => {
  editor.setValue('snare.tune', 3);
  editor.toggleCompare();
  assert.equal(await readModuleValue('snare.tune'), 0);
  assert.deepEqual(simulation.getKit().edits, { 'snare.tune': 3 });
});

test('an edit ends Compare', async () => {
  editor.setValue('snare.tune', 3);
  editor.toggleCompare();
  editor.setValue('kick.tune', 1);
  assert.equal(await readModuleValue('snare.tune'), 3);
});

test('a panel edit ends Compare and joins the edits', async () => {
  editor.setValue('snare.tune', 3);
  editor.toggleCompare();
  await simulation.clock.advance(200);

  simulation.module.setValueOnPanel('kick.tune', 1);

  assert.equal(await readModuleValue('snare.tune'), 3);
  assert.deepEqual(simulation.getKit().edits, { 'kick.tune': 1, 'snare.tune': 3 });
});

test('Compare after a Save whose result was lost does not bring the old value back', async () => {
  editor.setValue('snare.tune', 3);
  packets.holdIncoming('result', 'chunk');
  await assert.rejects(simulation.clock.waitFor(simulation.app.slots.saveKit()));

  editor.toggleCompare();
  packets.holdIncoming();
  await simulation.clock.advance(3000);

  assert.equal(await readModuleValue('snare.tune'), 3);
  assert.equal(simulation.getKit().isComparing, false);
});

test('a module parameter needs no Save and has no undo step', async () => {
  editor.setValue('module.masterLevel', 50);
  editor.undo();
  assert.equal(await readModuleValue('module.masterLevel'), 50);
  assert.deepEqual(simulation.getKit().edits, {});
});

test('an EQ pastes into another kit without the rest of its pad', async () => {
  editor.applyChanges({ 'snare.eq.high.gainDb': 6, 'snare.tune': 3 }, 'Setup');
  simulation.app.padClipboard.copySection(
    'snare',
    PAD_SECTIONS.find(({ name }) => name === 'EQ'),
  );
  await simulation.clock.waitFor(simulation.app.slots.selectKit(1));

  simulation.app.padClipboard.pasteInto('ride');

  assert.deepEqual(simulation.getKit().edits, { 'ride.eq.high.gainDb': 6 });
});

test('an instrument sounds only after the module has loaded it', async () => {
  const soundedIds = [];
  simulation.module.events.on('hit', () =>
    soundedIds.push(simulation.module.kits.getValue('snare.instrumentId')),
  );
  editor.setValue('snare.instrumentId', 40);

  await simulation.clock.waitFor(simulation.app.sounds.loadInstrument('snare', 41));

  assert.deepEqual(soundedIds, [41]);
});
