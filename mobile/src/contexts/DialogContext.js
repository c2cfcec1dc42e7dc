import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/** Returns `{ open, confirm, choose, showMenu, promptText }`. See DialogProvider. */
export function useDialogs() {
  return useContext(DialogContext);
}
