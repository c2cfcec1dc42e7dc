import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { colors, spacing } from '../../constants/theme.js';
import { formatDuration } from '../../utils/format.js';
import { formatOffset } from '../../utils/trainingText.js';
import { CardColumns } from '../common/CardColumns.js';
import { Caption, Strong } from '../common/typography.js';
import { AccuracyCard } from './AccuracyCard.js';
import { FigureCard } from './FigureCard.js';

export function SessionReport({ session }) {
  const statistics = [
    { label: 'Beats', value: session.beatCount },
    { label: 'Hits', value: session.hits },
    { label: 'Misses', value: session.misses },
    { label: 'Mean offset', value: session.hits > 0 ? formatOffset(session.meanOffsetMs) : '–' },
  ];
  return (
    <CardColumns>
      <FigureCard
        title="Score"
        figure={session.score}
        caption={`${session.tempoBpm} BPM · ${formatDuration(session.durationSec)}`}
      >
        <Statistics>
          {statistics.map(({ label, value }) => (
            <View key={label} accessible role="group" aria-label={`${label}: ${value}`}>
              <Strong $isCentered>{value}</Strong>
              <Caption $isCentered>{label}</Caption>
            </View>
          ))}
        </Statistics>
      </FigureCard>
      <AccuracyCard session={session} />
    </CardColumns>
  );
}

const Statistics = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: space-around;
  gap: ${spacing.gap}px;
  padding-top: ${spacing.gap}px;
  border-top-width: 1px;
  border-top-color: ${colors.border};
`;
