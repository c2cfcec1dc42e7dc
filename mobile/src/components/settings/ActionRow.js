import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { styled } from 'styled-components/native';
import { colors, sizes } from '../../constants/theme.js';
import { Fill } from '../common/layout.js';
import { Touchable } from '../common/Touchable.js';
import { RowLabel } from './RowLabel.js';

/** `isLink` marks a row that opens another screen or page. */
export function ActionRow({ icon, color, title, subtitle, isLink = false, disabled, onPress }) {
  return (
    <Target disabled={disabled} onPress={onPress}>
      <Fill>
        <RowLabel icon={icon} color={color} title={title} subtitle={subtitle} />
      </Fill>
      {isLink && <ChevronRight size={sizes.icon} color={colors.textMuted} />}
    </Target>
  );
}

const Target = styled(Touchable)`
  flex-direction: row;
  align-items: center;
`;
