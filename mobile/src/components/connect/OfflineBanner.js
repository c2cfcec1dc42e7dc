import { useNavigation } from '@react-navigation/native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { PROTOCOL_VERSION } from '../../constants/protocol.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useConnection, useDiscovery, useLink } from '../../hooks/stores.js';
import { useAction } from '../../hooks/useAction.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';

/** Shown while the module cannot be used. `consequence` says what that means on this screen. */
export function OfflineBanner({ consequence = 'Kits are read-only.' }) {
  const { connection } = useServices();
  const navigation = useNavigation();
  const runAction = useAction();
  const mode = useLink((link) => link.mode);
  const isModuleNewer = useLink((link) => link.identity?.protocolVersion > PROTOCOL_VERSION);
  const lastModule = useConnection((state) => state.module);
  const radioState = useDiscovery((state) => state.radioState);
  const [isReconnecting, setIsReconnecting] = useState(false);

  async function reconnect() {
    if (!lastModule || radioState !== 'ready') {
      navigation.navigate('Connect');
      return;
    }
    setIsReconnecting(true);
    await runAction(() => connection.connect(lastModule));
    setIsReconnecting(false);
  }

  if (mode === 'ready') return null;
  if (mode !== 'offline') {
    return <Banner icon={TriangleAlert} message={getFirmwareMessage(mode, isModuleNewer)} />;
  }
  const cause = radioState === 'off' ? 'Bluetooth is off.' : 'Module offline.';
  return (
    <Banner icon={BluetoothOff} message={`${cause} ${consequence}`}>
      <Button
        variant="link"
        label={lastModule ? 'Reconnect' : 'Connect'}
        isBusy={isReconnecting}
        onPress={reconnect}
      />
    </Banner>
  );
}

function getFirmwareMessage(mode, isModuleNewer) {
  if (mode === 'bootLoader') return 'The module is waiting for its firmware update to finish.';
  return isModuleNewer
    ? 'This module is newer than your app. Update Lugtone to edit kits.'
    : 'This module’s firmware is too old for Lugtone. Update it to edit kits.';
}
