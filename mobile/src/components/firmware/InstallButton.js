import { MIN_BATTERY_PERCENT } from '../../constants/firmware.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useLink } from '../../hooks/stores.js';
import { useAction } from '../../hooks/useAction.js';
import { useResolveUnsavedEdits } from '../../hooks/useUnsavedEdits.js';
import { Button } from '../common/Button.js';

export function InstallButton({ label }) {
  const { firmwareInstaller } = useServices();
  const dialogs = useDialogs();
  const runAction = useAction();
  const resolveUnsavedEdits = useResolveUnsavedEdits();
  const isOffline = useLink(({ mode }) => mode === 'offline');

  function confirmBattery() {
    return dialogs.confirm({
      title: 'Is your battery charged?',
      message: `Lugtone cannot read the battery level. Go on only if it is at ${MIN_BATTERY_PERCENT}% or more.`,
      confirmLabel: 'Install',
      variant: 'primary',
    });
  }

  function installUpdate() {
    runAction(() => firmwareInstaller.installUpdate({ confirmBattery, resolveUnsavedEdits }));
  }

  return <Button label={label} disabled={isOffline} onPress={installUpdate} />;
}
