// A range is `{ min, max, step, scale?, unit? }`. Every row of the parameter table is one.

const LOG_SLIDER_POSITIONS = 200;
const MINUS_SIGN = '\u2212';

export function clamp(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

/** The number of steps from `range.min` to `value`, which is also a value's wire form. */
export function toStepIndex(range, value) {
  return Math.round((value - range.min) / range.step);
}

export function fromStepIndex(range, stepIndex) {
  // No step is finer than 0.1, so rounding to tenths removes floating-point error.
  return Math.round((range.min + stepIndex * range.step) * 10) / 10;
}

/** Clamps `value` to the range and rounds it to the nearest step. */
export function snapValue(range, value) {
  return fromStepIndex(range, toStepIndex(range, clamp(value, range.min, range.max)));
}

/** Maps `value` to 0..1 along the range's scale. */
export function toFraction({ min, max, scale }, value) {
  return scale === 'log'
    ? Math.log(value / min) / Math.log(max / min)
    : (value - min) / (max - min);
}

export function fromFraction({ min, max, scale }, fraction) {
  return scale === 'log' ? min * (max / min) ** fraction : min + fraction * (max - min);
}

export function getMaxSliderPosition(range) {
  return range.scale === 'log' ? LOG_SLIDER_POSITIONS : toStepIndex(range, range.max);
}

export function toSliderPosition(range, value) {
  return Math.round(toFraction(range, value) * getMaxSliderPosition(range));
}

export function fromSliderPosition(range, position) {
  return snapValue(range, fromFraction(range, position / getMaxSliderPosition(range)));
}

/** Moves one slider position in `direction` (1 or -1), and never less than one step. */
export function stepValue(range, value, direction) {
  const byPosition = fromSliderPosition(range, toSliderPosition(range, value) + direction);
  const byStep = snapValue(range, value + direction * range.step);
  return direction > 0 ? Math.max(byPosition, byStep) : Math.min(byPosition, byStep);
}

/** Formats without the unit. A range that spans zero shows a plus sign. */
export function formatNumber(range, value) {
  const digits = Math.abs(value).toFixed(range.step < 1 ? 1 : 0);
  if (value < 0) return `${MINUS_SIGN}${digits}`;
  return value > 0 && range.min < 0 ? `+${digits}` : digits;
}

export function formatValue(range, value) {
  const number = formatNumber(range, value);
  if (!range.unit) return number;
  return range.unit === ':1' ? `${number}:1` : `${number} ${range.unit}`;
}
