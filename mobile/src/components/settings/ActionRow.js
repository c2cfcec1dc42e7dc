import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { styled } from 'styled-components/native';
import { colors, sizes } from '../../constants/theme.js';
import { Fill } from '../common/layout.js';
import { Touchable } from '../common/Touchable.js';
import { RowLabel } from './RowLabel.js';

export function ActionRow({ disabled, onPress, ...labelProps }) {
  return (
    <Target disabled={disabled} onPress={onPress}>
      <Fill>
        <RowLabel {...labelProps} />
      </Fill>
      <ChevronRight size={sizes.icon} color={colors.textMuted} />
    </Target>
  );
}

const Target = styled(Touchable)`
  flex-direction: row;
  align-items: center;
`;
