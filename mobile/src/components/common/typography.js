// Text styles. Each takes `$color` and `$isCentered`.
import { styled } from 'styled-components/native';
import { colors, fonts } from '../../constants/theme.js';

function createTextStyle({ font, size, color = colors.text, isUppercase = false }) {
  return styled.Text.attrs({ maxFontSizeMultiplier: 1.4 })`
    font-family: ${font};
    font-size: ${size}px;
    font-variant: tabular-nums;
    line-height: ${Math.round(size * 1.3)}px;
    letter-spacing: ${isUppercase ? 1.2 : 0}px;
    text-transform: ${isUppercase ? 'uppercase' : 'none'};
    text-align: ${({ $isCentered }) => ($isCentered ? 'center' : 'left')};
    color: ${({ $color }) => $color ?? color};
  `;
}

export const Display = createTextStyle({ font: fonts.heavy, size: 44 });
export const Headline = createTextStyle({ font: fonts.heavy, size: 28 });
export const Title = createTextStyle({ font: fonts.heavy, size: 20 });
export const Strong = createTextStyle({ font: fonts.bold, size: 15 });
export const Body = createTextStyle({ font: fonts.regular, size: 15 });
export const Small = createTextStyle({ font: fonts.bold, size: 13 });
export const Caption = createTextStyle({ font: fonts.regular, size: 13, color: colors.textMuted });
export const Overline = createTextStyle({
  font: fonts.bold,
  size: 11,
  color: colors.textMuted,
  isUppercase: true,
});

export const SectionHeading = styled(Overline).attrs({ role: 'heading', 'aria-level': 2 })`
  color: ${colors.accent};
`;
