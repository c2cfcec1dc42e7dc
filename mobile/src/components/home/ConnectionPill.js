import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { styled } from 'styled-components/native';
import { colors, radii, spacing } from '../../constants/theme.js';
import { useConnection } from '../../hooks/stores.js';
import { Small } from '../common/typography.js';

export function ConnectionPill() {
  const isConnected = useConnection(({ status }) => status === 'connected');
  const color = isConnected ? colors.value : colors.textSoft;
  return (
    <Pill role="status" $isConnected={isConnected}>
      <Bluetooth size={14} color={color} />
      <Small $color={color}>{isConnected ? 'Connected' : 'Offline'}</Small>
    </Pill>
  );
}

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  padding: 6px ${spacing.gap}px;
  border-radius: ${radii.lg}px;
  background-color: ${({ $isConnected }) => ($isConnected ? colors.valueTint : colors.control)};
`;
