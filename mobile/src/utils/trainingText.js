/** `formatOffset(-12)` is "12 ms early". */
export function formatOffset(offsetMs) {
  if (offsetMs === 0) return '0 ms';
  return `${Math.abs(offsetMs)} ms ${offsetMs < 0 ? 'early' : 'late'}`;
}

export function formatVelocityBand({ min, max }) {
  return `${min} to ${max}`;
}
