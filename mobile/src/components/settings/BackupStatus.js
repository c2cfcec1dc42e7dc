import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { colors, spacing } from '../../constants/theme.js';
import { useBackup } from '../../hooks/accountStores.js';
import { describeOutcome, describeProgress, OPERATION_LABELS } from '../../utils/backupText.js';
import { Banner } from '../common/Banner.js';
import { Column } from '../common/layout.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { Caption, Small } from '../common/typography.js';

/** The progress of a backup or restore, and then its outcome. `hint` shows before either. */
export function BackupStatus({ hint }) {
  const { operation, progress, outcome } = useBackup((state) => state);

  if (operation) {
    return (
      <Column $gap={spacing.sm}>
        <Small $color={colors.value}>{describeProgress(operation, progress)}</Small>
        <ProgressBar label={OPERATION_LABELS[operation]} fraction={progress?.fraction ?? 0} />
      </Column>
    );
  }
  if (!outcome) return hint ? <Caption>{hint}</Caption> : null;

  const message = describeOutcome(outcome);
  if (outcome.error) return <Banner tone="error" icon={CloudOff} message={message} />;
  if (outcome.result.skippedFileCount > 0) return <Banner icon={TriangleAlert} message={message} />;
  return (
    <Small role="status" $color={colors.value}>
      {message}
    </Small>
  );
}
