import { createTaskQueue } from '../../utils/async.js';

/** Operations on the module's kit slots. They run one at a time, and reject with an AppError. */
export class SlotService {
  #link;
  #buffer;
  #history;
  #enqueue = createTaskQueue();
  #requestedSlot = null;

  constructor({ link, buffer, history }) {
    this.#link = link;
    this.#buffer = buffer;
    this.#history = history;
  }

  /** Unsaved edits stay behind as their slot's draft. Of several quick calls, the last wins. */
  selectKit(slot) {
    this.#requestedSlot = slot;
    return this.#runActivity('loading', async () => {
      if (slot === this.#requestedSlot && slot !== this.#activeSlot) await this.#link.loadKit(slot);
    });
  }

  /** Rejects if `slot` is no longer active, as after a kit change on the module's panel. */
  saveKit(slot = this.#activeSlot) {
    return this.#runActivity('saving', () => this.#storeEditedKit(slot, slot));
  }

  /** Saves the edited kit in `targetSlot` and selects it. The source slot is left as it was. */
  saveKitAs(targetSlot, name, slot = this.#activeSlot) {
    const { lostEdits } = this.#buffer.store.getState();
    return this.#replaceKit(targetSlot, async () => {
      await this.#storeEditedKit(slot, targetSlot);
      this.#buffer.setLostEdits(slot, lostEdits);
      await this.#link.renameKit(targetSlot, name);
    });
  }

  discardEdits(slot = this.#activeSlot) {
    return this.#replaceKit(slot, async () => {
      if (slot === this.#activeSlot) await this.#link.loadKit(slot);
    });
  }

  copyKit(slot, targetSlot) {
    return this.#replaceKit(targetSlot, () => this.#link.copyKit(slot, targetSlot));
  }

  resetKit(slot) {
    return this.#replaceKit(slot, () => this.#link.resetKit(slot));
  }

  renameKit(slot, name) {
    return this.#enqueue(() => this.#link.renameKit(slot, name));
  }

  get #activeSlot() {
    return this.#buffer.store.getState().slot;
  }

  #storeEditedKit(slot, targetSlot) {
    this.#buffer.endCompare();
    return this.#link.saveKit(slot, targetSlot);
  }

  /** Runs an operation by which the user knowingly gives up the unsaved edits of `slot`. */
  #replaceKit(slot, operation) {
    return this.#runActivity('loading', async () => {
      await operation();
      this.#buffer.setLostEdits(slot, {});
      if (slot === this.#activeSlot) this.#history.clear();
    });
  }

  #runActivity(activity, operation) {
    return this.#enqueue(async () => {
      this.#buffer.store.setState({ activity });
      try {
        await operation();
      } finally {
        this.#buffer.store.setState({ activity: null });
      }
    });
  }
}
