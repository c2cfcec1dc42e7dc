import { styled } from 'styled-components/native';
import { spacing } from '../../constants/theme.js';
import { glassSurface } from './Card.js';
import { IconDisc } from './IconDisc.js';
import { Fill } from './layout.js';
import { Touchable } from './Touchable.js';
import { Caption, Strong } from './typography.js';

/** A tappable glass row. `detail` sits inside the tap target, and `children` (buttons) beside it. */
export function ListRow({ icon, color, title, subtitle, detail, style, children, ...pressProps }) {
  return (
    <Surface style={style}>
      <Target {...pressProps}>
        {icon && <IconDisc icon={icon} color={color} />}
        <Fill>
          <Strong numberOfLines={2}>{title}</Strong>
          {subtitle ? <Caption>{subtitle}</Caption> : null}
        </Fill>
        {detail}
      </Target>
      {children}
    </Surface>
  );
}

const Surface = styled.View`
  ${glassSurface}
  flex-direction: row;
  align-items: center;
  padding-right: ${spacing.xs}px;
`;

const Target = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${spacing.gap}px;
  padding: ${spacing.gap}px;
`;
