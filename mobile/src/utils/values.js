// "Values" and "changes" are both plain objects that map parameter ids to numbers.
import { PADS } from '../constants/pads.js';
import { PARAMETERS } from '../constants/parameters.js';

export function filterValues(values, predicate) {
  return Object.fromEntries(Object.entries(values).filter(([id, value]) => predicate(id, value)));
}

export function pickValues(values, ids) {
  return Object.fromEntries(ids.map((id) => [id, values[id]]));
}

export function countValues(values) {
  return Object.keys(values).length;
}

/** The kit parameters of `values` that differ from `savedValues`. */
export function diffKit(values, savedValues) {
  return filterValues(
    values,
    (id, value) => PARAMETERS[id].isKitParameter && value !== savedValues[id],
  );
}

/** Turns `{ tune: 2 }` into `{ 'snare.tune': 2 }`. */
export function prefixFields(groupId, valuesByField) {
  return Object.fromEntries(
    Object.entries(valuesByField).map(([field, value]) => [`${groupId}.${field}`, value]),
  );
}

export function getDefaultValues(parameters) {
  return Object.fromEntries(parameters.map(({ id, defaultValue }) => [id, defaultValue]));
}

/** Whether a pad is muted, or left out by another pad's solo. Mute beats solo. */
export function isPadSilenced(values, padId) {
  const hasSolo = PADS.some(({ id }) => values[`${id}.solo`] === 1);
  return values[`${padId}.mute`] === 1 || (hasSolo && values[`${padId}.solo`] !== 1);
}
