import { styled } from 'styled-components/native';
import { colors, radii, spacing } from '../../constants/theme.js';
import { Touchable } from './Touchable.js';

export const SELECTABLE_ROW_HEIGHT = 52;

/** A row of a dense list, outlined while selected. `actions` are buttons beside its tap target. */
export function SelectableRow({ isSelected = false, actions, children, ...pressProps }) {
  return (
    <Outline $isSelected={isSelected}>
      <Target
        aria-current={isSelected}
        accessibilityState={{ selected: isSelected }}
        {...pressProps}
      >
        {children}
      </Target>
      {actions}
    </Outline>
  );
}

const Outline = styled.View`
  flex-direction: row;
  align-items: center;
  height: ${SELECTABLE_ROW_HEIGHT}px;
  border: 1px solid ${({ $isSelected }) => ($isSelected ? colors.primaryText : 'transparent')};
  border-radius: ${radii.md}px;
  background-color: ${({ $isSelected }) => ($isSelected ? colors.primaryTint : 'transparent')};
`;

const Target = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  align-self: stretch;
  gap: ${spacing.sm}px;
  padding: 0 ${spacing.gap}px;
`;
