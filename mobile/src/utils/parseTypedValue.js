import { formatValue, snapValue } from './ranges.js';
import { toAsciiPunctuation } from './text.js';

/** For each unit, the other spellings that are accepted and their factor. */
const UNIT_ALIASES = {
  Hz: { hertz: 1 },
  st: { semitone: 1, semitones: 1, semi: 1 },
  ms: { msec: 1, s: 1000, sec: 1000 },
  s: {
    sec: 1,
    secs: 1,
    second: 1,
    seconds: 1,
    ms: 0.001,
    min: 60,
    mins: 60,
    minute: 60,
    minutes: 60,
  },
  ':1': { to1: 1 },
};

const NUMBER_PATTERN = /^([+-]?) ?([\d.,][\d.,' ]*)(?:(k)(\d*))?(.*)$/;
const PLAIN_DIGITS = /^(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_DIGITS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_DIGITS = /^\d{1,3}([.,' ])\d{3}(?:\1\d{3})*(?:(?!\1)[.,]\d+)?$/;

/**
 * Parses a number as people type it, then snaps and clamps it to `range`.
 * Returns `{ value }`, or `{ error }` with a message for the user.
 */
export function parseTypedValue(range, text) {
  const limits = `${formatValue(range, range.min)} to ${formatValue(range, range.max)}`;
  const notANumber = { error: `That is not a number. Type a value from ${limits}.` };

  const normalized = normalizeText(text);
  const match = NUMBER_PATTERN.exec(range.unit === 's' ? convertClockTime(normalized) : normalized);
  if (!match) return notANumber;
  const [, sign, paddedDigits, kiloSuffix, kiloDecimals, unitText] = match;
  // "1k5" is shorthand for 1.5k.
  const digits = paddedDigits.trim() + (kiloDecimals ? `.${kiloDecimals}` : '');

  const magnitude = parseDigits(digits);
  if (magnitude === null) return notANumber;
  if (!kiloSuffix && AMBIGUOUS_DIGITS.test(digits)) {
    const asThousands = digits.replace(/[.,]/, '');
    return { error: `${digits} could mean ${asThousands} or ${magnitude}. Type one of those.` };
  }

  const unitFactor = getUnitFactor(range.unit ?? '', unitText.replaceAll(' ', ''));
  if (unitFactor === null) {
    return { error: `“${unitText.trim()}” is not this value’s unit. Type ${limits}.` };
  }
  const value = magnitude * (kiloSuffix ? 1000 : 1) * unitFactor;
  return { value: snapValue(range, sign === '-' ? -value : value) };
}

function normalizeText(text) {
  return toAsciiPunctuation(text.normalize('NFKC')).toLowerCase().replace(/\s+/g, ' ').trim();
}

/** Turns "2:30" into "150". */
function convertClockTime(text) {
  return text.replace(
    /^(\d+):([0-5]\d)$/,
    (_, minutes, seconds) => Number(minutes) * 60 + Number(seconds),
  );
}

function parseDigits(digits) {
  const groupSeparator = PLAIN_DIGITS.test(digits) ? '' : GROUPED_DIGITS.exec(digits)?.[1];
  if (groupSeparator === undefined) return null;
  return Number(digits.replaceAll(groupSeparator, '').replace(',', '.'));
}

function getUnitFactor(unit, typedUnit) {
  if (typedUnit === '' || typedUnit === unit.toLowerCase()) return 1;
  const aliases = UNIT_ALIASES[unit] ?? {};
  return Object.hasOwn(aliases, typedUnit) ? aliases[typedUnit] : null;
}
