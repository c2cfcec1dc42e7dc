import Check from 'lucide-react-native/icons/check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { colors } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useFirmwareCheck } from '../../hooks/firmwareStores.js';
import { Button } from '../common/Button.js';
import { StatusCard } from './StatusCard.js';

const SCHEDULE_MESSAGE = 'Lugtone checks each time the module connects.';

// prettier-ignore
const CARDS_BY_STATUS = {
  unchecked: { icon: RotateCw, title: 'Not checked yet', message: SCHEDULE_MESSAGE },
  checking: { icon: RotateCw, title: 'Checking for updates', message: SCHEDULE_MESSAGE },
  checked: { icon: Check, title: 'Up to date', message: SCHEDULE_MESSAGE },
  failed: { icon: CloudOff, color: colors.track, title: 'Could not check for updates', message: 'Check your internet connection, or try again later.' },
};

/** The state of the check, while it has found no update. */
export function CheckStatus() {
  const { device, firmwareChecker } = useServices();
  const status = useFirmwareCheck((check) => check.status);
  if (!device.serverUrls.firmware) {
    const message = 'Firmware updates are not available in this version of Lugtone.';
    return <StatusCard {...CARDS_BY_STATUS.failed} message={message} />;
  }
  return (
    <StatusCard {...CARDS_BY_STATUS[status]}>
      <Button
        variant="secondary"
        label="Check now"
        isBusy={status === 'checking'}
        onPress={() => firmwareChecker.checkForUpdate()}
      />
    </StatusCard>
  );
}
