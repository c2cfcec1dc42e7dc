import { useNavigation } from '@react-navigation/native';
import { spacing } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useIsBackupBusy } from '../../hooks/accountStores.js';
import { describeOutcome } from '../../utils/backupText.js';
import { Button } from '../common/Button.js';
import { Column } from '../common/layout.js';

export function BackupActions() {
  const navigation = useNavigation();
  const { backup, notices } = useServices();
  const isBusy = useIsBackupBusy();

  /** Settings shows the outcome itself, so only a user who has left it needs a notice. */
  function announceOutcome(outcome) {
    if (!outcome || navigation.isFocused()) return;
    if (outcome.error) notices.showError(outcome.error);
    else notices.showInfo(describeOutcome(outcome));
  }

  return (
    <Column $gap={spacing.sm}>
      <Button
        label="Back up now"
        disabled={isBusy}
        onPress={() => backup.runBackup().then(announceOutcome)}
      />
      <Button
        variant="secondary"
        label="Restore"
        disabled={isBusy}
        onPress={() => backup.runRestore().then(announceOutcome)}
      />
    </Column>
  );
}
