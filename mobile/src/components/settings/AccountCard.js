import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { featureColors } from '../../constants/theme.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useIsBackupBusy } from '../../hooks/accountStores.js';
import { useAction } from '../../hooks/useAction.js';
import { Card } from '../common/Card.js';
import { ActionRow } from './ActionRow.js';
import { RowLabel } from './RowLabel.js';

export function AccountCard({ email }) {
  const { account } = useServices();
  const dialogs = useDialogs();
  const runAction = useAction();
  const [isDeleting, setIsDeleting] = useState(false);
  const isBackupBusy = useIsBackupBusy();
  const isBusy = isDeleting || isBackupBusy;

  async function deleteAccount() {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete your account?',
      message:
        'Your backup is erased for good, and every device is signed out. What is on this phone stays.',
      confirmLabel: 'Delete account',
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    await runAction(() => account.deleteAccount(), 'Your account and backup were deleted.');
    setIsDeleting(false);
  }

  return (
    <Card title="Account">
      <RowLabel icon={User} color={featureColors.library} title="Signed in" subtitle={email} />
      <ActionRow
        icon={LogOut}
        color={featureColors.settings}
        title="Sign out"
        disabled={isBusy}
        onPress={() =>
          runAction(() => account.signOut(), 'Signed out. What is on this phone stays.')
        }
      />
      <ActionRow
        icon={Trash}
        color={featureColors.effects}
        title="Delete account"
        disabled={isBusy}
        onPress={deleteAccount}
      />
    </Card>
  );
}
