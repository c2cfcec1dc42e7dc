import { styled } from 'styled-components/native';
import { sizes } from '../../constants/theme.js';
import { blockSecondTap } from './DoubleTapGuard.js';
import { commitPendingInput } from './pendingInput.js';

/**
 * The base of everything that can be tapped. Extend it with `styled(Touchable)`. A double tap counts
 * once, unless `$isRepeatable` is set.
 */
export const Touchable = styled.Pressable.attrs(({ role = 'button', $isRepeatable, onPress }) => ({
  role,
  onPress(event) {
    if (!$isRepeatable) blockSecondTap(event?.nativeEvent);
    commitPendingInput();
    onPress?.(event);
  },
}))`
  min-width: ${sizes.touchTarget}px;
  min-height: ${sizes.touchTarget}px;
  opacity: ${({ disabled }) => (disabled ? 0.4 : 1)};

  &:active {
    opacity: ${({ disabled }) => (disabled ? 0.4 : 0.7)};
  }
`;
