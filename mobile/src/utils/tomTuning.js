import { findTuneForNote, getTunedPitch } from './pitch.js';

/** From the floor tom upward. */
export const TOM_PAD_IDS = ['tom3', 'tom2', 'tom1'];

/** `semitones` above the floor tom, in the order of TOM_PAD_IDS. */
export const TOM_INTERVALS = [
  { id: 'thirds', name: 'Thirds', semitones: [0, 4, 8] },
  { id: 'fourths', name: 'Fourths', semitones: [0, 5, 10] },
  { id: 'fifths', name: 'Fifths', semitones: [0, 7, 14] },
  { id: 'majorChord', name: 'Major chord', semitones: [0, 4, 7] },
];

/**
 * Plans the three toms, highest first, as `{ padId, targetNote, tune, pitch, isReachable }`.
 * `instruments` is in the order of TOM_PAD_IDS. An unpitched tom has a null `tune` and `pitch`.
 */
export function planTomTuning(instruments, floorNote, intervalId) {
  const { semitones } = TOM_INTERVALS.find(({ id }) => id === intervalId);
  return TOM_PAD_IDS.map((padId, index) => {
    const instrument = instruments[index];
    const targetNote = floorNote + semitones[index];
    if (!instrument?.pitchHz)
      return { padId, targetNote, tune: null, pitch: null, isReachable: false };
    const { tune, isReachable } = findTuneForNote(instrument.pitchHz, targetNote);
    return { padId, targetNote, tune, pitch: getTunedPitch(instrument, tune), isReachable };
  }).reverse();
}
