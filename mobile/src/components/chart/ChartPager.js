import { useState } from 'react';
import { styled } from 'styled-components/native';
import { useMediaItem } from '../../hooks/stageStores.js';
import { getAdjacentPosition } from '../../utils/chartPaging.js';
import { Fill } from '../common/layout.js';
import { ChartDocument } from './ChartDocument.js';
import { PageControls } from './PageControls.js';

/**
 * Pages through `chartIds` as one document. `hasTitle` names the current chart. `hasSideControls`
 * gives the page the full height, for where height limits its size.
 */
export function ChartPager({
  chartIds,
  initialPage = 1,
  hasTitle = false,
  hasSideControls,
  onPageChange,
}) {
  const [position, setPosition] = useState({ chartIndex: 0, page: initialPage });
  const [pageCountsById, setPageCountsById] = useState({});
  const { chartIndex, page } = position;
  const chartId = chartIds[chartIndex];
  const chart = useMediaItem(chartId);
  const pageCounts = chartIds.map((id) => pageCountsById[id] ?? null);
  const pageCount = pageCounts[chartIndex];
  const previousPosition = getAdjacentPosition(position, -1, pageCounts);
  const nextPosition = getAdjacentPosition(position, 1, pageCounts);

  function moveTo(target) {
    if (!target) return;
    setPosition(target);
    onPageChange?.(target.page);
  }

  function handlePageCount(count) {
    setPageCountsById((counts) => ({ ...counts, [chartId]: count }));
    if (count > 0 && page > count) moveTo({ chartIndex, page: count });
  }

  return (
    <Layout $isRow={hasSideControls}>
      <Fill>
        <ChartDocument
          key={chartId}
          chartId={chartId}
          page={page}
          onPageCount={handlePageCount}
          onPageChange={(shownPage) => moveTo({ chartIndex, page: shownPage })}
          onTurn={(direction) => moveTo(direction > 0 ? nextPosition : previousPosition)}
        />
      </Fill>
      <PageControls
        title={hasTitle ? chart?.title : null}
        page={page}
        pageCount={pageCount}
        isVertical={hasSideControls}
        onPrevious={previousPosition && (() => moveTo(previousPosition))}
        onNext={nextPosition && (() => moveTo(nextPosition))}
      />
    </Layout>
  );
}

const Layout = styled(Fill)`
  flex-direction: ${({ $isRow }) => ($isRow ? 'row' : 'column')};
`;
