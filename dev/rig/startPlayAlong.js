/**
 * Strikes a pad once for every beat of the click, stamped exactly `offsetMs` from it (late is
 * positive). Returns the function that stops.
 */
export function startPlayAlong({ module, clock }, { padId, offsetMs = 0, velocity = 100 }) {
  function scheduleHit(beat) {
    // An early hit belongs to the beat after this one.
    const atMs = (offsetMs < 0 ? beat.nextAtMs : beat.atMs) + offsetMs;
    const strikePad = () => module.strikePad(padId, velocity, { atMs });
    clock.setTimeout(strikePad, atMs - module.getUptimeMs());
  }
  module.events.on('beat', scheduleHit);
  return () => module.events.off('beat', scheduleHit);
}
