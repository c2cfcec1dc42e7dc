import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeSettings, updateSetting } from 'lugtone-mobile/src/utils/exercisePlan.js';
import { TrainingDriver } from './TrainingDriver.js';

for (const { name, value, expected } of [
  { name: 'tempoBpm', value: 29, expected: 30 },
  { name: 'tempoBpm', value: 301, expected: 300 },
  { name: 'tempoBpm', value: 99.6, expected: 100 },
  { name: 'durationSec', value: -1, expected: 10 },
  { name: 'durationSec', value: 1e9, expected: 600 },
  { name: 'durationSec', value: NaN, expected: 60 },
  { name: 'mutedBars', value: 0, expected: 1 },
]) {
  test(`${name} ${value} becomes ${expected}`, () => {
    assert.equal(normalizeSettings('gapClick', { [name]: value })[name], expected);
  });
}

test("another exercise's settings are dropped", () => {
  const settings = normalizeSettings('tempoCheck', { mutedBars: 2, padIds: ['kick'] });
  assert.deepEqual(settings, { tempoBpm: 100, durationSec: 60, padIds: ['kick'] });
});

for (const [name, value] of [
  ['minVelocity', 100],
  ['maxVelocity', 40],
]) {
  test(`${name} moves the other edge of the band when it passes it`, () => {
    const band = updateSetting({ minVelocity: 60, maxVelocity: 90 }, name, value);
    assert.deepEqual(band, { minVelocity: value, maxVelocity: value });
  });
}

test('an exercise does not start without pads', async () => {
  const driver = await TrainingDriver.startConnected();
  assert.throws(() => driver.startExercise('tempoCheck', { padIds: [] }), { code: 'noPads' });
});

test("an exercise's last settings survive a restart", async () => {
  const driver = await TrainingDriver.startConnected();
  const settings = { tempoBpm: 132, durationSec: 15, padIds: ['ride'] };
  await driver.completeExercise('tempoCheck', settings);

  await driver.simulation.startApp();

  assert.deepEqual(driver.training.getSettings('tempoCheck'), settings);
});
