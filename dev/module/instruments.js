// The virtual module's sound set. Each category is every style in every size.

// A size is `[label, fundamental in Hz or null]`.
// prettier-ignore
const CATEGORY_TABLE = {
  Kick: {
    styles: ['Acrylic Kick', 'Birch Kick', 'Felt Kick', 'Jazz Kick', 'Mahogany Kick', 'Maple Kick', 'Metal Kick', 'Oak Kick', 'Vintage Kick'],
    sizes: [['18"', 58], ['20"', 49], ['22"', 43.65], ['24"', 36.71]],
  },
  Snare: {
    styles: ['Aluminium Snare', 'Birch Snare', 'Black Nickel', 'Brass Snare', 'Bronze Deep', 'Brush Snare', 'Copper Snare', 'Fat Ballad', 'Maple Snare', 'Oak Snare', 'Rim Crack', 'Steel Snare', 'Vintage Snare', 'Walnut Snare'],
    sizes: [['13"', 220], ['14"', 196], ['15"', 174.61]],
    // Semitones from the size's fundamental, repeated over the styles.
    detunes: [1, 0, -1, 0, -1, 0, 1, -1, 0],
  },
  Tom: {
    styles: ['Acrylic Tom', 'Birch Tom', 'Concert Tom', 'Jazz Tom', 'Mahogany Tom', 'Maple Tom', 'Oak Tom', 'Vintage Tom'],
    sizes: [['8"', 196], ['10"', 138.59], ['12"', 116], ['13"', 103.83], ['14"', 92.5], ['16"', 73.42], ['18"', 65.41]],
  },
  'Hi-hat': {
    styles: ['Bright Hats', 'Crisp Hats', 'Dark Hats', 'Dry Hats', 'Fusion Hats', 'Heavy Hats', 'Jazz Hats', 'Studio Hats'],
    sizes: [['13"', null], ['14"', null], ['15"', null]],
  },
  Crash: {
    styles: ['Bright Crash', 'China', 'Dark Crash', 'Dry Crash', 'Heavy Crash', 'Jazz Crash', 'Studio Crash', 'Thin Crash', 'Trash Crash'],
    sizes: [['16"', null], ['17"', null], ['18"', null], ['20"', null]],
  },
  Ride: {
    styles: ['Bright Ride', 'Dark Ride', 'Dry Ride', 'Flat Ride', 'Heavy Ride', 'Jazz Ride', 'Sizzle Ride', 'Studio Ride'],
    sizes: [['20"', null], ['21"', null], ['22"', null], ['24"', null]],
  },
  Percussion: {
    styles: ['Bongo', 'Cajon', 'Conga', 'Darbuka', 'Djembe', 'Frame Drum', 'Tabla', 'Timbale'],
    sizes: [['Low', 164.81], ['Mid', 220], ['High', 293.66]],
  },
  'Bells and blocks': {
    styles: ['Agogo', 'Cha-cha Bell', 'Claves', 'Mambo Bell', 'Rock Cowbell', 'Temple Block', 'Wood Block'],
    sizes: [['Low', 440], ['Mid', 554.37], ['High', 783.99]],
  },
  Shakers: {
    styles: ['Cabasa', 'Egg Shaker', 'Hand Clap', 'Maracas', 'Sleigh Bells', 'Stack', 'Tambourine'],
    sizes: [['Tight', null], ['Loose', null]],
  },
  Electronic: {
    styles: ['Analog Drum', 'Blip', 'Disco Tom', 'FM Drum', 'Hex Pad', 'Laser', 'Sine Drop', 'Zap'],
    sizes: [['Sub', 49], ['Low', 82.41], ['Mid', 130.81], ['High', 220]],
  },
};

/** `{ id, category, name, pitchHz }`, grouped by category. */
export const INSTRUMENTS = Object.entries(CATEGORY_TABLE)
  .flatMap(([category, { styles, sizes, detunes = [0] }]) =>
    styles.flatMap((style, styleIndex) => {
      const pitchRatio = 2 ** (detunes[styleIndex % detunes.length] / 12);
      return sizes.map(([size, pitchHz]) => ({
        category,
        name: `${style} ${size}`,
        pitchHz: pitchHz && Math.round(pitchHz * pitchRatio * 100) / 100,
      }));
    }),
  )
  .map((instrument, index) => ({ id: index + 1, ...instrument }));

/** The sound set extended to `count` instruments with numbered variants, for benchmarks. */
export function createLargeInstrumentSet(count) {
  return Array.from({ length: Math.max(count, INSTRUMENTS.length) }, (_, index) => {
    const original = INSTRUMENTS[index % INSTRUMENTS.length];
    const variant = Math.floor(index / INSTRUMENTS.length) + 1;
    const name = variant === 1 ? original.name : `${original.name} Mk${variant}`;
    return { ...original, id: index + 1, name };
  });
}
