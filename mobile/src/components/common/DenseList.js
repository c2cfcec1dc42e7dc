import { useEffect, useRef, useState } from 'react';
import { FlatList } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { SELECTABLE_ROW_HEIGHT } from './SelectableRow.js';

/**
 * A virtualised list of SelectableRows. It scrolls `anchorIndex` into view when it opens and
 * whenever `scrollKey` changes. Rows are keyed by index, so new items reuse the mounted rows.
 */
export function DenseList({
  items,
  renderRow,
  anchorIndex,
  scrollKey,
  columnCount = 1,
  ...listProps
}) {
  const listRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  const isMeasured = viewportHeight > 0;

  const revealAnchor = useStableCallback(() => {
    const anchorBottom = (Math.floor(anchorIndex / columnCount) + 1) * SELECTABLE_ROW_HEIGHT;
    const offset = anchorBottom <= viewportHeight ? 0 : anchorBottom - viewportHeight / 2;
    listRef.current.scrollToOffset({ offset, animated: false });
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
      onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={CONTENT_STYLE}
      {...listProps}
    />
  );
}

function getIndexKey(_item, index) {
  return String(index);
}

function getRowLayout(_items, index) {
  return { index, length: SELECTABLE_ROW_HEIGHT, offset: SELECTABLE_ROW_HEIGHT * index };
}

const CONTENT_STYLE = { flexGrow: 1, paddingHorizontal: spacing.md, paddingBottom: spacing.md };
