import { useNavigation } from '@react-navigation/native';
import { styled } from 'styled-components/native';
import { EXERCISES_BY_ID } from '../../constants/exercises.js';
import { colors, spacing } from '../../constants/theme.js';
import { formatDate, formatDuration, formatTimeOfDay } from '../../utils/format.js';
import { glassSurface } from '../common/Card.js';
import { Fill } from '../common/layout.js';
import { Touchable } from '../common/Touchable.js';
import { Caption, Small, Strong, Title } from '../common/typography.js';

export function HistoryRow({ session, hasDate }) {
  const navigation = useNavigation();
  const { id, exercise, startedAt, tempoBpm, durationSec, score } = session;
  const { name } = EXERCISES_BY_ID[exercise];
  const details = `${formatTimeOfDay(startedAt)} · ${tempoBpm} BPM · ${formatDuration(durationSec)}`;
  return (
    <>
      {hasDate && (
        <DateHeading role="heading" aria-level={3} $color={colors.textSoft}>
          {formatDate(startedAt)}
        </DateHeading>
      )}
      <Surface
        aria-label={`Score ${score}, ${name}, ${details}`}
        onPress={() => navigation.navigate('PastSession', { sessionId: id })}
      >
        <Fill>
          <Strong>{name}</Strong>
          <Caption>{details}</Caption>
        </Fill>
        <Title $color={colors.value}>{score}</Title>
      </Surface>
    </>
  );
}

const DateHeading = styled(Small)`
  margin-top: ${spacing.gap}px;
`;

const Surface = styled(Touchable)`
  ${glassSurface}
  flex-direction: row;
  align-items: center;
  gap: ${spacing.gap}px;
  margin-top: ${spacing.sm}px;
  padding: ${spacing.gap}px ${spacing.md}px;
`;
