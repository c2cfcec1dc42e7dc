import { styled } from 'styled-components/native';
import { sizes } from '../../constants/theme.js';
import { commitPendingInput } from './pendingInput.js';

/** The base of everything that can be tapped. Extend it with `styled(Touchable)`. */
export const Touchable = styled.Pressable.attrs(({ role = 'button', onPress }) => ({
  role,
  onPress(event) {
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
