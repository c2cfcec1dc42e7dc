import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from './module.js';
import { MAX_VOLUME } from './stageLimits.js';

export const TEMPO_RANGE = { min: MIN_TEMPO_BPM, max: MAX_TEMPO_BPM, step: 1, unit: 'BPM' };
export const VOLUME_RANGE = { min: 0, max: MAX_VOLUME, step: 1 };

// prettier-ignore
export const TIME_SIGNATURES = ['2/2', '2/4', '3/4', '4/4', '5/4', '6/4', '7/4', '5/8', '6/8', '7/8', '9/8', '12/8'];

export const DEFAULT_SONG = {
  title: '',
  kitSlot: null,
  kitResetCount: null,
  tempoBpm: 120,
  timeSig: '4/4',
  clickOn: true,
  clickVolume: 90,
  chartIds: [],
  trackId: null,
  trackVolume: 100,
  notes: '',
};
