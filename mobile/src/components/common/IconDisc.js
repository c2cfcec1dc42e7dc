import { styled } from 'styled-components/native';
import { colors } from '../../constants/theme.js';

export function IconDisc({ icon: Icon, color = colors.primary, size = 44 }) {
  return (
    <Disc $color={color} $size={size}>
      <Icon size={size / 2} color={colors.text} />
    </Disc>
  );
}

const Disc = styled.View`
  align-items: center;
  justify-content: center;
  width: ${({ $size }) => $size}px;
  height: ${({ $size }) => $size}px;
  border-radius: ${({ $size }) => $size / 2}px;
  background-color: ${({ $color }) => $color};
`;
