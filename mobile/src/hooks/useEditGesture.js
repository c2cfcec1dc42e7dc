import { useServices } from '../contexts/ServicesContext.js';

/** The `onGestureBegin` of kit controls: one undo step, and no pad change, until it ends. */
export function useEditGesture() {
  const { editor, padSelection } = useServices();
  return () => {
    const endUndoStep = editor.beginGesture();
    const releaseSelection = padSelection.holdSelection();
    return () => {
      endUndoStep();
      releaseSelection();
    };
  };
}
