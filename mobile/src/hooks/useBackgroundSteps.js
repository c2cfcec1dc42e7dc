import { useEffect } from 'react';
import { useStableCallback } from './useStableCallback.js';

const FIRST_DELAY_MS = 400;
const INTERVAL_MS = 50;

/** While `isEnabled`, runs the functions of `getSteps()` one at a time, leaving gaps for input. */
export function useBackgroundSteps(getSteps, isEnabled = true) {
  const listSteps = useStableCallback(getSteps);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const steps = listSteps();
    let timer = setTimeout(runNextStep, FIRST_DELAY_MS);
    function runNextStep() {
      if (steps.length > 1) timer = setTimeout(runNextStep, INTERVAL_MS);
      steps.shift()();
    }
    return () => clearTimeout(timer);
  }, [listSteps, isEnabled]);
}
