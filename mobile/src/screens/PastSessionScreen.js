import { ExerciseFrame } from '../components/training/ExerciseFrame.js';
import { SessionReport } from '../components/training/SessionReport.js';
import { useUserData } from '../hooks/stores.js';
import { formatDate, formatTimeOfDay } from '../utils/format.js';

export function PastSessionScreen({ route }) {
  const session = useUserData(({ sessions }) => sessions.byId[route.params.sessionId]);
  const overline = `${formatDate(session.startedAt)} · ${formatTimeOfDay(session.startedAt)}`;
  return (
    <ExerciseFrame exerciseId={session.exercise} overline={overline}>
      <SessionReport session={session} />
    </ExerciseFrame>
  );
}
