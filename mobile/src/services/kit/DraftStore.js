import { createStore } from 'zustand/vanilla';
import { countValues } from '../../utils/values.js';

const COLLECTION = 'drafts';
const NO_EDITS = {};

/** Unsaved edits, kept on the phone by module and slot. */
export class DraftStore {
  store = createStore(() => ({ editsByKey: {} }));

  #records;
  #writer;

  constructor({ records, writer }) {
    this.#records = records;
    this.#writer = writer;
  }

  async load() {
    const drafts = await this.#records.readAll(COLLECTION);
    const editsByKey = Object.fromEntries(drafts.map((draft) => [toKey(draft), draft.edits]));
    this.store.setState({ editsByKey });
  }

  getEdits(kit) {
    return this.store.getState().editsByKey[toKey(kit)] ?? NO_EDITS;
  }

  hasEdits(kit) {
    return countValues(this.getEdits(kit)) > 0;
  }

  setEdits({ moduleId, slot }, edits) {
    const draft = { moduleId, slot, edits };
    const isEmpty = countValues(edits) === 0;
    if (isEmpty && !this.hasEdits(draft)) return;
    const key = toKey(draft);
    this.store.setState(({ editsByKey }) => ({ editsByKey: { ...editsByKey, [key]: edits } }));
    this.#writer.write({ collection: COLLECTION, id: key }, isEmpty ? null : draft);
  }

  flush() {
    this.#writer.flush();
  }
}

function toKey({ moduleId, slot }) {
  return `${moduleId}/${slot}`;
}
