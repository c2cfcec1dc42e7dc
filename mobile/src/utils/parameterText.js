import { formatValue } from './ranges.js';

/** Names a parameter outside its own screen: "Snare low gain". */
export function getFullLabel({ groupName, label }) {
  if (!groupName) return label;
  return `${groupName} ${label.replace(/^[A-Z][a-z]/, (start) => start.toLowerCase())}`;
}

export function formatParameterValue(parameter, value, instrumentsById) {
  switch (parameter.kind) {
    case 'switch':
      return value ? 'On' : 'Off';
    case 'option':
      return parameter.options[value] ?? 'Unknown type';
    case 'instrument':
      return getInstrumentName(instrumentsById, value);
    default:
      return formatValue(parameter, value);
  }
}

export function getInstrumentName(instrumentsById, instrumentId) {
  if (instrumentsById.size === 0) return 'Loading…';
  return instrumentsById.get(instrumentId)?.name ?? 'Unknown instrument';
}
