import { styled } from 'styled-components/native';
import { colors, radii, spacing } from '../../constants/theme.js';
import { Dot } from './layout.js';
import { Touchable } from './Touchable.js';
import { Small } from './typography.js';

/** One choice among several. `role` is `tab` where it switches a view, `radio` where it sets a value. */
export function Chip({ label, dotColor, isSelected, role, ...props }) {
  const stateProp = role === 'tab' ? 'aria-selected' : 'aria-checked';
  return (
    <Pill role={role} $isSelected={isSelected} {...{ [stateProp]: isSelected }} {...props}>
      {dotColor && <Dot $color={dotColor} />}
      <Small>{label}</Small>
    </Pill>
  );
}

/** Wraps `radio` chips. Give it an `aria-label`. */
export const ChipGroup = styled.View.attrs({ role: 'radiogroup' })`
  flex-direction: row;
  flex-wrap: wrap;
  gap: ${spacing.sm}px;
`;

const Pill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  padding: 0 ${spacing.md}px;
  border-radius: ${radii.xl}px;
  background-color: ${({ $isSelected }) => ($isSelected ? colors.primary : colors.control)};
`;
