import { useEffect, useRef, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import Pdf from 'react-native-pdf';
import { getSwipeDirection, getTapDirection } from '../utils/pageGestures.js';

const MIN_ZOOMED_SCALE = 1.05;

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
  const [initialPage] = useState(page);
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

  function handleTap(_page, x) {
    // Android reports pixels, and iOS points.
    const xInPoints = Platform.OS === 'android' ? x / PixelRatio.get() : x;
    const direction = getTapDirection(xInPoints, widthRef.current);
    if (direction !== 0) onTurn(direction);
  }

  function handleTouchStart({ nativeEvent: { pageX, pageY, touches } }) {
    const canSwipe = touches.length === 1 && scaleRef.current < MIN_ZOOMED_SCALE;
    touchStartRef.current = canSwipe ? { pageX, pageY, page: shownPageRef.current } : null;
  }

  // The native pager reports nothing for a swipe past the first or last page.
  function handleTouchEnd({ nativeEvent }) {
    const start = touchStartRef.current;
    if (!start || pageCount === null) return;
    const direction = getSwipeDirection(start, nativeEvent);
    const targetPage = start.page + direction;
    if (targetPage < 1 || targetPage > pageCount) onTurn(direction);
  }

  return (
    <View
      style={FILL_STYLE}
      onLayout={({ nativeEvent }) => (widthRef.current = nativeEvent.layout.width)}
      onTouchStart={handleTouchStart}
      onTouchEnd={handleTouchEnd}
    >
      <Pdf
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
        onPageSingleTap={handleTap}
        onScaleChanged={(scale) => (scaleRef.current = scale)}
        onError={({ message }) => onError(/password/i.test(message) ? 'locked' : 'damaged')}
        style={FILL_STYLE}
      />
    </View>
  );
}

const FILL_STYLE = { flex: 1, backgroundColor: 'transparent' };
