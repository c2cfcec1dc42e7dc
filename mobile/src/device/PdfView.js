import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Pdf from 'react-native-pdf';
import { getSwipeDirection, getTapDirection } from '../utils/pageGestures.js';

const MIN_ZOOMED_SCALE = 1.05;
/** Android's touch slop, beyond which the native pager scrolls. */
const MAX_TAP_DISTANCE = 8;

/**
 * Shows `page` of a PDF, counted from 1. `onPageChange(page)` reports a turn that the view made
 * itself, and `onTurn(direction)` asks for one. `onError` gets `locked` or `damaged`.
 */
export function PdfView({ uri, password, page, onLoad, onPageChange, onTurn, onError }) {
  const pdfRef = useRef(null);
  const widthRef = useRef(0);
  const scaleRef = useRef(1);
  const touchStartRef = useRef(null);
  const shownPageRef = useRef(page);
  // Android reloads the document when any native prop changes, so pages turn through `setPage`.
  const [{ viewKey, initialPage }, setNativeView] = useState({ viewKey: 0, initialPage: page });
  const [pageCount, setPageCount] = useState(null);

  useEffect(() => {
    if (pageCount === null || page === shownPageRef.current) return;
    shownPageRef.current = page;
    pdfRef.current.setPage(page);
  }, [page, pageCount]);

  function handleLoad(loadedPageCount) {
    setPageCount(loadedPageCount);
    onLoad(loadedPageCount);
  }

  function handlePageChange(shownPage) {
    shownPageRef.current = shownPage;
    onPageChange(shownPage);
  }

  // The native views keep the scale of their first layout, so a rotation remounts them.
  function handleLayout({ nativeEvent }) {
    const previousWidth = widthRef.current;
    widthRef.current = Math.round(nativeEvent.layout.width);
    if (previousWidth === 0 || previousWidth === widthRef.current) return;
    scaleRef.current = 1;
    setPageCount(null);
    setNativeView({ viewKey: viewKey + 1, initialPage: page });
  }

  function handleTouchStart({ nativeEvent: { pageX, pageY, locationX, touches } }) {
    const start = { pageX, pageY, locationX, page: shownPageRef.current };
    touchStartRef.current = touches.length === 1 ? start : null;
  }

  // `onPageSingleTap` drops two quick taps as a double tap, and on iOS any tap beside the page.
  function handleTouchEnd({ nativeEvent: end }) {
    const start = touchStartRef.current;
    if (!start || pageCount === null) return;
    const distance = Math.hypot(end.pageX - start.pageX, end.pageY - start.pageY);
    if (distance < MAX_TAP_DISTANCE) handleTap(start);
    else if (scaleRef.current < MIN_ZOOMED_SCALE) handleSwipe(start, end);
  }

  function handleTap({ locationX }) {
    const direction = getTapDirection(locationX, widthRef.current);
    if (direction !== 0) onTurn(direction);
  }

  // The native pager reports nothing for a swipe past the first or last page.
  function handleSwipe(start, end) {
    const direction = getSwipeDirection(start, end);
    const targetPage = start.page + direction;
    if (targetPage < 1 || targetPage > pageCount) onTurn(direction);
  }

  return (
    <View
      style={FILL_STYLE}
      onLayout={handleLayout}
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
    >
      <Pdf
        key={viewKey}
        ref={pdfRef}
        source={{ uri }}
        password={password}
        page={initialPage}
        horizontal
        enablePaging
        enableDoubleTapZoom={false}
        enableTextSelection={false}
        renderActivityIndicator={() => null}
        onLoadComplete={handleLoad}
        onPageChanged={handlePageChange}
        onScaleChanged={(scale) => (scaleRef.current = scale)}
        onError={({ message }) => onError(/password/i.test(message) ? 'locked' : 'damaged')}
        style={FILL_STYLE}
      />
    </View>
  );
}

const FILL_STYLE = { flex: 1, backgroundColor: 'transparent' };
