import { Children } from 'react';
import { styled } from 'styled-components/native';
import { colors, radii, sizes, spacing } from '../../constants/theme.js';
import { Fill, Row } from './layout.js';
import { Caption } from './typography.js';

const TONES = {
  warning: { color: colors.accent, border: colors.accentBorder, background: colors.accentTint },
  error: { color: colors.error, border: colors.errorBorder, background: colors.errorTint },
};

/** A message that stays while its cause does. `children` are its buttons. */
export function Banner({ icon: Icon, message, tone = 'warning', style, children }) {
  const { color, border, background } = TONES[tone];
  return (
    <Box role="status" $border={border} $background={background} style={style}>
      <Message $buttonCount={Children.toArray(children).length}>
        <Icon size={sizes.icon} color={color} />
        <Fill>
          <Caption $color={color}>{message}</Caption>
        </Fill>
      </Message>
      {children && <Row $gap={spacing.md}>{children}</Row>}
    </Box>
  );
}

const Box = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  column-gap: ${spacing.sm}px;
  padding: ${spacing.xs}px ${spacing.gap}px;
  border: 1px solid ${({ $border }) => $border};
  border-radius: ${radii.lg}px;
  background-color: ${({ $background }) => $background};
`;

// On a phone, two buttons wrap below the message.
const Message = styled(Row)`
  flex-grow: 1;
  flex-basis: ${({ $buttonCount }) => ($buttonCount > 1 ? 260 : 170)}px;
  padding: ${spacing.sm}px 0;
`;
