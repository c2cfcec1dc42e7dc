// Parameter values on the wire: as addressed entries, or as a dense block in table order.
import { KIT_PARAMETERS, PARAMETERS } from '../../constants/parameters.js';
import { fromStepIndex, toStepIndex } from '../../utils/ranges.js';
import { assertInRange, ByteWriter, MalformedDataError } from './bytes.js';
import { computeChecksum } from './checksum.js';

export const ENTRY_BYTES = 4;

const PARAMETERS_BY_ADDRESS = new Map(
  Object.values(PARAMETERS).map((parameter) => [parameter.address, parameter]),
);

export function writeEntries(writer, values) {
  for (const [id, value] of Object.entries(values)) {
    writer.writeUint(PARAMETERS[id].address, 2);
    writer.writeUint(toStepIndex(PARAMETERS[id], value), 2);
  }
}

/** Reads entries up to the end of the reader. */
export function readEntries(reader) {
  const values = {};
  while (reader.remainingBytes > 0) {
    const address = reader.readUint(2);
    const parameter = PARAMETERS_BY_ADDRESS.get(address);
    if (!parameter) throw new MalformedDataError(`Unknown parameter address ${address}`);
    values[parameter.id] = readValue(reader, parameter, 2);
  }
  return values;
}

export function writeBlock(writer, parameters, values) {
  for (const parameter of parameters) {
    writer.writeUint(toStepIndex(parameter, values[parameter.id]), getByteCount(parameter));
  }
}

export function readBlock(reader, parameters) {
  const values = {};
  for (const parameter of parameters) {
    values[parameter.id] = readValue(reader, parameter, getByteCount(parameter));
  }
  return values;
}

export function computeKitChecksum(values) {
  const writer = new ByteWriter();
  writeBlock(writer, KIT_PARAMETERS, values);
  return computeChecksum(writer.toBytes());
}

function getByteCount(parameter) {
  return toStepIndex(parameter, parameter.max) > 0xff ? 2 : 1;
}

function readValue(reader, parameter, byteCount) {
  const stepIndex = reader.readUint(byteCount);
  assertInRange(parameter.id, stepIndex, 0, toStepIndex(parameter, parameter.max));
  return fromStepIndex(parameter, stepIndex);
}
