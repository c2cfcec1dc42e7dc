import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTitle, sortByText } from 'lugtone-mobile/src/utils/titles.js';

const FIELD = { noun: 'name', maxLength: 10 };

test('a pasted title loses its line breaks and outer spaces', () => {
  assert.deepEqual(parseTitle(' Night\r\n\tBus\u00a0', FIELD), { value: 'Night Bus' });
});

test('a blank title is refused', () => {
  assert.deepEqual(parseTitle('  ', FIELD), { error: 'Type a name.' });
});

test('a title past the limit is refused with both lengths', () => {
  assert.match(parseTitle('a'.repeat(11), FIELD).error, /at most 10 .* has 11/);
});

test('titles sort by number, whatever their case and accents', () => {
  const records = ['set 10', 'Zebra', 'Set 2', 'Étude'].map((title) => ({ title }));
  const titles = sortByText(records, 'title').map(({ title }) => title);
  assert.deepEqual(titles, ['Étude', 'Set 2', 'set 10', 'Zebra']);
});
