// On a phone, tapping a button does not blur the focused field. A field with uncommitted text
// registers here, and every Touchable commits it first, so Save and Back see the typed value.
let commitInput = null;

export function registerPendingInput(commit) {
  commitInput = commit;
  return () => {
    if (commitInput === commit) commitInput = null;
  };
}

export function commitPendingInput() {
  commitInput?.();
}
