import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { MIN_BATTERY_PERCENT } from '../../constants/firmware.js';
import { useFirmwareCheck, useInstallation } from '../../hooks/firmwareStores.js';
import { useLink } from '../../hooks/stores.js';
import { getUserMessage } from '../../utils/AppError.js';
import { formatFileSize } from '../../utils/format.js';
import { Button } from '../common/Button.js';
import { CheckStatus } from './CheckStatus.js';
import { InstallButton } from './InstallButton.js';
import { InstallProgress } from './InstallProgress.js';
import { StatusCard } from './StatusCard.js';

/** Where the update stands, with the one action that it needs. */
export function UpdateStatus({ onDone }) {
  const phase = useInstallation((installation) => installation.phase);
  const error = useInstallation((installation) => installation.error);
  const update = useFirmwareCheck((check) => check.update);
  const isBootLoader = useLink(({ mode }) => mode === 'bootLoader');

  if (phase === 'succeeded') {
    return (
      <StatusCard icon={Check} title="Update complete" message="Your module is ready to play.">
        <Button label="Done" onPress={onDone} />
      </StatusCard>
    );
  }
  if (phase === 'failed') {
    const message = getUserMessage(error);
    const title = error.code === 'lowBattery' ? 'Update not started' : 'Update failed';
    return (
      <StatusCard isError icon={TriangleAlert} title={title} message={message}>
        <InstallButton label="Retry" />
      </StatusCard>
    );
  }
  if (phase !== 'idle') return <InstallProgress phase={phase} />;
  if (isBootLoader) {
    const message = 'The module cannot play until its update has finished.';
    return (
      <StatusCard icon={TriangleAlert} title="Update not finished" message={message}>
        <InstallButton label="Finish update" />
      </StatusCard>
    );
  }
  if (!update) return <CheckStatus />;
  const message = `${formatFileSize(update.sizeBytes)}. You need ${MIN_BATTERY_PERCENT}% battery, and the module must stay on.`;
  return (
    <StatusCard icon={Download} title="Update available" message={message}>
      <InstallButton label="Install" />
    </StatusCard>
  );
}
