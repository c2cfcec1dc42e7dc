import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { colors } from '../../constants/theme.js';
import { useAccount } from '../../hooks/accountStores.js';
import { usePreference } from '../../hooks/stores.js';
import { formatDate, formatTimeOfDay } from '../../utils/format.js';
import { Card } from '../common/Card.js';
import { Column } from '../common/layout.js';
import { Caption } from '../common/typography.js';
import { BackupStatus } from './BackupStatus.js';
import { RowLabel } from './RowLabel.js';

const RESTORE_HINT = 'Restore brings back what is missing or newer. It never deletes.';

/** `children` are its actions. */
export function BackupCard({ children }) {
  const accountId = useAccount((state) => state.account?.id);
  const lastBackup = usePreference('lastBackup');
  return (
    <Card title="Backup">
      <Column>
        <RowLabel
          icon={CloudUpload}
          title="Cloud backup"
          subtitle={describeLastBackup(accountId, lastBackup)}
        />
        <Caption $color={colors.textSoft}>
          Holds your setlists, songs, training history, charts and tracks. Kits stay on the module.
        </Caption>
        {children}
        <BackupStatus hint={accountId && RESTORE_HINT} />
      </Column>
    </Card>
  );
}

function describeLastBackup(accountId, lastBackup) {
  if (!accountId) return 'Optional, with a free account';
  if (lastBackup?.accountId !== accountId) return 'Not backed up from this phone yet';
  const { finishedAt } = lastBackup;
  return `Last backup ${formatDate(finishedAt)}, ${formatTimeOfDay(finishedAt)}`;
}
