/** Numbers cannot be read any faster, and each refresh costs a render and a text layout. */
const GESTURE_REFRESH_MS = 50;

/**
 * Copies the kit's store into `target` until the returned function is called. During a gesture it
 * copies less often and leaves out `edits`, so that Save does not flicker as a drag passes the
 * saved value.
 */
export function followKit(source, target, clock) {
  let timer = null;

  function copyKit() {
    clock.clearTimeout(timer);
    timer = null;
    const kit = source.getState();
    target.setState(kit.isGestureActive ? { ...kit, edits: target.getState().edits } : kit, true);
  }

  copyKit();
  const unsubscribe = source.subscribe(({ isGestureActive }) => {
    if (isGestureActive) timer ??= clock.setTimeout(copyKit, GESTURE_REFRESH_MS);
    else copyKit();
  });
  return () => {
    unsubscribe();
    clock.clearTimeout(timer);
  };
}
