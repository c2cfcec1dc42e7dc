import { useGesture } from '../../hooks/useGesture.js';
import { IconButton } from '../common/IconButton.js';
import { commitPendingInput } from '../common/pendingInput.js';

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

/** Steps once on a tap, and repeatedly while held. `onStep` has to keep its identity. */
export function StepButton({ direction, onStep, onGestureBegin, ...buttonProps }) {
  const { beginGesture, endGesture } = useGesture(() => {
    const endOuterGesture = onGestureBegin?.();
    onStep(direction);
    const timer = setInterval(() => onStep(direction), REPEAT_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      endOuterGesture?.();
    };
  });

  return (
    <IconButton
      {...buttonProps}
      $isRepeatable
      delayLongPress={HOLD_DELAY_MS}
      onPressIn={commitPendingInput}
      onPress={() => onStep(direction)}
      onLongPress={beginGesture}
      onPressOut={endGesture}
    />
  );
}
