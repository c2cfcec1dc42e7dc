import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from './module.js';
import { MAX_VELOCITY } from './pads.js';

export const BEATS_PER_BAR = 4;
/** A hit further than this from its beat is a miss. */
export const MISS_THRESHOLD_MS = 150;
/** A shorter run is not saved. */
export const MIN_SESSION_SEC = 10;

const BARS = { min: 1, max: 16, step: 1 };
const VELOCITY = { min: 1, max: MAX_VELOCITY, step: 1 };

/** The numeric settings of exercises. Each is a range for SliderRow. */
// prettier-ignore
export const SETTING_RANGES = {
  tempoBpm: { label: 'Tempo', unit: 'BPM', min: MIN_TEMPO_BPM, max: MAX_TEMPO_BPM, step: 1, defaultValue: 100 },
  durationSec: { label: 'Duration', unit: 's', min: MIN_SESSION_SEC, max: 600, step: 5, defaultValue: 60 },
  audibleBars: { label: 'Bars with click', ...BARS, defaultValue: 2 },
  mutedBars: { label: 'Silent bars', ...BARS, defaultValue: 2 },
  tempoStepBpm: { label: 'Step', unit: 'BPM', min: 1, max: 30, step: 1, defaultValue: 5 },
  barsPerStep: { label: 'Bars per step', ...BARS, defaultValue: 4 },
  minVelocity: { label: 'Softest', ...VELOCITY, defaultValue: 60 },
  maxVelocity: { label: 'Loudest', ...VELOCITY, defaultValue: 90 },
};

export const COMMON_SETTING_NAMES = ['tempoBpm', 'durationSec'];

/** `settingNames` are the exercise's own settings, shown under `settingsTitle`. */
export const EXERCISES = [
  {
    id: 'tempoCheck',
    name: 'Tempo check',
    summary: 'Lock in with the click',
    instructions: 'Play one hit on every click, as close to it as you can.',
    settingNames: [],
  },
  {
    id: 'gapClick',
    name: 'Gap click',
    summary: 'Keep time through silent bars',
    instructions: 'Play one hit on every click, and keep going while the click is silent.',
    settingsTitle: 'Gap',
    settingNames: ['audibleBars', 'mutedBars'],
  },
  {
    id: 'speedBuilder',
    name: 'Speed builder',
    summary: 'Follow a rising tempo',
    instructions: `Play one hit on every click. The tempo rises in steps, up to ${MAX_TEMPO_BPM} BPM.`,
    settingsTitle: 'Speed-up',
    settingNames: ['tempoStepBpm', 'barsPerStep'],
  },
  {
    id: 'dynamics',
    name: 'Dynamics',
    summary: 'Hold an even stroke',
    instructions: 'Play one hit on every click, and keep its velocity inside the target band.',
    settingsTitle: 'Target band',
    settingNames: ['minVelocity', 'maxVelocity'],
  },
];

export const EXERCISES_BY_ID = Object.fromEntries(
  EXERCISES.map((exercise) => [exercise.id, exercise]),
);
