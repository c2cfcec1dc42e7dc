// The 100 factory kits: ten shell sets, each in ten settings.
import { KIT_PARAMETERS } from 'lugtone-mobile/src/constants/parameters.js';
import { getDefaultValues } from 'lugtone-mobile/src/utils/values.js';
import { INSTRUMENTS } from './instruments.js';

// prettier-ignore
const SHELL_SETS = [
  { name: 'Birch', shell: 'Birch', snare: 'Birch Snare', cymbals: 'Bright', aux: 'Tambourine Tight' },
  { name: 'Maple', shell: 'Maple', snare: 'Maple Snare', cymbals: 'Dark', aux: 'Rock Cowbell Mid' },
  { name: 'Oak', shell: 'Oak', snare: 'Oak Snare', cymbals: 'Heavy', aux: 'Stack Tight' },
  { name: 'Acrylic', shell: 'Acrylic', snare: 'Aluminium Snare', cymbals: 'Bright', aux: 'Hand Clap Tight' },
  { name: 'Mahogany', shell: 'Mahogany', snare: 'Fat Ballad', cymbals: 'Dry', aux: 'Conga Mid' },
  { name: 'Jazz', shell: 'Jazz', snare: 'Brush Snare', cymbals: 'Jazz', aux: 'Wood Block Mid' },
  { name: 'Vintage', shell: 'Vintage', snare: 'Vintage Snare', cymbals: 'Dark', aux: 'Maracas Loose' },
  { name: 'Steel', shell: 'Birch', snare: 'Steel Snare', cymbals: 'Heavy', aux: 'China 18"' },
  { name: 'Bronze', shell: 'Oak', snare: 'Bronze Deep', cymbals: 'Studio', aux: 'Timbale High' },
  { name: 'Hybrid', shell: 'Maple', snare: 'Rim Crack', cymbals: 'Dry', aux: 'Sine Drop Sub' },
];

const SETTINGS = [
  { name: 'Classic', tune: 0, decay: 55 },
  { name: 'Studio', tune: 0, decay: 60 },
  { name: 'Arena', tune: -1, decay: 85 },
  { name: 'Tight', tune: 2, decay: 30 },
  { name: 'Deep', tune: -3, decay: 70 },
  { name: 'Club', tune: 1, decay: 50 },
  { name: 'Dry', tune: -1, decay: 20 },
  { name: 'Open', tune: 1.5, decay: 90 },
  { name: 'Garage', tune: -0.5, decay: 65 },
  { name: 'Funk', tune: 3, decay: 35 },
];

const INSTRUMENT_IDS_BY_NAME = new Map(INSTRUMENTS.map(({ id, name }) => [name, id]));
const DEFAULT_VALUES = getDefaultValues(KIT_PARAMETERS);

export function getFactoryName(slot) {
  const { setting, shellSet } = getRecipe(slot);
  return `${setting.name} ${shellSet.name}`;
}

export function createFactoryValues(slot) {
  const { setting, shellSet } = getRecipe(slot);
  const drums = {
    kick: `${shellSet.shell} Kick 22"`,
    snare: `${shellSet.snare} 14"`,
    tom1: `${shellSet.shell} Tom 10"`,
    tom2: `${shellSet.shell} Tom 12"`,
    tom3: `${shellSet.shell} Tom 16"`,
  };
  const otherPads = {
    hihat: `${shellSet.cymbals} Hats 14"`,
    crash: `${shellSet.cymbals} Crash 18"`,
    ride: `${shellSet.cymbals} Ride 22"`,
    aux: shellSet.aux,
  };

  const values = { ...DEFAULT_VALUES };
  for (const [padId, name] of Object.entries({ ...drums, ...otherPads })) {
    values[`${padId}.instrumentId`] = INSTRUMENT_IDS_BY_NAME.get(name);
  }
  for (const padId of Object.keys(drums)) {
    values[`${padId}.tune`] = setting.tune;
    values[`${padId}.decay`] = setting.decay;
  }
  return values;
}

function getRecipe(slot) {
  return {
    setting: SETTINGS[Math.floor((slot - 1) / SHELL_SETS.length)],
    shellSet: SHELL_SETS[(slot - 1) % SHELL_SETS.length],
  };
}
