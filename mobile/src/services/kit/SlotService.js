import { createTaskQueue } from '../../utils/async.js';
import { filterValues } from '../../utils/values.js';

/**
 * Operations on the module's kit slots. They run one at a time, and reject with an AppError.
 *
 * A `kit` argument is the edit buffer's state from when the user was asked, since the module can
 * restart or change kit while a dialog is open.
 */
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
      if (slot !== this.#requestedSlot || slot === this.#activeKit.slot) return;
      await this.#link.loadKit(slot);
    });
  }

  /** Rejects if `kit` is no longer active, as after a kit change on the module's panel. */
  async saveKit(kit = this.#activeKit) {
    this.#resendLostEdits(kit);
    await this.#runActivity('saving', () => this.#storeEditedKit(kit.slot, kit.slot));
  }

  /** Saves the edited kit in `targetSlot` and selects it. The source slot is left as it was. */
  async saveKitAs(targetSlot, name, kit = this.#activeKit) {
    this.#resendLostEdits(kit);
    await this.#replaceKit(targetSlot, async () => {
      await this.#storeEditedKit(kit.slot, targetSlot);
      this.#buffer.setLostEdits(kit.slot, kit.lostEdits);
      await this.#link.renameKit(targetSlot, name);
    });
  }

  /** Edits that were waiting for Reapply are not among the unsaved ones, and stay. */
  discardEdits({ slot, lostEdits } = this.#activeKit) {
    const reloadKit = () => slot === this.#activeKit.slot && this.#link.loadKit(slot);
    return this.#replaceKit(slot, reloadKit, lostEdits);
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

  get #activeKit() {
    return this.#buffer.store.getState();
  }

  /** Sends those of `edits` that the module has lost since the user was asked. */
  #resendLostEdits({ slot, edits }) {
    if (slot !== this.#activeKit.slot) return;
    this.#buffer.setValues(filterValues(this.#activeKit.lostEdits, (id) => id in edits));
  }

  #storeEditedKit(slot, targetSlot) {
    this.#buffer.endCompare();
    return this.#link.saveKit(slot, targetSlot);
  }

  /** Runs an operation by which the user knowingly gives up the draft of `slot`, but `keptEdits`. */
  #replaceKit(slot, operation, keptEdits = {}) {
    return this.#runActivity('loading', async () => {
      await operation();
      this.#buffer.setLostEdits(slot, keptEdits);
      if (slot === this.#activeKit.slot) this.#history.clear();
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
