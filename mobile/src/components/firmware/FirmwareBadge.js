import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Download from 'lucide-react-native/icons/download';
import { styled } from 'styled-components/native';
import { colors, radii, sizes, spacing } from '../../constants/theme.js';
import { useFirmwareCheck } from '../../hooks/firmwareStores.js';
import { Fill } from '../common/layout.js';
import { Touchable } from '../common/Touchable.js';
import { Body } from '../common/typography.js';

/** Home's link to Firmware, shown while an update exists. */
export function FirmwareBadge() {
  const navigation = useNavigation();
  const version = useFirmwareCheck(({ update }) => update?.version);
  if (!version) return null;
  return (
    <Badge onPress={() => navigation.navigate('Firmware')}>
      <Download size={sizes.icon} color={colors.accent} />
      <Fill>
        <Body $color={colors.accent}>{`Firmware ${version} is available`}</Body>
      </Fill>
      <ChevronRight size={sizes.icon} color={colors.accent} />
    </Badge>
  );
}

const Badge = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.sm}px;
  padding: ${spacing.gap}px ${spacing.md}px;
  border: 1px solid ${colors.accentBorder};
  border-radius: ${radii.lg}px;
  background-color: ${colors.accentTint};
`;
