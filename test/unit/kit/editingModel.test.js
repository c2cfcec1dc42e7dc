import { test } from 'node:test';
import fc from 'fast-check';
import { INSTRUMENTS } from 'lugtone-dev/module/instruments.js';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { EditingModel } from './editingModel.js';

const SEQUENCE_COUNT = Number(process.env.MODEL_SEQUENCES ?? 300);
const SEED = Number(process.env.MODEL_SEED ?? 9);

const ACTION_WEIGHTS = {
  edit: 8,
  undo: 2,
  redo: 1,
  compare: 4,
  reapply: 2,
  save: 2,
  discard: 1,
  select: 2,
  panelSelect: 1,
  panelEdit: 2,
  toggleSilence: 1,
  drop: 1,
  powerCut: 1,
  restart: 1,
};

// Few parameters, values and slots, so that actions collide often.
const action = fc.record({
  type: fc.oneof(
    ...Object.entries(ACTION_WEIGHTS).map(([type, weight]) => ({
      arbitrary: fc.constant(type),
      weight,
    })),
  ),
  id: fc.constantFrom('snare.tune', 'kick.tune', 'ride.pan', 'tom1.eq.low.gainDb'),
  value: fc.integer({ min: -3, max: 3 }),
  slot: fc.constantFrom(11, 12, 13),
  waitMs: fc.constantFrom(100, 0, 10, 20, 40, 300, 1200, 3500),
});

const link = fc.record({
  seed: fc.nat(),
  profileName: fc.constantFrom('typical', 'good', 'poor'),
  faults: fc.record({
    lossRate: fc.constantFrom(0, 0.1, 0.3),
    duplicateRate: fc.constantFrom(0, 0.3),
    delayRate: fc.constantFrom(0, 0.3),
    maxDelayMs: fc.constantFrom(100, 1500, 4000),
  }),
});

test('after any mix of edits and faults, app and module agree and no edit is lost', async () => {
  const actions = fc.array(action, { maxLength: 40, size: 'max' });
  const property = fc.asyncProperty(link, actions, async ({ faults, ...options }, sequence) => {
    const moduleOptions = { instruments: INSTRUMENTS.slice(0, 5) };
    const simulation = await Simulation.startConnected({ ...options, moduleOptions });
    simulation.radio.setFaults(faults);
    const model = new EditingModel(simulation);

    for (const step of sequence) {
      await model.runAction(step);
      await simulation.clock.advance(step.waitMs);
    }
    await model.settleLink();

    model.assertAppMatchesModule();
    model.assertNoUnrequestedWrites();
    model.assertAcknowledgedEditsSurvive();
  });
  await fc.assert(property, { seed: SEED, numRuns: SEQUENCE_COUNT });
});
