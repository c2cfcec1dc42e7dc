import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { Chip } from './Chip.js';
import { Row } from './layout.js';

/** How much stays visible to the left of the selected chip. */
const LEADING_SPACE = 110;

/** A sideways list of `{ id, name, color? }` tabs that keeps the selected one in view. */
export function ChipBar({ label, options, selectedId, onSelect }) {
  const scrollRef = useRef(null);
  const offsetsRef = useRef(new Map());

  useEffect(() => {
    scrollToOffset(scrollRef.current, offsetsRef.current.get(selectedId), true);
  }, [selectedId]);

  function handleChipLayout(id, { x }) {
    offsetsRef.current.set(id, x);
    if (id === selectedId) scrollToOffset(scrollRef.current, x, false);
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={BAR_STYLE}
      contentContainerStyle={CONTENT_STYLE}
    >
      <Row role="tablist" aria-label={label}>
        {options.map(({ id, name, color }) => (
          <Chip
            key={id}
            role="tab"
            label={name}
            dotColor={color}
            isSelected={id === selectedId}
            onPress={() => onSelect(id)}
            onLayout={({ nativeEvent }) => handleChipLayout(id, nativeEvent.layout)}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

function scrollToOffset(scrollView, offset, animated) {
  if (offset !== undefined)
    scrollView?.scrollTo({ x: Math.max(0, offset - LEADING_SPACE), animated });
}

const BAR_STYLE = { flexGrow: 0, flexShrink: 0 };
const CONTENT_STYLE = { paddingHorizontal: spacing.md, paddingBottom: spacing.gap };
