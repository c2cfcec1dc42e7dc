import { useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { SELECTABLE_ROW_HEIGHT } from './SelectableRow.js';

/**
 * A virtualised list of SelectableRows. It scrolls `anchorIndex` into view when it opens and
 * whenever `scrollKey` changes. Rows are keyed by index, so new items reuse the mounted rows.
 *
 * With `initialHeight`, its first render is already at the anchor. Without `hasOverscan`, it renders
 * only the rows in view.
 */
export function DenseList({
  items,
  renderRow,
  anchorIndex,
  scrollKey,
  columnCount = 1,
  initialHeight = 0,
  hasOverscan = true,
  ...listProps
}) {
  const listRef = useRef(null);
  const [height, setHeight] = useState(initialHeight);
  const isMeasured = height > 0;
  const topRow = isMeasured ? getTopRow(Math.floor(anchorIndex / columnCount), height) : 0;
  const [initialTopRow, setInitialTopRow] = useState(topRow);

  const revealAnchor = useStableCallback(() => {
    listRef.current.scrollToOffset({ offset: topRow * SELECTABLE_ROW_HEIGHT, animated: false });
  });

  useEffect(() => {
    if (isMeasured) revealAnchor();
  }, [scrollKey, isMeasured, revealAnchor]);

  return (
    <FlatList
      ref={listRef}
      data={items}
      numColumns={columnCount}
      keyExtractor={getIndexKey}
      renderItem={({ item }) => renderRow(item)}
      getItemLayout={getRowLayout}
      initialScrollIndex={initialTopRow}
      // With an initial index, the list ignores a jump back to offset 0.
      onScroll={() => setInitialTopRow(0)}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      windowSize={hasOverscan ? 3 : 1}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      {...listProps}
    />
  );
}

/** Row 0 if `anchorRow` is in view from there, otherwise the row that centres it. */
function getTopRow(anchorRow, height) {
  const visibleRowCount = Math.floor(height / SELECTABLE_ROW_HEIGHT);
  return anchorRow >= visibleRowCount ? anchorRow - Math.floor(visibleRowCount / 2) : 0;
}

function getIndexKey(_item, index) {
  return String(index);
}

function getRowLayout(_items, index) {
  return { index, length: SELECTABLE_ROW_HEIGHT, offset: SELECTABLE_ROW_HEIGHT * index };
}

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.md };
