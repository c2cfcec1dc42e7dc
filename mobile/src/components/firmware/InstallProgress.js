import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Download from 'lucide-react-native/icons/download';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { colors, spacing } from '../../constants/theme.js';
import { useInstallation } from '../../hooks/firmwareStores.js';
import { useScreenAwake } from '../../hooks/useScreenAwake.js';
import { Banner } from '../common/Banner.js';
import { Fill, Row } from '../common/layout.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { Strong } from '../common/typography.js';
import { StatusCard } from './StatusCard.js';

// prettier-ignore
const STEPS_BY_PHASE = {
  preparing: { icon: Download, title: 'Preparing the update', message: 'The file is checked before it is sent.' },
  downloading: { icon: Download, title: 'Downloading', message: 'The file is checked before it is sent.' },
  sending: { icon: Bluetooth, title: 'Sending to the module', message: 'The pads are silent until it ends.' },
  reconnecting: { icon: BluetoothOff, title: 'Connection lost', message: 'Move closer. The update carries on once the module is back.' },
  restarting: { icon: RotateCw, title: 'Restarting the module', message: 'Lugtone reconnects by itself.' },
};

export function InstallProgress({ phase }) {
  const percent = useInstallation((installation) => installation.percent);
  useScreenAwake();
  return (
    <StatusCard {...STEPS_BY_PHASE[phase]}>
      <Row $gap={spacing.gap}>
        <Fill>
          <ProgressBar label="Update progress" fraction={percent / 100} />
        </Fill>
        <Strong $color={colors.value}>{`${percent}%`}</Strong>
      </Row>
      <Banner
        icon={TriangleAlert}
        message="Do not power off the module. Keep Lugtone open and close by."
      />
    </StatusCard>
  );
}
