import { createStore } from 'zustand/vanilla';
import { PARAMETERS } from '../../constants/parameters.js';
import { countValues, diffKit, filterValues } from '../../utils/values.js';
import { createLinkError } from '../link/linkErrors.js';

/**
 * The active kit as the drummer edited it, reconciled with what the module reports.
 *
 * One rule keeps edits safe: when the module turns out to hold the saved value of an edited
 * parameter, and nobody asked for that, the edit moves to `lostEdits` instead of disappearing.
 */
export class EditBuffer {
  store = createStore(() => ({
    moduleId: null,
    /** Null until a kit has been read from the module or the cache. */
    slot: null,
    name: '',
    isUser: false,
    savedValues: {},
    /** The edited kit and the module parameters. Compare does not change it. */
    values: {},
    /** The part of `values` that differs from `savedValues`. */
    edits: {},
    lostEdits: {},
    isComparing: false,
    /** Whether a control is being dragged, held or typed in. */
    isGestureActive: false,
    isOnline: false,
    /** Null, `loading` or `saving`. */
    activity: null,
  }));

  #link;
  #drafts;
  /** Edits that the module does not hold, kept until the change now sent for them is acknowledged. */
  #fallbackEdits = {};

  constructor({ link, drafts, notices }) {
    this.#link = link;
    this.#drafts = drafts;
    link.subscribe('state', (state) => this.#handleState(state));
    link.subscribe('ack', (values) => this.#acceptValues(values, this.store.getState().edits));
    link.subscribe('panelEdit', (values) => this.#handlePanelEdit(values));
    link.subscribe('revert', (values) => {
      this.#acceptValues(values, this.#fallbackEdits);
      notices.showError(createLinkError('changeTimeout', `No ack for ${Object.keys(values)}`));
    });
    link.store.subscribe(() => {
      this.store.setState({ isOnline: link.isReady, isComparing: false });
    });
  }

  /** Shows a cached kit, with its draft on top, until the module is connected. */
  showCachedKit(kit) {
    this.#update(kit, { ...kit.values, ...this.#drafts.getEdits(kit) });
  }

  clear() {
    this.store.setState(this.store.getInitialState());
  }

  /** Sets values that the user chose. They replace any lost edit of the same parameter. */
  setValues(changes) {
    const { lostEdits } = this.store.getState();
    Object.assign(
      this.#fallbackEdits,
      filterValues(lostEdits, (id) => id in changes),
    );
    this.#link.sendParameters(changes);
    this.#update({ lostEdits: omitIds(lostEdits, changes) }, changes);
  }

  startCompare() {
    const { edits, savedValues } = this.store.getState();
    // From here on the phone holds the only copy of the edits.
    this.#drafts.flush();
    this.store.setState({ isComparing: true });
    this.#link.sendParameters(filterValues(savedValues, (id) => id in edits));
  }

  endCompare() {
    const { isComparing, edits } = this.store.getState();
    if (!isComparing) return;
    this.store.setState({ isComparing: false });
    Object.assign(this.#fallbackEdits, edits);
    this.#link.sendParameters(edits);
  }

  /** Replaces the part of a slot's draft that the module does not hold. */
  setLostEdits(slot, lostEdits) {
    const { moduleId, slot: activeSlot } = this.store.getState();
    if (slot === activeSlot) this.#update({ lostEdits }, {});
    else this.#drafts.setEdits({ moduleId, slot }, lostEdits);
    this.#drafts.flush();
  }

  #handleState({ slot, name, isUser, savedValues, values, isReloaded }) {
    const { moduleId } = this.#link.store.getState();
    const kit = { moduleId, slot, name, isUser, savedValues };
    const previousKit = this.store.getState();
    if (isReloaded) {
      this.#fallbackEdits = {};
      const freshKit = { ...kit, lostEdits: {}, isComparing: false };
      this.#mergeValues(values, this.#drafts.getEdits(kit), freshKit);
    } else if (
      previousKit.isComparing &&
      countValues(diffKit(savedValues, previousKit.savedValues)) > 0
    ) {
      // A Save that seemed to fail went through, so Compare was playing outdated values.
      this.endCompare();
      this.#mergeValues({ ...values, ...previousKit.edits }, {}, kit);
    } else {
      this.#mergeValues(values, previousKit.edits, kit);
    }
    this.#drafts.flush();
  }

  #handlePanelEdit(values) {
    this.store.setState(({ lostEdits }) => ({ lostEdits: omitIds(lostEdits, values) }));
    this.#acceptValues(values, {});
  }

  #acceptValues(moduleValues, protectedEdits) {
    this.#fallbackEdits = omitIds(this.#fallbackEdits, moduleValues);
    const { values, isComparing } = this.store.getState();
    const isExpected =
      !isComparing && Object.keys(moduleValues).every((id) => moduleValues[id] === values[id]);
    if (!isExpected) this.#mergeValues(moduleValues, protectedEdits, {});
  }

  #mergeValues(moduleValues, protectedEdits, kitChanges) {
    const kit = { ...this.store.getState(), ...kitChanges };
    const isSavedValue = (id, value) => value === kit.savedValues[id];
    // During Compare the module is expected to hold saved values, so those are no news.
    const accepted = kit.isComparing
      ? filterValues(moduleValues, (id, value) => !isSavedValue(id, value))
      : moduleValues;

    const lostEdits = filterValues(
      { ...kit.lostEdits, ...filterValues(protectedEdits, (id) => id in accepted) },
      (id, value) => !isSavedValue(id, value) && isSavedValue(id, accepted[id] ?? kit.values[id]),
    );
    this.#update({ ...kitChanges, lostEdits }, accepted);
    if (Object.keys(accepted).some((id) => PARAMETERS[id].isKitParameter)) this.endCompare();
  }

  /** `newValues` has to hold every parameter if `fields` has other `savedValues`. */
  #update(fields, newValues) {
    const kit = { ...this.store.getState(), ...fields };
    const edits = diffKit({ ...kit.edits, ...newValues }, kit.savedValues);
    this.#drafts.setEdits(kit, { ...kit.lostEdits, ...edits });
    this.store.setState({ ...fields, values: { ...kit.values, ...newValues }, edits });
  }
}

function omitIds(values, omittedValues) {
  return filterValues(values, (id) => !(id in omittedValues));
}
