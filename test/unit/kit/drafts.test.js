import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';

const EDITS = { 'snare.tune': 3 };

let simulation;

beforeEach(async () => {
  simulation = await Simulation.startConnected();
  simulation.app.editor.applyChanges(EDITS, 'Setup');
  await simulation.clock.advance(50);
});

const INTERRUPTIONS = {
  'a dropped link': () => simulation.radio.connection.drop(),
  'a power cut': () => simulation.module.powerCycle(),
  async 'an app restart'() {
    await simulation.startApp();
    await simulation.connect();
  },
  async 'a kit change on the panel'() {
    simulation.module.selectKitOnPanel(5);
    await simulation.clock.advance(200);
    simulation.module.selectKitOnPanel(12);
  },
};

async function interruptWith(name) {
  await INTERRUPTIONS[name]();
  await simulation.clock.advance(2000);
}

async function reapplyAndReadTune() {
  simulation.app.editor.reapplyLostEdits();
  await simulation.clock.advance(200);
  return simulation.module.kits.getValue('snare.tune');
}

for (const name of Object.keys(INTERRUPTIONS)) {
  test(`edits survive ${name}`, async () => {
    await interruptWith(name);
    assert.equal(await reapplyAndReadTune(), 3);
  });

  test(`edits survive ${name} during Compare`, async () => {
    simulation.app.editor.toggleCompare();
    await simulation.clock.advance(50);
    await interruptWith(name);
    assert.equal(await reapplyAndReadTune(), 3);
  });
}

test('edits that the module still holds are not offered again', async () => {
  await interruptWith('a dropped link');
  assert.deepEqual(simulation.getKit().lostEdits, {});
});

test('lost edits are offered, not applied', async () => {
  await interruptWith('a power cut');
  assert.deepEqual(simulation.getKit().lostEdits, EDITS);
  assert.equal(simulation.module.kits.getValue('snare.tune'), 0);
});

test('a draft is not offered in another slot', async () => {
  simulation.module.selectKitOnPanel(5);
  await simulation.clock.advance(200);
  assert.deepEqual(simulation.getKit().lostEdits, {});
});

test('after a restart, the draft shows before the module is connected', async () => {
  await simulation.startApp();
  assert.deepEqual(simulation.getKit().edits, EDITS);
});

test('discarded lost edits stay discarded after a restart', async () => {
  await interruptWith('a power cut');
  simulation.app.editor.discardLostEdits();
  await interruptWith('an app restart');
  assert.deepEqual(simulation.getKit().lostEdits, {});
});

test('edits are offered again if the module is silent when Compare ends', async () => {
  simulation.app.editor.toggleCompare();
  await simulation.clock.advance(200);
  simulation.radio.setFaults({ isSilent: true });

  simulation.app.editor.toggleCompare();
  await simulation.clock.advance(4000);

  assert.deepEqual(simulation.getKit().lostEdits, EDITS);
});

test('a lost edit is offered again if the edit that replaced it fails', async () => {
  await interruptWith('a power cut');
  simulation.radio.setFaults({ isSilent: true });

  simulation.app.editor.setValue('snare.tune', -1);
  await simulation.clock.advance(4000);

  assert.deepEqual(simulation.getKit().lostEdits, EDITS);
});

test('a draft that cannot be written shows an error', async () => {
  simulation.storage.error = new Error('Disk full');
  simulation.app.editor.setValue('kick.tune', 1);
  await simulation.clock.advance(0);
  assert.equal(simulation.getNotice().code, 'storageWrite');
});
