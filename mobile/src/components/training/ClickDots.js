import { styled } from 'styled-components/native';
import { BEATS_PER_BAR } from '../../constants/exercises.js';
import { colors, spacing } from '../../constants/theme.js';

const BEAT_INDEXES = Array.from({ length: BEATS_PER_BAR }, (_, index) => index);

/** A dot for each beat of the bar, with the first in gold. A null `activeIndex` lights none. */
export function ClickDots({ activeIndex }) {
  const activeColor = activeIndex === 0 ? colors.accent : colors.value;
  return (
    <Dots
      accessible
      role="img"
      aria-label={activeIndex === null ? 'No click' : `Beat ${activeIndex + 1}`}
    >
      {BEAT_INDEXES.map((index) => (
        <Disc key={index} $isActive={index === activeIndex} $activeColor={activeColor} />
      ))}
    </Dots>
  );
}

const Dots = styled.View`
  flex-direction: row;
  justify-content: center;
  gap: ${spacing.xl}px;
  padding: ${spacing.sm}px 0 ${spacing.lg}px;
`;

const Disc = styled.View`
  width: 20px;
  height: 20px;
  border-radius: 10px;
  background-color: ${({ $isActive, $activeColor }) => ($isActive ? $activeColor : colors.track)};
  transform: scale(${({ $isActive }) => ($isActive ? 1.6 : 1)});
`;
