import { MODULE_PARAMETERS } from '../../constants/parameters.js';

const KIT_RECORD = { collection: 'cache', id: 'kit' };

/** Keeps the active kit as last saved, and the module parameters, for viewing offline. */
export class KitCache {
  #buffer;
  #records;

  constructor({ buffer, records, writer }) {
    this.#buffer = buffer;
    this.#records = records;
    buffer.store.subscribe((kit, previousKit) => {
      if (hasCachedFieldChanged(kit, previousKit)) writer.write(KIT_RECORD, toRecord(kit));
    });
  }

  async load() {
    const kit = await this.#records.read(KIT_RECORD);
    if (kit) this.#buffer.showCachedKit(kit);
  }
}

function hasCachedFieldChanged(kit, previousKit) {
  return (
    kit.savedValues !== previousKit.savedValues ||
    MODULE_PARAMETERS.some(({ id }) => kit.values[id] !== previousKit.values[id])
  );
}

function toRecord({ moduleId, slot, name, isUser, savedValues, values }) {
  if (slot === null) return null;
  return { moduleId, slot, name, isUser, savedValues, values: { ...values, ...savedValues } };
}
