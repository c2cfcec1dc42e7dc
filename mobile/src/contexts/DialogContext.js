import { createContext, useContext } from 'react';

export const DialogContext = createContext(null);

/** Returns `{ open, cancel, confirm, askToSave, showMenu, promptText }`. See DialogProvider. */
export function useDialogs() {
  return useContext(DialogContext);
}
