import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAccount } from '../../hooks/accountStores.js';
import { Button } from '../common/Button.js';
import { Caption } from '../common/typography.js';
import { AccountCard } from './AccountCard.js';
import { BackupActions } from './BackupActions.js';
import { BackupCard } from './BackupCard.js';

export function AccountSection() {
  const navigation = useNavigation();
  const { account, device, notices } = useServices();
  const isLoaded = useAccount((state) => state.isLoaded);
  const email = useAccount((state) => state.account?.email);

  useEffect(() => {
    account.load().catch(notices.showError);
  }, [account, notices]);

  if (!device.serverUrls.backend) {
    return (
      <BackupCard>
        <Caption>Backup is not available in this version of Lugtone.</Caption>
      </BackupCard>
    );
  }
  if (!email) {
    return (
      <BackupCard>
        <Button label="Sign in" isBusy={!isLoaded} onPress={() => navigation.navigate('SignIn')} />
      </BackupCard>
    );
  }
  return (
    <>
      <BackupCard>
        <BackupActions />
      </BackupCard>
      <AccountCard email={email} />
    </>
  );
}
