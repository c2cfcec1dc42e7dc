import { useEffect } from 'react';
import { useDialogs } from '../contexts/DialogContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useStableCallback } from '../hooks/useStableCallback.js';

/**
 * Keeps Firmware in front during an update, and opens it from its notification. Nothing interrupts
 * Perform. Returns the navigation container's `onStateChange`.
 */
export function useFirmwareNavigation(navigationRef) {
  const { device, firmwareInstaller, firmwareNotifier } = useServices();
  const dialogs = useDialogs();

  const openFirmware = useStableCallback(() => {
    if (['Firmware', 'Perform'].includes(navigationRef.getCurrentRoute().name)) return;
    dialogs.cancel();
    navigationRef.navigate('Firmware', undefined, { pop: true });
  });

  const handleChange = useStableCallback(() => {
    const routeNames = navigationRef.getRootState().routes.map(({ name }) => name);
    firmwareNotifier.setPaused(routeNames.includes('Perform'));
    // Connect replaces itself with Firmware.
    if (firmwareInstaller.isInstalling && routeNames.at(-1) !== 'Connect') openFirmware();
  });

  useEffect(() => device.notifications.subscribeToTaps(openFirmware), [device, openFirmware]);
  useEffect(
    () =>
      firmwareInstaller.store.subscribe(({ phase }, previous) => {
        if (phase !== previous.phase) handleChange();
      }),
    [firmwareInstaller, handleChange],
  );

  return handleChange;
}
