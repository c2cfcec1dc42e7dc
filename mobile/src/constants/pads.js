/** The module's pads, in wire order. `family` selects a pad's EQ and compressor presets. */
export const PADS = [
  { id: 'kick', name: 'Kick', family: 'kick' },
  { id: 'snare', name: 'Snare', family: 'snare' },
  { id: 'tom1', name: 'Tom 1', family: 'tom' },
  { id: 'tom2', name: 'Tom 2', family: 'tom' },
  { id: 'tom3', name: 'Tom 3', family: 'tom' },
  { id: 'hihat', name: 'Hi-hat', family: 'cymbal' },
  { id: 'crash', name: 'Crash', family: 'cymbal' },
  { id: 'ride', name: 'Ride', family: 'cymbal' },
  { id: 'aux', name: 'Aux', family: 'percussion' },
];

export const PADS_BY_ID = Object.fromEntries(PADS.map((pad) => [pad.id, pad]));

export const MAX_VELOCITY = 127;
