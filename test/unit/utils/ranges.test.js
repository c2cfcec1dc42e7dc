import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PARAMETERS } from 'lugtone-mobile/src/constants/parameters.js';
import { COMPRESSOR_PRESETS, EQ_PRESETS } from 'lugtone-mobile/src/constants/tonePresets.js';
import { fromSliderPosition, snapValue, stepValue } from 'lugtone-mobile/src/utils/ranges.js';

test('the middle of the frequency slider is the geometric mean of its range', () => {
  assert.equal(fromSliderPosition(PARAMETERS['snare.eq.low.freqHz'], 100), 632);
});

test('plus always moves, until every range reaches its maximum', () => {
  for (const range of Object.values(PARAMETERS).filter(({ kind }) => kind === 'number')) {
    for (let value = range.min; value < range.max;) {
      const nextValue = stepValue(range, value, 1);
      assert.ok(nextValue > value && nextValue <= range.max, `${range.id} at ${value}`);
      value = nextValue;
    }
  }
});

test('minus stops at the minimum', () => {
  assert.equal(stepValue(PARAMETERS['snare.comp.attackMs'], 0.1, -1), 0.1);
});

test('every starting point is made of valid values', () => {
  const presets = [...Object.values(EQ_PRESETS), ...Object.values(COMPRESSOR_PRESETS)].flat();
  for (const { name, valuesByField } of presets) {
    for (const [field, value] of Object.entries(valuesByField)) {
      assert.equal(snapValue(PARAMETERS[`kick.${field}`], value), value, `${name} ${field}`);
    }
  }
});
