import { styled } from 'styled-components/native';
import { colors, spacing } from '../../constants/theme.js';
import { useSongClick } from '../../hooks/stageStores.js';
import { Row } from '../common/layout.js';

/** One segment for each beat of the bar. The first lights up in gold. */
export function BeatIndicator({ beatsPerBar }) {
  const beatIndex = useSongClick((click) => click.beatIndex);

  function getColor(index) {
    if (beatIndex === null || beatIndex % beatsPerBar !== index) return colors.control;
    return index === 0 ? colors.accent : colors.value;
  }

  return (
    <Row aria-hidden $gap={spacing.xs}>
      {Array.from({ length: beatsPerBar }, (_, index) => (
        <Segment key={index} style={{ backgroundColor: getColor(index) }} />
      ))}
    </Row>
  );
}

const Segment = styled.View`
  flex: 1;
  height: 24px;
  border-radius: ${spacing.xs}px;
`;
