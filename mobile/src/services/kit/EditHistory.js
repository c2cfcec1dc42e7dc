import { createStore } from 'zustand/vanilla';

const MAX_STEPS = 200;

/** Undo and redo stacks. A step is `{ label, before, after }`. */
export class EditHistory {
  store = createStore(() => ({ undoSteps: [], redoSteps: [] }));

  #isLastStepOpen = false;

  /** With `keepOpen`, later steps merge into this one until `closeStep`. */
  recordStep(step, keepOpen) {
    const undoSteps = [...this.store.getState().undoSteps];
    const merged = this.#isLastStepOpen ? mergeSteps(undoSteps.pop(), step) : step;
    const hasEffect = Object.keys(merged.after).some(
      (id) => merged.after[id] !== merged.before[id],
    );
    if (hasEffect) undoSteps.push(merged);
    this.#isLastStepOpen = keepOpen && hasEffect;
    this.store.setState({ undoSteps: undoSteps.slice(-MAX_STEPS), redoSteps: [] });
  }

  closeStep() {
    this.#isLastStepOpen = false;
  }

  takeUndoStep() {
    return this.#moveLastStep('undoSteps', 'redoSteps');
  }

  takeRedoStep() {
    return this.#moveLastStep('redoSteps', 'undoSteps');
  }

  clear() {
    this.closeStep();
    this.store.setState({ undoSteps: [], redoSteps: [] });
  }

  #moveLastStep(sourceKey, targetKey) {
    const stacks = this.store.getState();
    const step = stacks[sourceKey].at(-1);
    if (!step) return null;
    this.closeStep();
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
