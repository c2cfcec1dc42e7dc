// Equal temperament at A4 = 440 Hz. A note is its MIDI number; a pitch is a fractional note.
import { PARAMETERS } from '../constants/parameters.js';
import { snapValue } from './ranges.js';

// Written with "#", because Montserrat has no sharp sign.
const NOTE_NAMES = ['C', 'C#', 'D', 'D#', 'E', 'F', 'F#', 'G', 'G#', 'A', 'A#', 'B'];
const A4 = { note: 69, hz: 440 };
/** The range is the same for every pad. */
const TUNE = PARAMETERS['kick.tune'];

export function formatNote(note) {
  return `${NOTE_NAMES.at(note % 12)}${Math.floor(note / 12) - 1}`;
}

export function formatCents(cents) {
  if (cents === 0) return '±0¢';
  return `${cents > 0 ? '+' : '\u2212'}${Math.abs(cents)}¢`;
}

/** `{ hz, note, noteName, cents }` of a tuned instrument, or null if it is unpitched or unknown. */
export function getTunedPitch(instrument, tune) {
  if (!instrument?.pitchHz) return null;
  const pitch = toPitch(instrument.pitchHz) + tune;
  // A quarter tone is named after the note on the instrument's side of it.
  const note = tune > 0 ? Math.ceil(pitch - 0.5) : Math.round(pitch);
  return {
    hz: instrument.pitchHz * 2 ** (tune / 12),
    note,
    noteName: formatNote(note),
    cents: Math.round((pitch - note) * 100),
  };
}

/** The tune value closest to `note`, and whether the note is within the tune range. */
export function findTuneForNote(pitchHz, note) {
  const exactTune = note - toPitch(pitchHz);
  const tune = snapValue(TUNE, exactTune);
  return { tune, isReachable: Math.abs(tune - exactTune) <= TUNE.step / 2 };
}

/** Every note that an instrument can be tuned to, lowest first, as `{ note, tune }`. */
export function listReachableNotes(pitchHz) {
  const lowestNote = Math.floor(toPitch(pitchHz) + TUNE.min);
  return Array.from({ length: TUNE.max - TUNE.min + 2 }, (_, index) => lowestNote + index)
    .map((note) => ({ note, ...findTuneForNote(pitchHz, note) }))
    .filter(({ isReachable }) => isReachable);
}

// Rounded to cents, so that a quarter tone gets the same name on every instrument.
function toPitch(hz) {
  return Math.round((A4.note + 12 * Math.log2(hz / A4.hz)) * 100) / 100;
}
