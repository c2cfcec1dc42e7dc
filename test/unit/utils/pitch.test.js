import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatNote, getTunedPitch, listReachableNotes } from 'lugtone-mobile/src/utils/pitch.js';
import { planTomTuning } from 'lugtone-mobile/src/utils/tomTuning.js';

const PITCH_CASES = [
  { pitchHz: 440, tune: 0, expected: 'A4 440.0 0' },
  { pitchHz: 196, tune: 2, expected: 'A3 220.0 0' },
  { pitchHz: 196, tune: 0.5, expected: 'G3 201.7 50' },
  { pitchHz: 196, tune: -0.5, expected: 'G3 190.4 -50' },
  { pitchHz: 116, tune: 0, expected: 'A#2 116.0 -8' },
  { pitchHz: 246.94, tune: 1, expected: 'C4 261.6 0' },
  { pitchHz: 35, tune: -12, expected: 'C#0 17.5 18' },
];

for (const { pitchHz, tune, expected } of PITCH_CASES) {
  test(`${pitchHz} Hz tuned by ${tune} is ${expected} cents`, () => {
    const { noteName, hz, cents } = getTunedPitch({ pitchHz }, tune);
    assert.equal(`${noteName} ${hz.toFixed(1)} ${cents}`, expected);
  });
}

test('an unpitched sound has no note', () => {
  assert.equal(getTunedPitch({ pitchHz: null }, 2), null);
});

test('a drum reaches the notes within an octave of its own', () => {
  const names = listReachableNotes(196).map(({ note }) => formatNote(note));
  assert.deepEqual([names[0], names.at(-1), names.length], ['G2', 'G4', 25]);
});

const D2 = 38;
const TOMS = [{ pitchHz: 73.42 }, { pitchHz: 116 }, { pitchHz: 138.59 }];
const INTERVAL_CASES = {
  thirds: ['A#2', 'F#2', 'D2'],
  fourths: ['C3', 'G2', 'D2'],
  fifths: ['E3', 'A2', 'D2'],
  majorChord: ['A2', 'F#2', 'D2'],
};

for (const [intervalId, expected] of Object.entries(INTERVAL_CASES)) {
  test(`toms in ${intervalId} from D2 are ${expected}`, () => {
    assert.deepEqual(
      planTomTuning(TOMS, D2, intervalId).map(({ pitch }) => pitch.noteName),
      expected,
    );
  });
}

test('a tom that cannot reach its note stops at the end of its range', () => {
  const [highTom] = planTomTuning([TOMS[0], TOMS[1], { pitchHz: 440 }], D2, 'fourths');
  assert.deepEqual([highTom.tune, highTom.isReachable], [-12, false]);
});

test('an unpitched tom is left out of the plan', () => {
  const [, middleTom] = planTomTuning([TOMS[0], { pitchHz: null }, TOMS[2]], D2, 'fourths');
  assert.equal(middleTom.tune, null);
});
