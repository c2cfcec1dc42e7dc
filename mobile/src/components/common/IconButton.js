import { styled } from 'styled-components/native';
import { colors, radii, sizes } from '../../constants/theme.js';
import { Touchable } from './Touchable.js';

/** `label` is the accessible name. `isPlain` drops the background. */
export function IconButton({ icon: Icon, label, isPlain, color = colors.text, fill, ...props }) {
  return (
    <SquareButton
      aria-label={label}
      $background={isPlain ? 'transparent' : colors.control}
      {...props}
    >
      <Icon size={sizes.icon} color={color} fill={fill ?? 'none'} />
    </SquareButton>
  );
}

export const SquareButton = styled(Touchable)`
  align-items: center;
  justify-content: center;
  border-radius: ${radii.md}px;
  background-color: ${({ $background }) => $background};
`;
