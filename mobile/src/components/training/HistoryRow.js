import { useNavigation } from '@react-navigation/native';
import { styled } from 'styled-components/native';
import { EXERCISES_BY_ID } from '../../constants/exercises.js';
import { colors, spacing } from '../../constants/theme.js';
import { formatDate, formatDuration, formatTimeOfDay } from '../../utils/format.js';
import { ListRow } from '../common/ListRow.js';
import { Small, Title } from '../common/typography.js';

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
      <ListRow
        aria-label={`Score ${score}, ${name}, ${details}`}
        title={name}
        subtitle={details}
        detail={<Title $color={colors.value}>{score}</Title>}
        style={ROW_STYLE}
        onPress={() => navigation.navigate('PastSession', { sessionId: id })}
      />
    </>
  );
}

const ROW_STYLE = { marginTop: spacing.sm };

const DateHeading = styled(Small)`
  margin-top: ${spacing.gap}px;
`;
