import { MAX_KIT_NAME_LENGTH } from '../constants/module.js';
import { toAsciiPunctuation } from './text.js';

/** Returns `{ value }` with the name as the module stores it, or `{ error }` for the user. */
export function parseKitName(text) {
  const name = toAsciiPunctuation(text).trim();
  if (name === '') return { error: 'Give the kit a name.' };

  const unsupported = /[^\x20-\x7e]/u.exec(name.normalize('NFC'));
  if (unsupported) {
    return {
      error: `The module cannot show “${unsupported[0]}”. Use plain letters, digits and punctuation.`,
    };
  }
  if (name.length > MAX_KIT_NAME_LENGTH) {
    return {
      error: `A kit name has at most ${MAX_KIT_NAME_LENGTH} characters. This one has ${name.length}.`,
    };
  }
  return { value: name };
}

/** Formats a slot number as the module's display does: `012`. */
export function formatSlot(slot) {
  return String(slot).padStart(3, '0');
}
