import {
  BEATS_PER_BAR,
  COMMON_SETTING_NAMES,
  EXERCISES_BY_ID,
  SETTING_RANGES,
} from '../constants/exercises.js';
import { PADS } from '../constants/pads.js';
import { createBeatGrid, findCurrentBeatIndex } from './beatGrid.js';
import { clamp, snapValue } from './ranges.js';

const CLICK_VOLUME = 100;
/** The count-in is as many whole bars as it takes to last this long. */
const MIN_COUNT_IN_MS = 2000;

/** Returns the exercise's settings, each within its range, with defaults for missing ones. */
export function normalizeSettings(exerciseId, settings = {}) {
  const names = [...COMMON_SETTING_NAMES, ...EXERCISES_BY_ID[exerciseId].settingNames];
  const entries = names.map((name) => {
    const range = SETTING_RANGES[name];
    const value = settings[name];
    return [name, Number.isFinite(value) ? snapValue(range, value) : range.defaultValue];
  });
  return { ...Object.fromEntries(entries), padIds: settings.padIds ?? PADS.map(({ id }) => id) };
}

/** Sets one value. An edge of the velocity band that passes the other edge moves it too. */
export function updateSetting(settings, name, value) {
  const updated = { ...settings, [name]: value };
  if (name === 'minVelocity') updated.maxVelocity = Math.max(settings.maxVelocity, value);
  if (name === 'maxVelocity') updated.minVelocity = Math.min(settings.minVelocity, value);
  return updated;
}

/** Returns the message for the user if an exercise cannot start with `settings`, or else null. */
export function getSettingsError({ padIds }) {
  return padIds.length === 0 ? 'Choose at least one pad.' : null;
}

/** Derives all that running and scoring an exercise need from its normalized `settings`. */
export function createExercisePlan(exerciseId, settings) {
  const { tempoBpm, durationSec, padIds, minVelocity, maxVelocity } = settings;
  const { audibleBars = 1, mutedBars = 0, tempoStepBpm = 0, barsPerStep = 1 } = settings;
  const barMs = (BEATS_PER_BAR * 60_000) / tempoBpm;
  const durationMs = durationSec * 1000;
  const click = {
    tempoBpm,
    beatsPerBar: BEATS_PER_BAR,
    volume: CLICK_VOLUME,
    countInBars: Math.ceil(MIN_COUNT_IN_MS / barMs),
    audibleBars,
    mutedBars,
    tempoStepBpm,
    barsPerStep,
  };
  return {
    exerciseId,
    padIds,
    durationMs,
    click,
    beats: createBeatGrid(click, durationMs),
    velocityBand: exerciseId === 'dynamics' ? { min: minVelocity, max: maxVelocity } : null,
  };
}

/** What a run shows at `elapsedMs`, which is negative during the count-in. */
export function getProgress({ beats, click, durationMs }, elapsedMs) {
  const beatIndex = findCurrentBeatIndex(beats, elapsedMs);
  const { tempoBpm, isMuted } = beats[beatIndex];
  const playedMs = clamp(elapsedMs, 0, durationMs);
  return {
    countdown: Math.max(0, click.countInBars * BEATS_PER_BAR - beatIndex),
    beatInBar: beatIndex % BEATS_PER_BAR,
    tempoBpm,
    isMuted,
    remainingSec: Math.ceil((durationMs - playedMs) / 1000),
    elapsedFraction: playedMs / durationMs,
  };
}
