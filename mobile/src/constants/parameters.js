// The parameter table. Clamping, formatting, typed entry, sliders, the codec, diffs and undo all
// derive from it. Row order fixes wire addresses: append rows, and raise PROTOCOL_VERSION.
import { PADS } from './pads.js';
import { ROUTE_OUTPUTS, ROUTE_SOURCES } from './routing.js';

export const EQ_BANDS = [
  { id: 'low', name: 'Low', defaultHz: 100 },
  { id: 'lowMid', name: 'Low-mid', defaultHz: 400 },
  { id: 'highMid', name: 'High-mid', defaultHz: 2500 },
  { id: 'high', name: 'High', defaultHz: 10000 },
];

const SWITCH = { kind: 'switch', min: 0, max: 1, defaultValue: 0 };
const LEVEL = { min: 0, max: 127 };
// The full byte range, so that a type added by newer firmware is kept.
const EFFECT_TYPE = { kind: 'option', min: 0, max: 255, defaultValue: 0 };

// prettier-ignore
const EQ_ROWS = EQ_BANDS.flatMap(({ id, name, defaultHz }) => [
  { field: `eq.${id}.freqHz`, label: `${name} frequency`, unit: 'Hz', min: 20, max: 20000, scale: 'log', defaultValue: defaultHz },
  { field: `eq.${id}.gainDb`, label: `${name} gain`, unit: 'dB', min: -15, max: 15, step: 0.5, defaultValue: 0 },
  { field: `eq.${id}.q`, label: `${name} Q`, min: 0.3, max: 10, step: 0.1, scale: 'log', defaultValue: 1 },
]);

// prettier-ignore
const COMPRESSOR_ROWS = [
  { field: 'comp.on', label: 'Compressor', ...SWITCH },
  { field: 'comp.thresholdDb', label: 'Threshold', unit: 'dB', min: -40, max: 0, defaultValue: -18 },
  { field: 'comp.ratio', label: 'Ratio', unit: ':1', min: 1, max: 20, step: 0.1, scale: 'log', defaultValue: 4 },
  { field: 'comp.attackMs', label: 'Attack', unit: 'ms', min: 0.1, max: 100, step: 0.1, scale: 'log', defaultValue: 8 },
  { field: 'comp.releaseMs', label: 'Release', unit: 'ms', min: 10, max: 1000, scale: 'log', defaultValue: 120 },
  { field: 'comp.makeupDb', label: 'Makeup gain', unit: 'dB', min: 0, max: 24, step: 0.5, defaultValue: 0 },
];

// prettier-ignore
const PAD_ROWS = [
  { field: 'instrumentId', label: 'Instrument', kind: 'instrument', min: 0, max: 65535, defaultValue: 1 },
  { field: 'tune', label: 'Tune', unit: 'st', min: -12, max: 12, step: 0.5, defaultValue: 0 },
  { field: 'decay', label: 'Decay', min: 0, max: 100, defaultValue: 60 },
  { field: 'level', label: 'Level', ...LEVEL, defaultValue: 100 },
  { field: 'pan', label: 'Pan', min: -64, max: 63, defaultValue: 0 },
  { field: 'mute', label: 'Mute', ...SWITCH },
  { field: 'solo', label: 'Solo', ...SWITCH },
  ...EQ_ROWS,
  ...COMPRESSOR_ROWS,
];

// prettier-ignore
const EFFECT_ROWS = [
  { field: 'ambienceOn', label: 'Ambience', ...SWITCH },
  { field: 'ambienceType', label: 'Ambience type', ...EFFECT_TYPE, options: ['Booth', 'Studio', 'Wood room', 'Club', 'Arena'] },
  { field: 'ambienceLevel', label: 'Ambience level', ...LEVEL, defaultValue: 40 },
  { field: 'reverbOn', label: 'Reverb', ...SWITCH },
  { field: 'reverbType', label: 'Reverb type', ...EFFECT_TYPE, options: ['Room', 'Hall', 'Plate', 'Spring', 'Gated'] },
  { field: 'reverbLevel', label: 'Reverb level', ...LEVEL, defaultValue: 30 },
  { field: 'reverbTime', label: 'Reverb time', unit: 's', min: 0.1, max: 10, step: 0.1, defaultValue: 1.5 },
];

const MASTER_ROWS = [{ field: 'eqOn', label: 'EQ', ...SWITCH }, ...EQ_ROWS, ...COMPRESSOR_ROWS];

const MODULE_ROWS = [
  { field: 'masterLevel', label: 'Master level', ...LEVEL, defaultValue: 100 },
  ...ROUTE_SOURCES.flatMap((source) => ROUTE_OUTPUTS.map((output) => defineRoute(source, output))),
];

/** Saved with a kit. */
export const KIT_PARAMETERS = [
  ...PADS.flatMap((pad, padIndex) => defineGroup(pad, padIndex, PAD_ROWS)),
  ...defineGroup({ id: 'effects' }, 0x10, EFFECT_ROWS),
  ...defineGroup({ id: 'master', name: 'Master' }, 0x11, MASTER_ROWS),
];

/** Stored by the module as soon as they change. */
export const MODULE_PARAMETERS = defineGroup({ id: 'module' }, 0x20, MODULE_ROWS);

/** Every parameter by its id, `<groupId>.<field>`: `snare.tune`, `master.eq.low.gainDb`. */
export const PARAMETERS = Object.fromEntries(
  [...KIT_PARAMETERS, ...MODULE_PARAMETERS].map((parameter) => [parameter.id, parameter]),
);

function defineGroup(group, groupCode, rows) {
  return rows.map((row, rowIndex) => ({
    kind: 'number',
    unit: '',
    step: 1,
    scale: 'linear',
    ...row,
    id: `${group.id}.${row.field}`,
    groupId: group.id,
    groupName: group.name,
    isKitParameter: group.id !== 'module',
    address: (groupCode << 8) | rowIndex,
  }));
}

function defineRoute(source, output) {
  const isLocked = source.onlyOutputId !== undefined && source.onlyOutputId !== output.id;
  return {
    field: `route.${source.id}.${output.id}`,
    label: `${source.name} to ${output.name}`,
    ...SWITCH,
    max: isLocked ? 0 : 1,
    defaultValue: output.isOnByDefault && !isLocked ? 1 : 0,
  };
}
