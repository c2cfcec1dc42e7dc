import { PARAMETERS } from '../../constants/parameters.js';
import { getFullLabel } from '../../utils/parameterText.js';
import { snapValue } from '../../utils/ranges.js';
import { countValues, filterValues, pickValues } from '../../utils/values.js';
import { EditHistory } from './EditHistory.js';
import { selectCanSave, selectIsEditable } from './kitSelectors.js';

/** What a drummer does to the active kit. Every edit, however it is made, is `applyChanges`. */
export class KitEditor {
  history = new EditHistory();

  #buffer;
  #drafts;
  #notices;
  #gestureCount = 0;
  /** Whether the gesture in progress began on another kit. */
  #isGestureStale = false;

  constructor({ buffer, drafts, notices }) {
    this.#buffer = buffer;
    this.#drafts = drafts;
    this.#notices = notices;
    buffer.store.subscribe((kit, previousKit) => {
      const isSameKit = kit.slot === previousKit.slot && kit.moduleId === previousKit.moduleId;
      if (isSameKit) return;
      this.history.clear();
      this.#isGestureStale = this.#gestureCount > 0;
    });
  }

  setValue(parameterId, value) {
    return this.applyChanges({ [parameterId]: value }, getFullLabel(PARAMETERS[parameterId]));
  }

  /** Sends the values that differ, as one undo step named `label`. Returns whether any did. */
  applyChanges(changes, label) {
    if (!this.#isEditable() || this.#isGestureStale) {
      const { isOnline } = this.#buffer.store.getState();
      const reason = isOnline ? 'the module has changed kit' : 'the module is offline';
      this.#notices.showInfo(`Not changed: ${reason}`);
      return false;
    }
    const { values } = this.#buffer.store.getState();
    const after = this.#sendChanges(changes);
    if (countValues(after) === 0) return false;
    const before = pickValues(values, Object.keys(after));
    this.history.recordStep({ label, before, after });
    if (this.#gestureCount === 0) this.history.closeStep();
    return true;
  }

  /** Merges all changes into one undo step until the returned function is called. */
  beginGesture() {
    this.#gestureCount += 1;
    this.#buffer.store.setState({ isGestureActive: true });
    return () => {
      this.#gestureCount -= 1;
      if (this.#gestureCount > 0) return;
      this.#isGestureStale = false;
      this.#buffer.store.setState({ isGestureActive: false });
      this.history.closeStep();
      this.#drafts.flush();
    };
  }

  undo() {
    const step = this.#isEditable() && this.history.takeUndoStep();
    if (!step) return;
    this.#sendChanges(step.before);
    this.#notices.showInfo(`Undone: ${step.label}`);
  }

  redo() {
    const step = this.#isEditable() && this.history.takeRedoStep();
    if (!step) return;
    this.#sendChanges(step.after);
    this.#notices.showInfo(`Redone: ${step.label}`);
  }

  revertEdit(parameterId) {
    this.setValue(parameterId, this.#buffer.store.getState().savedValues[parameterId]);
  }

  toggleCompare() {
    const kit = this.#buffer.store.getState();
    if (!selectCanSave(kit)) return;
    if (kit.isComparing) this.#buffer.endCompare();
    else this.#buffer.startCompare();
    this.#notices.showInfo(kit.isComparing ? 'Playing your edits' : 'Playing the saved kit');
  }

  reapplyLostEdits() {
    this.applyChanges(this.#buffer.store.getState().lostEdits, 'Reapply edits');
  }

  discardLostEdits() {
    this.#buffer.setLostEdits(this.#buffer.store.getState().slot, {});
  }

  #isEditable() {
    return selectIsEditable(this.#buffer.store.getState());
  }

  /** Returns the kit values that changed. Module parameters have no undo and ignore Compare. */
  #sendChanges(changes) {
    const { values } = this.#buffer.store.getState();
    const snapped = Object.fromEntries(
      Object.entries(changes).map(([id, value]) => [id, snapValue(PARAMETERS[id], value)]),
    );
    const differing = filterValues(snapped, (id, value) => value !== values[id]);
    const isKitParameter = (id) => PARAMETERS[id].isKitParameter;

    // Also for a value that the edited kit already has, which the user now expects to hear.
    if (Object.keys(changes).some(isKitParameter)) this.#buffer.endCompare();
    if (countValues(differing) > 0) this.#buffer.setValues(differing);
    if (this.#gestureCount === 0) this.#drafts.flush();
    return filterValues(differing, isKitParameter);
  }
}
