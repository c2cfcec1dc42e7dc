import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { followKit } from 'lugtone-mobile/src/services/kit/followKit.js';
import { createStore } from 'zustand/vanilla';

let simulation;
let screenStore;
let endGesture;

// Every test starts in mid-drag, with the snare's tune at 3.
beforeEach(async () => {
  simulation = await Simulation.startConnected();
  screenStore = createStore(() => null);
  followKit(simulation.app.buffer.store, screenStore, simulation.clock);
  endGesture = simulation.app.editor.beginGesture();
  simulation.app.editor.setValue('snare.tune', 3);
});

test('a finger at rest sees its value within 50 ms', async () => {
  await simulation.clock.advance(50);
  assert.equal(screenStore.getState().values['snare.tune'], 3);
});

test('the list of edits waits for the end of the gesture', async () => {
  await simulation.clock.advance(500);
  assert.deepEqual(screenStore.getState().edits, {});
});

test('the end of the gesture shows everything at once', () => {
  endGesture();
  assert.deepEqual(screenStore.getState(), simulation.getKit());
});
