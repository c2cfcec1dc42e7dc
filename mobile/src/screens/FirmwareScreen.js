import { usePreventRemove } from '@react-navigation/native';
import Cpu from 'lucide-react-native/icons/cpu';
import { useEffect } from 'react';
import { Button } from '../components/common/Button.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ScrollContent } from '../components/common/ScrollContent.js';
import { OfflineBanner } from '../components/connect/OfflineBanner.js';
import { FirmwareDetails } from '../components/firmware/FirmwareDetails.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useInstallation } from '../hooks/firmwareStores.js';
import { useConnection, useLink } from '../hooks/stores.js';
import { selectIsInstalling } from '../services/firmware/FirmwareInstaller.js';

export function FirmwareScreen({ navigation }) {
  const { firmwareInstaller, notices } = useServices();
  const module = useConnection((state) => state.module);
  const isOffline = useLink(({ mode }) => mode === 'offline');
  const isInstalling = useInstallation(selectIsInstalling);

  usePreventRemove(isInstalling, () => notices.showInfo('Wait for the update to finish.'));
  useEffect(() => () => firmwareInstaller.clearResult(), [firmwareInstaller]);

  return (
    <Screen>
      <ScreenHeader title="Firmware" overline={module?.name} />
      {module ? (
        <ScrollContent isWide>
          {isOffline && !isInstalling && <OfflineBanner consequence="Connect it to update." />}
          <FirmwareDetails
            installedVersion={module.firmwareVersion}
            onDone={() => navigation.goBack()}
          />
        </ScrollContent>
      ) : (
        <EmptyState
          icon={Cpu}
          title="No module yet"
          message="Connect your module to see its firmware and check for updates."
        >
          <Button label="Connect" onPress={() => navigation.navigate('Connect')} />
        </EmptyState>
      )}
    </Screen>
  );
}
