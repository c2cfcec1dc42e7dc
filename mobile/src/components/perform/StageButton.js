import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { colors, radii, spacing } from '../../constants/theme.js';
import { Touchable } from '../common/Touchable.js';
import { Caption, Strong } from '../common/typography.js';

const ICON_SIZE = 24;

/** A button large enough to hit between songs. `weight` is its share of the row's width. */
export function StageButton({ icon: Icon, label, detail, isPrimary, weight = 1, ...pressProps }) {
  return (
    <Surface aria-label={label} $isPrimary={isPrimary} $weight={weight} {...pressProps}>
      <Icon size={ICON_SIZE} color={colors.text} />
      <View style={LABEL_STYLE}>
        <Strong numberOfLines={1} adjustsFontSizeToFit>
          {label}
        </Strong>
        {detail ? <Caption $color={colors.textSoft}>{detail}</Caption> : null}
      </View>
    </Surface>
  );
}

const LABEL_STYLE = { flexShrink: 1 };

const Surface = styled(Touchable)`
  flex: ${({ $weight }) => $weight};
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  min-height: 64px;
  padding: 0 ${spacing.sm}px;
  border-radius: ${radii.lg}px;
  background-color: ${({ $isPrimary }) => ($isPrimary ? colors.primary : colors.control)};
`;
