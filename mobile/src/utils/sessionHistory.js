/** Sorts sessions newest first, as `{ session, isFirstOfDay }` in the phone's time zone. */
export function listHistoryEntries(sessions) {
  return sessions
    .map((session) => ({ session, date: new Date(session.startedAt) }))
    .sort((first, second) => second.date.getTime() - first.date.getTime())
    .map(({ session, date }, index, sorted) => ({
      session,
      isFirstOfDay: index === 0 || !isSameDay(date, sorted[index - 1].date),
    }));
}

function isSameDay(first, second) {
  return (
    first.getDate() === second.getDate() &&
    first.getMonth() === second.getMonth() &&
    first.getFullYear() === second.getFullYear()
  );
}
