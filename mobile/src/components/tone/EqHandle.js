import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { styled } from 'styled-components/native';
import { PARAMETERS } from '../../constants/parameters.js';
import { bandColors, colors, sizes } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useGesture } from '../../hooks/useGesture.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { Small } from '../common/typography.js';
import { xToFrequency, yToGain } from './eqGeometry.js';
import { useHandlePosition } from './useHandlePosition.js';

/** Below the distance at which a scroll view takes the touch, and above a tap's wobble. */
const DRAG_THRESHOLD = 3;

/** One band on the graph: sideways sets its frequency, up and down its gain. */
export function EqHandle({ groupId, band, number, graphWidth, isSelected, onDragBegin }) {
  const { editor } = useServices();
  const frequencyId = `${groupId}.eq.${band.id}.freqHz`;
  const gainId = `${groupId}.eq.${band.id}.gainDb`;
  const { beginGesture, endGesture } = useGesture(() => onDragBegin(band.id));
  const grabOffsetRef = useRef(null);
  const { x, y } = useHandlePosition(frequencyId, gainId, graphWidth);
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }],
  }));

  const beginDrag = useStableCallback(({ absoluteX, absoluteY }) => {
    beginGesture();
    grabOffsetRef.current = { x: x.get() - absoluteX, y: y.get() - absoluteY };
  });

  const moveHandle = useStableCallback(({ absoluteX, absoluteY }) => {
    const offset = grabOffsetRef.current;
    editor.applyChanges(
      {
        [frequencyId]: xToFrequency(absoluteX + offset.x, graphWidth),
        [gainId]: yToGain(absoluteY + offset.y),
      },
      `${PARAMETERS[gainId].groupName} ${band.name.toLowerCase()} band`,
    );
  });

  const pan = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .minDistance(DRAG_THRESHOLD)
        .onBegin(beginDrag)
        .onUpdate(moveHandle)
        .onFinalize(endGesture),
    [beginDrag, moveHandle, endGesture],
  );

  return (
    <Animated.View style={[ORIGIN_STYLE, positionStyle]}>
      <GestureDetector gesture={pan}>
        <View testID={`eq-handle-${band.id}`} collapsable={false} style={TARGET_STYLE}>
          <Knob $color={bandColors[band.id]} $isSelected={isSelected}>
            <Small allowFontScaling={false} $color={colors.background}>
              {number}
            </Small>
          </Knob>
        </View>
      </GestureDetector>
    </Animated.View>
  );
}

const ORIGIN_STYLE = {
  position: 'absolute',
  left: -sizes.touchTarget / 2,
  top: -sizes.touchTarget / 2,
};
const TARGET_STYLE = {
  width: sizes.touchTarget,
  height: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
};

const Knob = styled.View`
  align-items: center;
  justify-content: center;
  width: 28px;
  height: 28px;
  border: 3px solid ${({ $color, $isSelected }) => ($isSelected ? colors.text : $color)};
  border-radius: 14px;
  background-color: ${({ $color }) => $color};
`;
