// A beat grid is an array of `{ timeMs, tempoBpm, isMuted }`, indexed like the module's beat
// reports. `timeMs` is 0 at the first beat after the count-in.
import { MAX_TEMPO_BPM } from '../constants/module.js';

/**
 * The beats that the module plays for the `startClick` settings `click` (see docs/protocol.md),
 * through the first one at or after `durationMs`.
 */
export function createBeatGrid(click, durationMs) {
  const { beatsPerBar, countInBars, audibleBars, mutedBars, tempoStepBpm, barsPerStep } = click;
  const countInMs = Math.round((countInBars * beatsPerBar * 60_000) / click.tempoBpm);
  const beats = [];
  let exactMs = 0;
  do {
    const barIndex = Math.max(0, Math.floor(beats.length / beatsPerBar) - countInBars);
    const stepCount = Math.floor(barIndex / barsPerStep);
    const tempoBpm = Math.min(MAX_TEMPO_BPM, click.tempoBpm + stepCount * tempoStepBpm);
    const isMuted = barIndex % (audibleBars + mutedBars) >= audibleBars;
    beats.push({ timeMs: Math.round(exactMs) - countInMs, tempoBpm, isMuted });
    exactMs += 60_000 / tempoBpm;
  } while (beats.at(-1).timeMs < durationMs);
  return beats;
}

/** The index of the last beat at or before `timeMs`, or 0 if there is none. */
export function findCurrentBeatIndex(beats, timeMs) {
  let low = 0;
  let high = beats.length - 1;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (beats[middle].timeMs <= timeMs) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The index of the beat closest to `timeMs`. A tie goes to the earlier beat. */
export function findNearestBeatIndex(beats, timeMs) {
  const index = findCurrentBeatIndex(beats, timeMs);
  const nextBeat = beats[index + 1];
  return nextBeat && nextBeat.timeMs - timeMs < timeMs - beats[index].timeMs ? index + 1 : index;
}
