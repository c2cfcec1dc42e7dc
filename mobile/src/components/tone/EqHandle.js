import { useMemo, useRef } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { styled } from 'styled-components/native';
import { PARAMETERS } from '../../constants/parameters.js';
import { bandColors, colors, sizes } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useLiveKit } from '../../hooks/stores.js';
import { useGesture } from '../../hooks/useGesture.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { Small } from '../common/typography.js';
import { frequencyToX, gainToY, xToFrequency, yToGain } from './eqGeometry.js';

/** Below the distance at which a scroll view takes the touch, and above a tap's wobble. */
const DRAG_THRESHOLD = 3;

/** One band on the graph: sideways sets its frequency, up and down its gain. */
export function EqHandle({ groupId, band, number, graphWidth, isSelected, onDragBegin }) {
  const { editor, buffer } = useServices();
  const frequencyId = `${groupId}.eq.${band.id}.freqHz`;
  const gainId = `${groupId}.eq.${band.id}.gainDb`;
  const { beginGesture, endGesture } = useGesture(() => onDragBegin(band.id));
  const grabOffsetRef = useRef(null);

  const beginDrag = useStableCallback(({ absoluteX, absoluteY }) => {
    beginGesture();
    const { values } = buffer.store.getState();
    grabOffsetRef.current = {
      x: frequencyToX(values[frequencyId], graphWidth) - absoluteX,
      y: gainToY(values[gainId]) - absoluteY,
    };
  });

  const moveHandle = useStableCallback(({ absoluteX, absoluteY }) => {
    const { x, y } = grabOffsetRef.current;
    editor.applyChanges(
      { [frequencyId]: xToFrequency(absoluteX + x, graphWidth), [gainId]: yToGain(absoluteY + y) },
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
    <HandlePosition frequencyId={frequencyId} gainId={gainId} graphWidth={graphWidth}>
      <GestureDetector gesture={pan}>
        <View testID={`eq-handle-${band.id}`} collapsable={false} style={TARGET_STYLE}>
          <Knob $color={bandColors[band.id]} $isSelected={isSelected}>
            <Small allowFontScaling={false} $color={colors.background}>
              {number}
            </Small>
          </Knob>
        </View>
      </GestureDetector>
    </HandlePosition>
  );
}

/** Subscribes by itself, so that a drag does not render the gesture detector. */
function HandlePosition({ frequencyId, gainId, graphWidth, children }) {
  const translateX = frequencyToX(
    useLiveKit((kit) => kit.values[frequencyId]),
    graphWidth,
  );
  const translateY = gainToY(useLiveKit((kit) => kit.values[gainId]));
  return (
    <View style={[ORIGIN_STYLE, { transform: [{ translateX }, { translateY }] }]}>{children}</View>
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
