import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PARAMETERS } from 'lugtone-mobile/src/constants/parameters.js';
import { parseKitName } from 'lugtone-mobile/src/utils/kitNames.js';
import { parseTypedValue } from 'lugtone-mobile/src/utils/parseTypedValue.js';
import { formatValue, fromFraction, snapValue } from 'lugtone-mobile/src/utils/ranges.js';

const parseField = (field, text) => parseTypedValue(PARAMETERS[`snare.${field}`], text);

// prettier-ignore
const ACCEPTED_VALUES = {
  'eq.low.gainDb': { '+20': 15, '-3': -3, '\u22123.5 dB': -3.5, '\u2013 4': -4, '2,5': 2.5, ' 3DB ': 3, '.5': 0.5, '2.': 2, '2.3': 2.5, '-0': 0, '\uff13': 3 },
  'eq.low.freqHz': { '1000': 1000, '1k': 1000, '2,5 kHz': 2500, '1k5': 1500, '1.250k': 1250, '10 000 Hz': 10000, '10\u202f000': 10000, "1'200": 1200, '1,000.4': 1000, '1.000,6': 1001, '5': 20 },
  'comp.ratio': { '4:1': 4, '2,5 : 1': 2.5, '8 to 1': 8 },
  'comp.releaseMs': { '120ms': 120, '0.25 s': 250, '0,250 s': 250 },
  tune: { '+2 st': 2, '-1 semitone': -1 },
};

for (const [field, cases] of Object.entries(ACCEPTED_VALUES)) {
  for (const [text, value] of Object.entries(cases)) {
    test(`${field} reads "${text}" as ${value}`, () => {
      assert.deepEqual(parseField(field, text), { value });
    });
  }
}

for (const text of ['150', '2:30', '2.5 min', '2,5 minutes']) {
  test(`a duration reads "${text}" as 150 s`, () => {
    assert.deepEqual(parseTypedValue({ min: 10, max: 600, step: 5, unit: 's' }, text), {
      value: 150,
    });
  });
}

for (const text of ['', 'loud', '-', '1.2.3', '1 2', '--3', 'NaN', 'Infinity']) {
  test(`"${text}" is not a number`, () => {
    assert.match(parseField('eq.low.freqHz', text).error, /not a number/);
  });
}

for (const text of ['1,000', '1.000', '12,500 Hz']) {
  test(`"${text}" is ambiguous`, () => {
    assert.match(parseField('eq.low.freqHz', text).error, /could mean/);
  });
}

for (const text of ['3 dB', '1e3', '5 constructor']) {
  test(`"${text}" has the wrong unit for a frequency`, () => {
    assert.match(parseField('eq.low.freqHz', text).error, /unit/);
  });
}

test('every displayed value reads back as itself', () => {
  const numbers = Object.values(PARAMETERS).filter(({ kind }) => kind === 'number');
  const property = fc.property(fc.constantFrom(...numbers), fc.nat(1000), (range, position) => {
    const value = snapValue(range, fromFraction(range, position / 1000));
    assert.deepEqual(parseTypedValue(range, formatValue(range, value)), { value });
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test('a kit name loses smart punctuation and outer spaces', () => {
  assert.deepEqual(parseKitName(' Jo\u2019s 14\u201d \u2013 A '), { value: 'Jo\'s 14" - A' });
});

const REJECTED_NAMES = {
  '   ': /Give the kit a name/,
  'Cafe\u0301': /“é”/,
  'Kit 🥁': /“🥁”/,
  'Seventeen letters': /at most 16/,
};

for (const [text, expected] of Object.entries(REJECTED_NAMES)) {
  test(`the kit name "${text}" is refused with its cause`, () => {
    assert.match(parseKitName(text).error, expected);
  });
}
