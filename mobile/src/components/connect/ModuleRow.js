import Drum from 'lucide-react-native/icons/drum';
import Signal from 'lucide-react-native/icons/signal';
import SignalHigh from 'lucide-react-native/icons/signal-high';
import SignalMedium from 'lucide-react-native/icons/signal-medium';
import { ActivityIndicator } from 'react-native';
import { colors } from '../../constants/theme.js';
import { ListRow } from '../common/ListRow.js';

const SIGNAL_LEVELS = [
  { minRssi: -60, text: 'Strong signal', icon: Signal, color: colors.value },
  { minRssi: -78, text: 'Good signal', icon: SignalHigh, color: colors.value },
  { minRssi: -Infinity, text: 'Weak signal', icon: SignalMedium, color: colors.accent },
];

/** `module.rssi` is null for a module that is known but not advertising. */
export function ModuleRow({ module, isLastConnected, isConnecting, disabled, onPress }) {
  const signal =
    module.rssi === null ? null : SIGNAL_LEVELS.find(({ minRssi }) => module.rssi >= minRssi);
  const facts = [signal?.text ?? 'No signal yet', isLastConnected && 'Last connected'];
  const signalIcon = signal && <signal.icon size={24} color={signal.color} />;
  return (
    <ListRow
      icon={Drum}
      title={module.name}
      subtitle={isConnecting ? 'Connecting…' : facts.filter(Boolean).join(' · ')}
      detail={isConnecting ? <ActivityIndicator aria-hidden color={colors.value} /> : signalIcon}
      disabled={disabled && !isConnecting}
      onPress={isConnecting ? undefined : onPress}
    />
  );
}
