import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { styled } from 'styled-components/native';
import { spacing } from '../../constants/theme.js';
import { IconButton } from './IconButton.js';
import { Fill, Row } from './layout.js';
import { Headline, Overline, Title } from './typography.js';

/** A longer title is set smaller, so that it fits beside the actions on a narrow phone. */
const MAX_LARGE_TITLE_LENGTH = 14;

/** `children` are the actions on the right. `isRoot` gives a large title and no Back button. */
export function ScreenHeader({ title, titleColor, overline, isRoot = false, children }) {
  const navigation = useNavigation();
  const isCrowded = Boolean(children) && title.length > MAX_LARGE_TITLE_LENGTH;
  const Heading = isRoot ? Headline : Title;
  return (
    <Bar $isRoot={isRoot}>
      {!isRoot && (
        <IconButton isPlain icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      )}
      <Fill>
        {overline ? <Overline numberOfLines={1}>{overline}</Overline> : null}
        <Heading
          role="heading"
          numberOfLines={2}
          $color={titleColor}
          style={isCrowded ? SMALL_TITLE_STYLE : undefined}
        >
          {title}
        </Heading>
      </Fill>
      {children}
    </Bar>
  );
}

const SMALL_TITLE_STYLE = { fontSize: 17, lineHeight: 22 };

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  min-height: 68px;
  padding: ${spacing.sm}px ${({ $isRoot }) => ($isRoot ? spacing.md : spacing.sm)}px;
`;

/** Wraps filled buttons among a header's `children`, to line them up with the content below. */
export const HeaderButtons = styled(Row)`
  margin-right: ${spacing.sm}px;
`;
