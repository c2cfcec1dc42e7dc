import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { styled } from 'styled-components/native';
import { colors, spacing } from '../../constants/theme.js';
import { IconButton } from '../common/IconButton.js';
import { Fill, Row } from '../common/layout.js';
import { Caption, Small } from '../common/typography.js';

/**
 * The page arrows and the position, under a chart or, if `isVertical`, beside it. `pageCount` is
 * null while the chart opens and 0 if it cannot. An arrow without its handler is disabled.
 */
export function PageControls({ title, page, pageCount, isVertical, onPrevious, onNext }) {
  const Bar = isVertical ? SideBar : BottomBar;
  return (
    <Bar>
      <IconButton
        $isRepeatable
        icon={ChevronLeft}
        label="Previous page"
        disabled={!onPrevious}
        onPress={onPrevious}
      />
      <Position>
        {title ? (
          <Caption numberOfLines={1} $isCentered>
            {title}
          </Caption>
        ) : null}
        {pageCount !== 0 && (
          <Small $color={colors.value} $isCentered>
            {pageCount === null ? 'Opening…' : `Page ${page} of ${pageCount}`}
          </Small>
        )}
      </Position>
      <IconButton
        $isRepeatable
        icon={ChevronRight}
        label="Next page"
        disabled={!onNext}
        onPress={onNext}
      />
    </Bar>
  );
}

const BottomBar = styled(Row)`
  padding: ${spacing.sm}px ${spacing.md}px;
`;

const SideBar = styled.View`
  width: 60px;
  margin: ${spacing.sm}px ${spacing.md}px ${spacing.sm}px ${spacing.xs}px;
`;

const Position = styled(Fill)`
  justify-content: center;
`;
