import { useEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { spacing } from '../../constants/theme.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { Chip } from './Chip.js';
import { Row } from './layout.js';

/** How much stays visible to the right of the selected chip. */
const TRAILING_SPACE = 72;

/** A sideways list of `{ id, name, color? }` tabs that keeps the selected one in view. */
export function ChipBar({ label, options, selectedId, onSelect }) {
  const scrollRef = useRef(null);
  const barWidthRef = useRef(0);
  const chipEndsRef = useRef(new Map());

  const revealSelected = useStableCallback((animated) => {
    const chipEnd = chipEndsRef.current.get(selectedId);
    if (chipEnd === undefined || barWidthRef.current === 0) return;
    const x = Math.max(0, chipEnd + TRAILING_SPACE - barWidthRef.current);
    scrollRef.current?.scrollTo({ x, animated });
  });

  useEffect(() => revealSelected(true), [selectedId, revealSelected]);

  function handleBarLayout({ nativeEvent }) {
    barWidthRef.current = nativeEvent.layout.width;
    revealSelected(false);
  }

  const selectOption = useStableCallback(onSelect);
  const handleChipLayout = useStableCallback((id, { x, width }) => {
    chipEndsRef.current.set(id, x + width);
    if (id === selectedId) revealSelected(false);
  });

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={BAR_STYLE}
      contentContainerStyle={CONTENT_STYLE}
      onLayout={handleBarLayout}
    >
      <Row role="tablist" aria-label={label}>
        {options.map((option) => (
          <BarChip
            key={option.id}
            option={option}
            isSelected={option.id === selectedId}
            onSelect={selectOption}
            onMeasure={handleChipLayout}
          />
        ))}
      </Row>
    </ScrollView>
  );
}

function BarChip({ option, isSelected, onSelect, onMeasure }) {
  return (
    <Chip
      role="tab"
      label={option.name}
      dotColor={option.color}
      isSelected={isSelected}
      onPress={() => onSelect(option.id)}
      onLayout={({ nativeEvent }) => onMeasure(option.id, nativeEvent.layout)}
    />
  );
}

const BAR_STYLE = { flexGrow: 0, flexShrink: 0 };
const CONTENT_STYLE = { paddingHorizontal: spacing.md, paddingBottom: spacing.gap };
