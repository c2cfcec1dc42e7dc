import { PARAMETERS } from 'lugtone-mobile/src/constants/parameters.js';
import { RESULT } from 'lugtone-mobile/src/constants/protocol.js';
import { computeKitChecksum } from 'lugtone-mobile/src/services/protocol/valueCodec.js';

/** The module's edit buffer, and the commands that move kits between it and the slots. */
export class KitEngine {
  /** Counts reloads of the edit buffer, so that the app notices a reload of the same slot. */
  loadCount = 0;
  editBuffer;

  #flash;

  constructor(flash) {
    this.#flash = flash;
    this.loadKit(flash.activeSlot);
  }

  getValue(id) {
    return this.#getValuesHolding(id)[id];
  }

  setValue(id, value) {
    this.#getValuesHolding(id)[id] = value;
  }

  loadKit(slot) {
    this.#flash.activeSlot = slot;
    this.editBuffer = { ...this.#flash.getValues(slot) };
    this.loadCount = (this.loadCount + 1) & 0xff;
  }

  /** Returns the result code. */
  executeCommand({ type, slot, targetSlot, name, checksum }) {
    const flash = this.#flash;
    switch (type) {
      case 'loadKit':
        this.loadKit(slot);
        break;
      case 'saveKit':
        if (slot !== flash.activeSlot || checksum !== computeKitChecksum(this.editBuffer)) {
          return RESULT.stateMismatch;
        }
        flash.writeKit(targetSlot, flash.getEntry(slot).name, this.editBuffer);
        if (targetSlot !== slot) this.loadKit(targetSlot);
        break;
      case 'copyKit':
        flash.writeKit(targetSlot, flash.getEntry(slot).name, flash.getValues(slot));
        if (targetSlot === flash.activeSlot) this.loadKit(targetSlot);
        break;
      case 'renameKit':
        flash.writeKit(slot, name, flash.getValues(slot));
        break;
      case 'resetKit':
        flash.resetKit(slot);
        if (slot === flash.activeSlot) this.loadKit(slot);
        break;
    }
    return RESULT.ok;
  }

  #getValuesHolding(id) {
    return PARAMETERS[id].isKitParameter ? this.editBuffer : this.#flash.moduleValues;
  }
}
