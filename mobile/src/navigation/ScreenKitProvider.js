import { useIsFocused } from '@react-navigation/native';
import { useLayoutEffect, useState } from 'react';
import { createStore } from 'zustand/vanilla';
import { KitStoreContext } from '../contexts/KitStoreContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { followKit } from '../services/kit/followKit.js';

/** Covered screens stay mounted. Each follows the kit only while in focus, so a drag skips them. */
function ScreenKitProvider({ children }) {
  const { buffer, device } = useServices();
  const isFocused = useIsFocused();
  const [store] = useState(() => createStore(buffer.store.getState));

  useLayoutEffect(
    () => (isFocused ? followKit(buffer.store, store, device.clock) : undefined),
    [isFocused, buffer, store, device],
  );

  return <KitStoreContext value={store}>{children}</KitStoreContext>;
}

/** A navigator's `screenLayout`. */
export function wrapScreen({ children }) {
  return <ScreenKitProvider>{children}</ScreenKitProvider>;
}
