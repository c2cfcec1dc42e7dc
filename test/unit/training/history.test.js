import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listHistoryEntries } from 'lugtone-mobile/src/utils/sessionHistory.js';

// Each id is the session's local start time.
const SESSIONS = [
  '2027-03-01T00:01',
  '2026-03-01T12:00',
  '2027-03-02T00:01',
  '2027-03-01T23:59',
].map((id) => ({ id, startedAt: new Date(id).toISOString() }));

test('sessions are listed newest first', () => {
  assert.deepEqual(
    listHistoryEntries(SESSIONS).map(({ session }) => session.id),
    ['2027-03-02T00:01', '2027-03-01T23:59', '2027-03-01T00:01', '2026-03-01T12:00'],
  );
});

test('each local date starts a group', () => {
  assert.deepEqual(
    listHistoryEntries(SESSIONS).map(({ isFirstOfDay }) => isFirstOfDay),
    [true, true, false, true],
  );
});
