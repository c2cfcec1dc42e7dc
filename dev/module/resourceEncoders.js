// The module's side of lugtone-mobile's services/protocol/resources.js.
import { SLOT_COUNT } from 'lugtone-mobile/src/constants/module.js';
import { KIT_PARAMETERS, MODULE_PARAMETERS } from 'lugtone-mobile/src/constants/parameters.js';
import { ByteWriter } from 'lugtone-mobile/src/services/protocol/bytes.js';
import { computeChecksum } from 'lugtone-mobile/src/services/protocol/checksum.js';
import { writeBlock, writeEntries } from 'lugtone-mobile/src/services/protocol/valueCodec.js';
import { diffKit } from 'lugtone-mobile/src/utils/values.js';

export function encodeIdentity({ protocolVersion, model, flash, bootLoader }) {
  const writer = new ByteWriter();
  writer.writeUint(protocolVersion, 1);
  writer.writeString(model);
  writer.writeString(flash.firmwareVersion);
  writer.writeUint(flash.activeSlot, 1);
  writer.writeUint(Number(bootLoader.isActive), 1);
  if (bootLoader.isActive) {
    writer.writeUint(bootLoader.offset, 3);
    writer.writeBytes(bootLoader.getExpectedHash());
  }
  return writer.toBytes();
}

export function encodeState({ flash, kits }, revision) {
  const { name, isUser } = flash.getEntry(flash.activeSlot);
  const savedValues = flash.getValues(flash.activeSlot);
  const writer = new ByteWriter();
  writer.writeUint(revision, 3);
  writer.writeUint(flash.activeSlot, 1);
  writer.writeUint(kits.loadCount, 1);
  writer.writeUint(computeChecksum(encodeDirectory({ flash })), 4);
  writer.writeUint(Number(isUser), 1);
  writer.writeString(name);
  writeBlock(writer, KIT_PARAMETERS, savedValues);
  writeBlock(writer, MODULE_PARAMETERS, flash.moduleValues);
  writeEntries(writer, diffKit(kits.editBuffer, savedValues));
  return writer.toBytes();
}

export function encodeDirectory({ flash }) {
  const writer = new ByteWriter();
  for (let slot = 1; slot <= SLOT_COUNT; slot++) {
    const { name, isUser, resetCount } = flash.getEntry(slot);
    writer.writeUint(Number(isUser), 1);
    writer.writeUint(resetCount, 1);
    writer.writeString(name);
  }
  return writer.toBytes();
}

export function encodeInstruments({ instruments }) {
  const writer = new ByteWriter();
  for (const category of new Set(instruments.map((instrument) => instrument.category))) {
    const members = instruments.filter((instrument) => instrument.category === category);
    writer.writeString(category);
    writer.writeUint(members.length, 2);
    for (const { id, pitchHz, name } of members) {
      writer.writeUint(id, 2);
      writer.writeUint(Math.round((pitchHz ?? 0) * 100), 3);
      writer.writeString(name);
    }
  }
  return writer.toBytes();
}

/** Puts the length and checksum in front of a resource's body. */
export function encodeStream(body) {
  const writer = new ByteWriter();
  writer.writeUint(body.length, 3);
  writer.writeUint(computeChecksum(body), 4);
  writer.writeBytes(body);
  return writer.toBytes();
}
