export function sortNewestFirst(sessions) {
  return sessions
    .map((session) => ({ session, startMs: Date.parse(session.startedAt) }))
    .sort((first, second) => second.startMs - first.startMs)
    .map(({ session }) => session);
}

/** Whether the session at `index` starts a new date, in the phone's time zone. */
export function isFirstOfDay(sortedSessions, index) {
  const getDay = ({ startedAt }) => new Date(startedAt).toDateString();
  return index === 0 || getDay(sortedSessions[index]) !== getDay(sortedSessions[index - 1]);
}
