import { createContext, useContext } from 'react';

/** Holds the result of `createServices`, which never changes. Data comes from `hooks/stores.js`. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
