import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createInstrumentSearch } from 'lugtone-mobile/src/utils/instrumentSearch.js';

const search = createInstrumentSearch([
  { id: 1, category: 'Snare', name: 'Brass Snare 14"' },
  { id: 2, category: 'Snare', name: 'Black Nickel 13"' },
  { id: 3, category: 'Hi-hat', name: 'Dark Hats 14"' },
]);

const QUERIES = {
  '14 BRASS': [1],
  '  nickel   snare ': [2],
  '14\u201d': [1, 3],
  hihat: [3],
  'hi hat': [3],
  snares: [1, 2],
  cymbals: [3],
  bal: [],
  '13 inch snare drum': [2],
  '': [1, 2, 3],
  '.*': [],
};

for (const [query, expectedIds] of Object.entries(QUERIES)) {
  test(`"${query}" finds instruments [${expectedIds}]`, () => {
    assert.deepEqual(
      search(query).map(({ id }) => id),
      expectedIds,
    );
  });
}
