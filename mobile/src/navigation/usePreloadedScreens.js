import { useEffect } from 'react';
import { STACK_ROUTES, TAB_ROUTES } from './routes.js';

const FIRST_DELAY_MS = 300;
const INTERVAL_MS = 50;

/** Loads the screens' code one at a time after the start, so that no first tap pays for it. */
export function usePreloadedScreens() {
  useEffect(() => {
    const routes = [...TAB_ROUTES, ...STACK_ROUTES];
    let timer = setTimeout(loadNextScreen, FIRST_DELAY_MS);
    function loadNextScreen() {
      routes.shift().getComponent();
      if (routes.length > 0) timer = setTimeout(loadNextScreen, INTERVAL_MS);
    }
    return () => clearTimeout(timer);
  }, []);
}
