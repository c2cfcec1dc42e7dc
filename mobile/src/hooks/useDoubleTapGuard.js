import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 350;

/**
 * Whether a touch may be the second half of a double tap that put this content under the finger:
 * true for a moment after the mount, and after each change of `contentKey`.
 */
export function useDoubleTapGuard(contentKey) {
  const [guard, setGuard] = useState({ contentKey, isActive: true });
  if (guard.contentKey !== contentKey) setGuard({ contentKey, isActive: true });

  useEffect(() => {
    const timer = setTimeout(() => setGuard({ contentKey, isActive: false }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return guard.isActive;
}
