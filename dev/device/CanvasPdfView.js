import { useStableCallback } from 'lugtone-mobile/src/hooks/useStableCallback.js';
import { getSwipeDirection, getTapDirection } from 'lugtone-mobile/src/utils/pageGestures.js';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { drawPage, openPdf } from './pdfjs.js';

const MAX_TAP_DISTANCE = 10;

/** The PdfView device part on pdf.js. It never turns a page itself, and has no zoom. */
export function CanvasPdfView({ uri, password, page, onLoad, onTurn, onError }) {
  const frameRef = useRef(null);
  const pointerStartRef = useRef(null);
  const [pdf, setPdf] = useState(null);
  const [size, setSize] = useState(null);

  const handleOpen = useStableCallback((openedPdf) => {
    setPdf(openedPdf);
    onLoad(openedPdf.numPages);
  });
  const handleError = useStableCallback((error) =>
    onError(error.name === 'PasswordException' ? 'locked' : 'damaged'),
  );

  useEffect(
    () => runUntilAborted((signal) => openPdf({ uri, password, signal }), handleOpen, handleError),
    [uri, password, handleOpen, handleError],
  );

  useEffect(() => {
    if (!pdf || !size?.width || !size.height) return undefined;
    const showCanvas = (canvas) => frameRef.current?.replaceChildren(canvas);
    return runUntilAborted(() => drawPage(pdf, page, size), showCanvas, handleError);
  }, [pdf, page, size, handleError]);

  function handlePointerUp(end) {
    const start = pointerStartRef.current;
    pointerStartRef.current = null;
    if (!start) return;
    const { left, width } = frameRef.current.getBoundingClientRect();
    const isTap = Math.hypot(end.pageX - start.pageX, end.pageY - start.pageY) < MAX_TAP_DISTANCE;
    const direction = isTap
      ? getTapDirection(end.clientX - left, width)
      : getSwipeDirection(start, end);
    if (direction !== 0) onTurn(direction);
  }

  return (
    <View style={FILL_STYLE} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <div
        ref={frameRef}
        style={FRAME_STYLE}
        onPointerDown={({ pageX, pageY }) => (pointerStartRef.current = { pageX, pageY })}
        onPointerUp={handlePointerUp}
      />
    </View>
  );
}

/** Runs `task(signal)`, and returns the function that aborts it and discards its outcome. */
function runUntilAborted(task, onResult, onError) {
  const controller = new AbortController();
  const { signal } = controller;
  task(signal).then(
    (result) => !signal.aborted && onResult(result),
    (error) => !signal.aborted && onError(error),
  );
  return () => controller.abort();
}

const FILL_STYLE = { flex: 1 };
const FRAME_STYLE = {
  position: 'absolute',
  inset: 0,
  display: 'flex',
  alignItems: 'center',
  justifyContent: 'center',
  overflow: 'hidden',
  touchAction: 'none',
  userSelect: 'none',
};
