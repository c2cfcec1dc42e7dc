import { createContext } from 'react';

/** A screen's copy of the kit's store. Null outside screens. See ScreenKitProvider. */
export const KitStoreContext = createContext(null);
