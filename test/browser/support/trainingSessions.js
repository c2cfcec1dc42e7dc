import { randomUUID } from 'node:crypto';

const EXERCISE_IDS = ['tempoCheck', 'dynamics', 'gapClick', 'speedBuilder'];
const NEWEST_START_MS = new Date('2026-03-14T20:00').getTime();
const SESSION_INTERVAL_MS = 8 * 3_600_000;

/**
 * Stores `sessionCount` sessions, three a day back from 14 March 2026, before the app opens.
 * From the newest, their scores are 99, 98, 97 and so on.
 */
export function seedSessions(page, sessionCount) {
  const sessions = Array.from({ length: sessionCount }, (_, index) => createSession(index));
  return page.addInitScript((records) => {
    for (const record of records) {
      const text = JSON.stringify({ formatVersion: 1, record });
      localStorage.setItem(`lugtone/sessions/${record.id}`, text);
    }
  }, sessions);
}

function createSession(index) {
  const exercise = EXERCISE_IDS[index % EXERCISE_IDS.length];
  const startedAt = new Date(NEWEST_START_MS - index * SESSION_INTERVAL_MS).toISOString();
  const graphCenter = exercise === 'dynamics' ? 75 : 0;
  return {
    id: randomUUID(),
    updatedAt: startedAt,
    startedAt,
    exercise,
    tempoBpm: 120,
    durationSec: 600,
    score: 99 - (index % 100),
    meanOffsetMs: -12.5,
    hits: 1180,
    misses: 14,
    beatCount: 1200,
    graph: Array.from({ length: 60 }, (_, point) => graphCenter + Math.round(20 * Math.sin(point))),
    velocityBand: exercise === 'dynamics' ? { min: 60, max: 90 } : null,
  };
}
