import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import { Platform } from 'react-native';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { EmptyState } from '../common/EmptyState.js';

const BANNER_MESSAGES = {
  off: 'Bluetooth is off. Switch it on to find your module.',
  unsupported: 'This device has no Bluetooth Low Energy, so it cannot reach the module.',
};

const PERMISSION_REASON =
  'Lugtone uses Bluetooth to find your drum module and send it your edits. It does not use your location.' +
  (Platform.OS === 'android' ? ' Android 11 and older still call this permission Location.' : '');

/** Explains why the radio cannot scan, and offers what fixes it. */
export function RadioProblem({ radioState }) {
  const { discovery, device } = useServices();
  const runAction = useAction();

  if (radioState in BANNER_MESSAGES) {
    return <Banner icon={BluetoothOff} message={BANNER_MESSAGES[radioState]} />;
  }
  return (
    <EmptyState icon={Bluetooth} title="Bluetooth permission needed" message={PERMISSION_REASON}>
      {radioState === 'undetermined' && (
        <Button label="Continue" onPress={() => runAction(() => discovery.requestPermission())} />
      )}
      <Button
        label="Open settings"
        variant={radioState === 'denied' ? 'primary' : 'link'}
        onPress={() => runAction(device.openSystemSettings)}
      />
    </EmptyState>
  );
}
