import { useServices } from '../contexts/ServicesContext.js';

/** Returns `playHaptic(kind)`, where `kind` is `tick`, `tap` or `success`. */
export function useHaptics() {
  const { device, preferences } = useServices();
  return (kind) => {
    if (preferences.store.getState().isHapticsOn) device.playHaptic(kind);
  };
}
