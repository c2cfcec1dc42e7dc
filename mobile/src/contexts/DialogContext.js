import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/** Returns the functions that open dialogs. See `createDialogs` in DialogProvider. */
export function useDialogs() {
  return useContext(DialogContext);
}
