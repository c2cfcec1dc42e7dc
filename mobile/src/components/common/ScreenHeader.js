import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { styled } from 'styled-components/native';
import { spacing } from '../../constants/theme.js';
import { IconButton } from './IconButton.js';
import { Fill } from './layout.js';
import { Headline, Overline, Title } from './typography.js';

/** `children` are the actions on the right. `isRoot` gives a large title and no Back button. */
export function ScreenHeader({ title, titleColor, overline, isRoot = false, children }) {
  const navigation = useNavigation();
  const Heading = isRoot ? Headline : Title;
  return (
    <Bar $isRoot={isRoot}>
      {!isRoot && (
        <IconButton isPlain icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
      )}
      <Fill>
        {overline ? <Overline numberOfLines={1}>{overline}</Overline> : null}
        <Heading role="heading" numberOfLines={2} $color={titleColor}>
          {title}
        </Heading>
      </Fill>
      {children}
    </Bar>
  );
}

const Bar = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.xs}px;
  min-height: 68px;
  padding: ${spacing.sm}px ${({ $isRoot }) => ($isRoot ? spacing.md : spacing.sm)}px;
`;
