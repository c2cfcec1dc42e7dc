/**
 * The `{ chartIndex, page }` one page from `position`, or null at either end.
 * `pageCounts` has an entry for each chart: null until it loads, and 0 if it cannot be shown.
 */
export function getAdjacentPosition({ chartIndex, page }, direction, pageCounts) {
  const pageCount = pageCounts[chartIndex];
  if (pageCount === null) return null;

  const targetPage = page + direction;
  if (targetPage >= 1 && targetPage <= pageCount) return { chartIndex, page: targetPage };

  const targetIndex = chartIndex + direction;
  if (targetIndex < 0 || targetIndex >= pageCounts.length) return null;
  const lastPage = Math.max(1, pageCounts[targetIndex]);
  return { chartIndex: targetIndex, page: direction > 0 ? 1 : lastPage };
}
