import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Simulation } from 'lugtone-dev/simulation/Simulation.js';
import { recordEvents } from '../support/recorders.js';

async function recordBeats(settings, beatCount) {
  const simulation = await Simulation.startConnected();
  const beats = recordEvents(simulation, 'beat');
  simulation.app.link.startClick({ tempoBpm: 120, beatsPerBar: 2, volume: 90, ...settings });
  await simulation.clock.advanceUntil(() => beats.length === beatCount);
  return beats;
}

test('beat stamps do not drift at a tempo with a fractional interval', async () => {
  const beats = await recordBeats({ tempoBpm: 70 }, 71);
  assert.equal(beats[70].atMs - beats[0].atMs, 60_000);
});

test('muted bars follow the count-in and the audible bars', async () => {
  const beats = await recordBeats({ countInBars: 1, audibleBars: 1, mutedBars: 2 }, 10);
  assert.deepEqual(
    beats.map(({ isMuted }) => Number(isMuted)),
    [0, 0, 0, 0, 1, 1, 1, 1, 0, 0],
  );
});

test('the tempo rises on bar lines and stops at 300', async () => {
  const beats = await recordBeats({ tempoBpm: 285, tempoStepBpm: 10 }, 8);
  assert.deepEqual(
    beats.map(({ tempoBpm }) => tempoBpm),
    [285, 285, 295, 295, 300, 300, 300, 300],
  );
});

test('of reordered click commands, the last one sent wins', async () => {
  const simulation = await Simulation.startConnected();
  simulation.radio.setFaults({ delayRate: 1, maxDelayMs: 500 });

  const starts = [100, 110, 120, 130, 140].map((tempoBpm) =>
    simulation.app.link.startClick({ tempoBpm, beatsPerBar: 4, volume: 90 }),
  );
  await simulation.clock.waitFor(Promise.allSettled(starts));

  assert.equal(simulation.module.click.tempoBpm, 140);
});

test('a repeated hit packet is one hit', async () => {
  const simulation = await Simulation.startConnected();
  const hits = recordEvents(simulation, 'hit');
  simulation.radio.setFaults({ duplicateRate: 1 });

  simulation.module.strikePad('ride', 90, { atMs: 5000 });
  await simulation.clock.advance(100);

  assert.deepEqual(hits, [{ padId: 'ride', velocity: 90, atMs: 5000, isAudition: false }]);
});
