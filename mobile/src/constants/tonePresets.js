// Starting points by pad family. Each is `{ name, description, valuesByField }`.
import { EQ_BANDS } from './parameters.js';

const FLAT_EQ = defineEq(
  'Flat',
  'No boost or cut',
  EQ_BANDS.map(({ defaultHz }) => [defaultHz, 0, 1]),
);
const FLAT_COMPRESSOR = {
  name: 'Flat',
  description: 'No compression',
  valuesByField: { 'comp.on': 0 },
};

// Bands are [Hz, dB, Q], low to high.
// prettier-ignore
export const EQ_PRESETS = {
  kick: [
    defineEq('Punch', 'Tight low end, less box', [[80, 4, 1.2], [320, -5, 1.6], [3000, 3, 1.2], [10000, 0, 1]]),
    defineEq('Deep', 'Round and soft', [[60, 6, 1], [280, -3, 1.2], [2500, 0, 1], [9000, -3, 0.7]]),
    defineEq('Beater', 'Cuts through guitars', [[100, 2, 1.4], [400, -7, 1.2], [4000, 7, 1.4], [10000, 2, 1]]),
    FLAT_EQ,
  ],
  snare: [
    defineEq('Fat', 'More body', [[180, 5, 1.2], [500, -3, 1.6], [3000, 1, 1], [10000, 0, 1]]),
    defineEq('Crack', 'More stick', [[220, 2, 1.4], [450, -4, 1.8], [4500, 5, 1.2], [10000, 2, 0.8]]),
    defineEq('Less ring', 'Tames the shell', [[200, 1.5, 1], [550, -8, 4], [3500, 1.5, 1], [10000, 0, 1]]),
    FLAT_EQ,
  ],
  tom: [
    defineEq('Full', 'For rack toms', [[140, 4, 1.2], [380, -5, 1.4], [5000, 2.5, 1], [10000, 0, 1]]),
    defineEq('Thunder', 'For floor toms', [[75, 5.5, 1.1], [260, -5, 1.4], [5000, 2, 1], [10000, 0, 1]]),
    defineEq('Attack', 'Clear in fast fills', [[110, 1.5, 1.2], [320, -6, 1.2], [5000, 6, 1.2], [10000, 1, 1]]),
    FLAT_EQ,
  ],
  cymbal: [
    defineEq('Shimmer', 'More air', [[120, -9, 0.6], [280, -3, 1], [3000, 0, 1], [11000, 4, 0.7]]),
    defineEq('Smooth', 'Less harsh', [[120, -6, 0.6], [280, -2, 1], [3500, -4, 1.2], [9000, 1, 0.7]]),
    defineEq('Thin', 'Leaves room for the band', [[100, -15, 0.5], [290, -8, 0.8], [3000, 0, 1], [8000, 2, 0.7]]),
    FLAT_EQ,
  ],
  percussion: [
    defineEq('Warm', 'More body', [[180, 3, 1], [500, -2, 1.2], [3000, 0, 1], [10000, -2, 0.7]]),
    defineEq('Bright', 'Sits on top of the kit', [[100, -6, 0.7], [400, -2, 1], [4000, 4, 1], [10000, 3, 0.7]]),
    FLAT_EQ,
  ],
};

// Settings are [threshold dB, ratio, attack ms, release ms, makeup dB].
export const COMPRESSOR_PRESETS = {
  kick: [
    defineCompressor('Even', 'Steadies every stroke', [-16, 4, 10, 120, 3]),
    defineCompressor('Punch', 'Lets the beater through', [-22, 6, 15, 80, 5]),
    defineCompressor('Solid', 'For fast double pedal', [-28, 8, 5, 50, 8]),
    FLAT_COMPRESSOR,
  ],
  snare: [
    defineCompressor('Even', 'Steadies the backbeat', [-16, 4, 8, 150, 3]),
    defineCompressor('Snap', 'Lets the stick through', [-22, 6, 15, 100, 5]),
    defineCompressor('Ghost notes', 'Lifts quiet strokes', [-30, 8, 3, 60, 9]),
    FLAT_COMPRESSOR,
  ],
  tom: [
    defineCompressor('Even', 'Steadies fills', [-16, 4, 12, 180, 3]),
    defineCompressor('Bloom', 'Longer, bigger notes', [-26, 7, 8, 280, 7]),
    FLAT_COMPRESSOR,
  ],
  cymbal: [
    defineCompressor('Gentle', 'Softens the loudest hits', [-14, 2, 20, 300, 1]),
    defineCompressor('Wash', 'Long, even sustain', [-26, 4, 2, 800, 5]),
    FLAT_COMPRESSOR,
  ],
  percussion: [
    defineCompressor('Even', 'Steadies every stroke', [-16, 3, 10, 150, 2]),
    defineCompressor('Up front', 'Loud and close', [-26, 6, 5, 80, 7]),
    FLAT_COMPRESSOR,
  ],
};

function defineEq(name, description, bands) {
  const entries = EQ_BANDS.flatMap(({ id }, index) => {
    const [freqHz, gainDb, q] = bands[index];
    return Object.entries({ freqHz, gainDb, q }).map(([key, value]) => [`eq.${id}.${key}`, value]);
  });
  return { name, description, valuesByField: Object.fromEntries(entries) };
}

function defineCompressor(name, description, [thresholdDb, ratio, attackMs, releaseMs, makeupDb]) {
  const settings = { on: 1, thresholdDb, ratio, attackMs, releaseMs, makeupDb };
  const entries = Object.entries(settings).map(([key, value]) => [`comp.${key}`, value]);
  return { name, description, valuesByField: Object.fromEntries(entries) };
}
