import { styled } from 'styled-components/native';
import { colors, radii, spacing } from '../../constants/theme.js';
import { Touchable } from './Touchable.js';
import { Small } from './typography.js';

/** A segmented control over `options`, each `{ id, name }`. */
export function Segments({ label, options, selectedId, onSelect }) {
  return (
    <Track role="tablist" aria-label={label}>
      {options.map(({ id, name }) => (
        <Segment
          key={id}
          role="tab"
          aria-selected={id === selectedId}
          $isSelected={id === selectedId}
          onPress={() => onSelect(id)}
        >
          <Small numberOfLines={1} $color={id === selectedId ? colors.text : colors.textSoft}>
            {name}
          </Small>
        </Segment>
      ))}
    </Track>
  );
}

const Track = styled.View`
  flex-direction: row;
  border-radius: ${radii.sm}px;
  background-color: ${colors.control};
`;

const Segment = styled(Touchable)`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: center;
  justify-content: center;
  padding: 0 ${spacing.xs}px;
  border-radius: ${radii.sm}px;
  background-color: ${({ $isSelected }) => ($isSelected ? colors.primary : 'transparent')};
`;
