import { MODULE_PARAMETERS } from 'lugtone-mobile/src/constants/parameters.js';
import { getDefaultValues } from 'lugtone-mobile/src/utils/values.js';
import { createFactoryValues, getFactoryName } from './factoryKits.js';

const FACTORY_FIRMWARE_VERSION = '1.2.0';
const FACTORY_ACTIVE_SLOT = 12;

/** What the module keeps through a power cut. Its own fields are plain JSON. */
export class FlashMemory {
  firmwareVersion = FACTORY_FIRMWARE_VERSION;
  activeSlot = FACTORY_ACTIVE_SLOT;
  moduleValues = getDefaultValues(MODULE_PARAMETERS);
  /** `{ name, values }` by slot. A slot that is absent holds its factory kit. */
  userKits = {};
  resetCounts = {};

  constructor(contents) {
    Object.assign(this, contents);
  }

  getEntry(slot) {
    return {
      name: this.userKits[slot]?.name ?? getFactoryName(slot),
      isUser: slot in this.userKits,
      resetCount: this.resetCounts[slot] ?? 0,
    };
  }

  getValues(slot) {
    return this.userKits[slot]?.values ?? createFactoryValues(slot);
  }

  writeKit(slot, name, values) {
    this.userKits[slot] = { name, values: { ...values } };
  }

  resetKit(slot) {
    this.resetCounts[slot] = (this.getEntry(slot).resetCount + 1) & 0xff;
    delete this.userKits[slot];
  }
}
