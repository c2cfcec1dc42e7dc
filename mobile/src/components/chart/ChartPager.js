import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { styled } from 'styled-components/native';
import { colors, spacing } from '../../constants/theme.js';
import { useMediaItem } from '../../hooks/stageStores.js';
import { getAdjacentPosition } from '../../utils/chartPaging.js';
import { IconButton } from '../common/IconButton.js';
import { Fill, Row } from '../common/layout.js';
import { Caption, Small } from '../common/typography.js';
import { ChartDocument } from './ChartDocument.js';

/** Pages through `chartIds` as one document. `hasTitle` names the current chart under it. */
export function ChartPager({ chartIds, initialPage = 1, hasTitle = false, onPageChange }) {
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
    <Fill>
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
      <PageBar>
        <IconButton
          icon={ChevronLeft}
          label="Previous page"
          disabled={!previousPosition}
          onPress={() => moveTo(previousPosition)}
        />
        <Fill>
          {hasTitle && (
            <Caption numberOfLines={1} $isCentered>
              {chart?.title}
            </Caption>
          )}
          {pageCount !== 0 && (
            <Small $color={colors.value} $isCentered>
              {pageCount === null ? 'Opening…' : `Page ${page} of ${pageCount}`}
            </Small>
          )}
        </Fill>
        <IconButton
          icon={ChevronRight}
          label="Next page"
          disabled={!nextPosition}
          onPress={() => moveTo(nextPosition)}
        />
      </PageBar>
    </Fill>
  );
}

const PageBar = styled(Row)`
  padding: ${spacing.sm}px ${spacing.md}px;
`;
