import { useNavigation } from '@react-navigation/native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useConnection, useDiscovery, useLink } from '../../hooks/stores.js';
import { useAction } from '../../hooks/useAction.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { FirmwareBanner } from './FirmwareBanner.js';

/** Shown while the module cannot be used. `consequence` says what that means on this screen. */
export function OfflineBanner({ consequence }) {
  const { connection } = useServices();
  const navigation = useNavigation();
  const runAction = useAction();
  const mode = useLink((link) => link.mode);
  const lastModule = useConnection((state) => state.module);
  const radioState = useDiscovery((state) => state.radioState);
  const [isReconnecting, setIsReconnecting] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  async function reconnect() {
    if (!lastModule || radioState !== 'ready') {
      navigation.navigate('Connect');
      return;
    }
    setIsReconnecting(true);
    const isConnected = await runAction(() => connection.connect(lastModule));
    setHasFailed(!isConnected);
    setIsReconnecting(false);
  }

  if (mode === 'ready') return null;
  if (mode !== 'offline') return <FirmwareBanner />;
  const cause = radioState === 'off' ? 'Bluetooth is off.' : 'Module offline.';
  return (
    <Banner icon={BluetoothOff} message={`${cause} ${consequence}`}>
      {hasFailed && (
        <Button
          variant="link"
          label="Choose module"
          onPress={() => navigation.navigate('Connect')}
        />
      )}
      <Button
        variant="link"
        label={lastModule ? 'Reconnect' : 'Connect'}
        isBusy={isReconnecting}
        onPress={reconnect}
      />
    </Banner>
  );
}
