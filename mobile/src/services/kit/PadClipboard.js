import { createStore } from 'zustand/vanilla';
import { PADS_BY_ID } from '../../constants/pads.js';
import { KIT_PARAMETERS } from '../../constants/parameters.js';
import { prefixFields } from '../../utils/values.js';

/** What can be copied. Mute and solo are left out: they are no part of a pad's sound. */
export const PAD_SECTIONS = [
  { name: 'pad', includesField: (field) => field !== 'mute' && field !== 'solo' },
  { name: 'EQ', includesField: (field) => field.startsWith('eq.') },
  { name: 'compressor', includesField: (field) => field.startsWith('comp.') },
];

/** Holds one copied section of a pad, also across kit changes. */
export class PadClipboard {
  /** `content` is null, or `{ sectionName, sourceName, valuesByField }`. */
  store = createStore(() => ({ content: null }));

  #buffer;
  #editor;

  constructor({ buffer, editor }) {
    this.#buffer = buffer;
    this.#editor = editor;
  }

  copySection(padId, section) {
    const { name, values } = this.#buffer.store.getState();
    const entries = KIT_PARAMETERS.filter(
      ({ groupId, field }) => groupId === padId && section.includesField(field),
    ).map(({ id, field }) => [field, values[id]]);
    const content = {
      sectionName: section.name,
      sourceName: `${PADS_BY_ID[padId].name} of ${name}`,
      valuesByField: Object.fromEntries(entries),
    };
    this.store.setState({ content });
  }

  pasteInto(padId) {
    const { sectionName, valuesByField } = this.store.getState().content;
    const label = `Paste ${sectionName} into ${PADS_BY_ID[padId].name}`;
    this.#editor.applyChanges(prefixFields(padId, valuesByField), label);
  }
}
