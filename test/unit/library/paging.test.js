import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getAdjacentPosition } from 'lugtone-mobile/src/utils/chartPaging.js';
import { getSwipeDirection, getTapDirection } from 'lugtone-mobile/src/utils/pageGestures.js';

// prettier-ignore
const TURNS = [
  ['stays within a chart', { chartIndex: 0, page: 1 }, 1, [2, null], { chartIndex: 0, page: 2 }],
  ['enters the next chart at page 1', { chartIndex: 0, page: 2 }, 1, [2, null], { chartIndex: 1, page: 1 }],
  ['returns to the last page of the previous chart', { chartIndex: 1, page: 1 }, -1, [2, 4], { chartIndex: 0, page: 2 }],
  ['leaves a chart that cannot be shown', { chartIndex: 0, page: 1 }, 1, [0, null], { chartIndex: 1, page: 1 }],
  ['does not skip a chart that is loading', { chartIndex: 0, page: 1 }, 1, [null, null], null],
  ['stops at the first page', { chartIndex: 0, page: 1 }, -1, [2], null],
  ['stops at the last page', { chartIndex: 0, page: 2 }, 1, [2], null],
];

for (const [description, position, direction, pageCounts, expected] of TURNS) {
  test(`a page turn ${description}`, () => {
    assert.deepEqual(getAdjacentPosition(position, direction, pageCounts), expected);
  });
}

test('a tap turns back on the left, forward on the right, and not in the middle', () => {
  assert.deepEqual(
    [20, 200, 380].map((x) => getTapDirection(x, 400)),
    [-1, 0, 1],
  );
});

test('a mostly vertical drag is no swipe', () => {
  assert.equal(getSwipeDirection({ pageX: 200, pageY: 0 }, { pageX: 100, pageY: 300 }), 0);
});
