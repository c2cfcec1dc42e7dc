import { useState } from 'react';

/**
 * A slider moves its thumb only when its `position` changes. If a drag is reverted while still
 * held, the position stays the same, so `sliderKey` changes to mount the slider again.
 */
export function useThumbReset(position) {
  const [sliderKey, setSliderKey] = useState(0);
  const [drag, setDrag] = useState(null);
  if (drag) {
    setDrag(null);
    const isReverted = position === drag.startPosition && position !== drag.endPosition;
    if (isReverted) setSliderKey(sliderKey + 1);
  }
  const reportRelease = (endPosition) => setDrag({ startPosition: position, endPosition });
  return { sliderKey, reportRelease };
}
