import { styled } from 'styled-components/native';
import { colors, spacing } from '../../constants/theme.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { Card } from '../common/Card.js';
import { GROW_STYLE } from '../common/layout.js';
import { Display, Strong } from '../common/typography.js';

/** A card with one `figure` that can be read from the stool. `children` go below its `caption`. */
export function FigureCard({ title, figure, color, caption, children }) {
  const { isLargeTablet } = useLayoutSize();
  return (
    <Card title={title} style={GROW_STYLE}>
      <Centered>
        <Figure
          numberOfLines={1}
          adjustsFontSizeToFit
          $size={isLargeTablet ? 96 : 56}
          $color={color ?? colors.value}
          $isCentered
        >
          {figure}
        </Figure>
        <Strong $color={colors.textSoft} $isCentered>
          {caption}
        </Strong>
      </Centered>
      {children}
    </Card>
  );
}

const Centered = styled.View`
  flex-grow: 1;
  justify-content: center;
  padding-bottom: ${spacing.sm}px;
`;

const Figure = styled(Display)`
  font-size: ${({ $size }) => $size}px;
  line-height: ${({ $size }) => $size * 1.25}px;
`;
