// A direction is 1 for the next page, -1 for the previous page and 0 for neither.
const TAP_ZONE_FRACTION = 0.4;
const MIN_SWIPE_DISTANCE = 48;

export function getTapDirection(x, width) {
  if (x < width * TAP_ZONE_FRACTION) return -1;
  return x > width * (1 - TAP_ZONE_FRACTION) ? 1 : 0;
}

/** `start` and `end` are `{ pageX, pageY }`. */
export function getSwipeDirection(start, end) {
  const distanceX = start.pageX - end.pageX;
  const minDistance = Math.max(MIN_SWIPE_DISTANCE, Math.abs(start.pageY - end.pageY));
  return Math.abs(distanceX) >= minDistance ? Math.sign(distanceX) : 0;
}
