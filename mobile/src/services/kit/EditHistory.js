import { createStore } from 'zustand/vanilla';

const MAX_STEPS = 200;

/** Undo and redo stacks. A step is `{ label, before, after }`. */
export class EditHistory {
  store = createStore(() => ({ undoSteps: [], redoSteps: [] }));

  #openStep = null;

  /** Steps merge into one until `closeStep`. */
  recordStep(step) {
    this.#openStep = this.#openStep ? mergeSteps(this.#openStep, step) : step;
  }

  /** Puts the open step on the undo stack, unless it ended on the values that it began with. */
  closeStep() {
    const step = this.#openStep;
    this.#openStep = null;
    if (!step || !hasEffect(step)) return;
    const undoSteps = [...this.store.getState().undoSteps, step].slice(-MAX_STEPS);
    this.store.setState({ undoSteps, redoSteps: [] });
  }

  takeUndoStep() {
    return this.#moveLastStep('undoSteps', 'redoSteps');
  }

  takeRedoStep() {
    return this.#moveLastStep('redoSteps', 'undoSteps');
  }

  clear() {
    this.#openStep = null;
    this.store.setState({ undoSteps: [], redoSteps: [] });
  }

  #moveLastStep(sourceKey, targetKey) {
    this.closeStep();
    const stacks = this.store.getState();
    const step = stacks[sourceKey].at(-1);
    if (!step) return null;
    this.store.setState({
      [sourceKey]: stacks[sourceKey].slice(0, -1),
      [targetKey]: [...stacks[targetKey], step],
    });
    return step;
  }
}

function mergeSteps(earlier, later) {
  return {
    label: earlier.label,
    before: { ...later.before, ...earlier.before },
    after: { ...earlier.after, ...later.after },
  };
}

function hasEffect({ before, after }) {
  return Object.keys(after).some((id) => after[id] !== before[id]);
}
