import { useState } from 'react';

/** Returns `value`, or while `isHeld` the value that it had before. */
export function useHeldValue(value, isHeld) {
  const [heldValue, setHeldValue] = useState(value);
  if (!isHeld && heldValue !== value) setHeldValue(value);
  return isHeld ? heldValue : value;
}
