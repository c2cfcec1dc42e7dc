import { createContext, useContext } from 'react';

/** Carries a SliderRow's formatted value straight to its text, past the components between. */
export const ReadoutContext = createContext('');

export function Readout() {
  return useContext(ReadoutContext);
}
