import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createExercisePlan, normalizeSettings } from 'lugtone-mobile/src/utils/exercisePlan.js';
import { classifyHit, scoreRun } from 'lugtone-mobile/src/utils/scoring.js';

function createPlan(exerciseId, settings) {
  const requested = { tempoBpm: 100, durationSec: 10, ...settings };
  return createExercisePlan(exerciseId, normalizeSettings(exerciseId, requested));
}

/** `timesMs` count from the first beat after the count-in. */
function scoreTimes(plan, timesMs) {
  const hits = timesMs.map((timeMs) => ({ timeMs, velocity: 100 }));
  return scoreRun(plan, hits);
}

describe('Tempo check, with beats at 0, 600, ... 9,600 ms', () => {
  const plan = createPlan('tempoCheck');

  test('hits on their beats score 100', () => {
    assert.equal(scoreTimes(plan, [0, 600, 9600]).score, 100);
  });

  test('early and late hits do not cancel in the score', () => {
    // (20 + 20 + 5) / 3 = 15 ms.
    assert.equal(scoreTimes(plan, [20, 580, 1205]).score, 70);
  });

  test('the mean offset is signed and rounded to 0.1 ms', () => {
    assert.equal(scoreTimes(plan, [20, 580, 1195]).meanOffsetMs, -1.7);
  });

  for (const [offsetMs, expected] of [
    [49, 2],
    [50, 0],
    [51, 0],
  ]) {
    test(`an offset of ${offsetMs} ms scores ${expected}`, () => {
      assert.equal(scoreTimes(plan, [600 + offsetMs]).score, expected);
    });
  }

  test('a miss stays in the mean and in the hit count', () => {
    // 200 / 5 = 40 ms.
    const { score, hits, misses } = scoreTimes(plan, [0, 600, 1200, 1800, 2600]);
    assert.deepEqual({ score, hits, misses }, { score: 20, hits: 5, misses: 1 });
  });

  test('hits on the count-in are ignored', () => {
    assert.equal(scoreTimes(plan, [-3000, -2400, -600, -301]).hits, 0);
  });

  test('an early hit for the first beat counts', () => {
    assert.equal(scoreTimes(plan, [-30]).score, 40);
  });

  test('a hit nearest to a beat after the end is ignored', () => {
    assert.equal(scoreTimes(plan, [9901, 10_200, 12_000]).hits, 0);
  });
});

test('Gap click scores the hits of muted bars', () => {
  const plan = createPlan('gapClick', { tempoBpm: 120, audibleBars: 1, mutedBars: 1 });
  // The second bar drifts: (0 * 4 + 8 + 16 + 24 + 32) / 8 = 10 ms.
  assert.equal(scoreTimes(plan, [0, 500, 1000, 1500, 2008, 2516, 3024, 3532]).score, 80);
});

describe('Speed builder', () => {
  test('hits are measured against the raised tempo', () => {
    const plan = createPlan('speedBuilder', { tempoBpm: 100, tempoStepBpm: 25, barsPerStep: 1 });
    // Bars start at 0, 2,400 and 4,320 ms, with beats of 600, 480 and 400 ms: (3 + 6 + 9) / 3.
    assert.equal(scoreTimes(plan, [603, 2874, 4729]).score, 88);
  });

  test('the tempo stops rising at 300 BPM', () => {
    const plan = createPlan('speedBuilder', { tempoBpm: 250, tempoStepBpm: 30, barsPerStep: 1 });
    assert.deepEqual([...new Set(plan.beats.map(({ tempoBpm }) => tempoBpm))], [250, 280, 300]);
  });
});

describe('Dynamics', () => {
  const plan = createPlan('dynamics', { minVelocity: 60, maxVelocity: 90 });
  const hits = [59, 60, 75, 90, 91].map((velocity, index) => ({
    timeMs: index * 600 + 80,
    velocity,
  }));

  test('the score is the percentage of hits in the band, edges included', () => {
    assert.equal(scoreRun(plan, hits).score, 60);
  });

  test('the graph holds velocities', () => {
    assert.deepEqual(scoreRun(plan, hits).graph.slice(0, 6), [59, 60, 75, 90, 91, null]);
  });
});

for (const exerciseId of ['tempoCheck', 'gapClick', 'speedBuilder', 'dynamics']) {
  const plan = createPlan(exerciseId);

  test(`${exerciseId}: 150 ms early or late is no miss`, () => {
    assert.equal(scoreTimes(plan, [450, 6150]).misses, 0);
  });

  test(`${exerciseId}: 151 ms early or late is a miss`, () => {
    assert.equal(scoreTimes(plan, [449, 6151]).misses, 2);
  });

  test(`${exerciseId}: no hits scores 0`, () => {
    assert.deepEqual(scoreTimes(plan, []), {
      score: 0,
      meanOffsetMs: 0,
      hits: 0,
      misses: 0,
      beatCount: 17,
      graph: new Array(17).fill(null),
    });
  });
}

describe('the graph', () => {
  test('a short run has the offset of each beat, or null', () => {
    const { graph } = scoreTimes(createPlan('tempoCheck'), [4, 1193]);
    assert.deepEqual(graph.slice(0, 4), [4, null, -7, null]);
  });

  test('a long run keeps the least accurate hit of each group of beats', () => {
    // 1,200 beats make 60 groups of 20 beats, or 10 s.
    const plan = createPlan('tempoCheck', { tempoBpm: 120, durationSec: 600 });
    const { graph } = scoreTimes(plan, [10, 470, 9520, 599_505]);
    assert.deepEqual(graph, [-30, ...new Array(58).fill(null), 5]);
  });
});

describe('the verdict on a hit', () => {
  test('follows its offset without a velocity band', () => {
    const verdicts = [-151, -6, -5, 5, 6, 150].map((offsetMs) => classifyHit({ offsetMs }, null));
    assert.deepEqual(verdicts, ['miss', 'early', 'onTime', 'onTime', 'late', 'late']);
  });

  test('follows its velocity with a velocity band', () => {
    const band = { min: 60, max: 90 };
    const verdicts = [59, 60, 90, 91].map((velocity) => classifyHit({ velocity }, band));
    assert.deepEqual(verdicts, ['soft', 'inBand', 'inBand', 'loud']);
  });
});
