import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Svg } from 'react-native-svg';
import { EQ_BANDS } from '../../constants/parameters.js';
import { colors, radii } from '../../constants/theme.js';
import { EqCurve } from './EqCurve.js';
import { EQ_GRAPH_HEIGHT } from './eqGeometry.js';
import { EqGrid } from './EqGrid.js';
import { EqHandle } from './EqHandle.js';

/** Hidden from screen readers, since the sliders below it set the same values. */
export function EqGraph({ groupId, selectedBandId, onDragBegin }) {
  const [width, setWidth] = useState(0);
  return (
    <GestureHandlerRootView
      aria-hidden
      importantForAccessibility="no-hide-descendants"
      style={GRAPH_STYLE}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        <>
          <Svg width={width} height={EQ_GRAPH_HEIGHT}>
            <EqGrid width={width} />
            <EqCurve groupId={groupId} width={width} />
          </Svg>
          {EQ_BANDS.map((band, index) => (
            <EqHandle
              key={band.id}
              groupId={groupId}
              band={band}
              number={index + 1}
              graphWidth={width}
              isSelected={band.id === selectedBandId}
              onDragBegin={onDragBegin}
            />
          ))}
        </>
      )}
    </GestureHandlerRootView>
  );
}

const GRAPH_STYLE = {
  height: EQ_GRAPH_HEIGHT,
  overflow: 'hidden',
  borderRadius: radii.md,
  backgroundColor: colors.background,
};
