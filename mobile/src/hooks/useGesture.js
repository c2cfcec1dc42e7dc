import { useEffect, useRef } from 'react';
import { useStableCallback } from './useStableCallback.js';

/**
 * Pairs `onBegin()` with the function that it returns. That function runs exactly once, also when
 * the control unmounts under a finger.
 */
export function useGesture(onBegin) {
  const onEndRef = useRef(null);
  const endGesture = useStableCallback(() => {
    onEndRef.current?.();
    onEndRef.current = null;
  });
  const beginGesture = useStableCallback(() => {
    endGesture();
    onEndRef.current = onBegin?.();
  });
  useEffect(() => endGesture, [endGesture]);
  return { beginGesture, endGesture };
}
