import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';

let simulation;

beforeEach(async () => {
  simulation = await Simulation.startConnected();
  simulation.app.padSelection.followStrikes();
});

async function playPads(padIds, gapMs = 250) {
  for (const padId of padIds) {
    simulation.module.strikePad(padId, 100);
    await simulation.clock.advance(gapMs);
  }
  await simulation.clock.advance(2000);
}

const getSelectedPadId = () => simulation.app.padSelection.store.getState().padId;

test('a lone strike selects its pad', async () => {
  await playPads(['ride']);
  assert.equal(getSelectedPadId(), 'ride');
});

test('repeated strikes on one pad select it', async () => {
  await playPads(['tom2', 'tom2', 'tom2']);
  assert.equal(getSelectedPadId(), 'tom2');
});

test('a groove selects nothing, not even its last hit', async () => {
  await playPads(['kick', 'hihat', 'snare', 'hihat', 'hihat', 'crash']);
  assert.equal(getSelectedPadId(), 'snare');
});

test('an audition selects nothing', async () => {
  await simulation.clock.waitFor(simulation.app.link.auditionPad('ride'));
  await simulation.clock.advance(2000);
  assert.equal(getSelectedPadId(), 'snare');
});

test('a strike selects nothing while the selection is held', async () => {
  simulation.app.padSelection.holdSelection();
  await playPads(['ride']);
  assert.equal(getSelectedPadId(), 'snare');
});

test('a strike selects nothing with the preference off', async () => {
  simulation.app.preferences.setPreference('isStrikeToSelectOn', false);
  await playPads(['ride']);
  assert.equal(getSelectedPadId(), 'snare');
});
