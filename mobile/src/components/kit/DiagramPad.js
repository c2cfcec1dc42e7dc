import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { styled } from 'styled-components/native';
import { colors, fonts, padColors } from '../../constants/theme.js';
import { useHitPulse } from '../../hooks/useHitPulse.js';
import { Touchable } from '../common/Touchable.js';

export const DIAGRAM_SIZE = { width: 312, height: 168 };

/** Centre and radius of each pad, as seen from the stool. */
const CIRCLES = {
  crash: { x: 58, y: 31, radius: 30 },
  tom1: { x: 118, y: 50, radius: 26 },
  tom2: { x: 178, y: 50, radius: 26 },
  ride: { x: 246, y: 35, radius: 34 },
  hihat: { x: 27, y: 88, radius: 27 },
  snare: { x: 82, y: 124, radius: 29 },
  kick: { x: 155, y: 132, radius: 33 },
  tom3: { x: 228, y: 118, radius: 30 },
  aux: { x: 290, y: 98, radius: 22 },
};

const SELECTION_RING_GAP = 5;
const HALO_GROWTH = 0.4;

export function DiagramPad({ pad, isSelected, onPlay }) {
  const circle = CIRCLES[pad.id];
  const color = padColors[pad.id];
  const pulse = useHitPulse(pad.id);
  const haloStyle = useAnimatedStyle(() => ({
    opacity: pulse.get() * 0.7,
    transform: [{ scale: 1 + pulse.get() * HALO_GROWTH }],
  }));

  return (
    <>
      <Animated.View
        testID={`halo-${pad.id}`}
        style={[getCircleStyle(circle), { backgroundColor: color }, haloStyle]}
      />
      {isSelected && <SelectionRing style={getCircleStyle(circle, SELECTION_RING_GAP)} />}
      <Head
        $isRepeatable
        aria-label={`Play ${pad.name}`}
        $isCymbal={pad.family === 'cymbal'}
        style={{ ...getCircleStyle(circle), borderColor: color }}
        onPress={() => onPlay(pad.id)}
      >
        <Name allowFontScaling={false}>{pad.name}</Name>
      </Head>
    </>
  );
}

function getCircleStyle({ x, y, radius }, margin = 0) {
  const outerRadius = radius + margin;
  return {
    position: 'absolute',
    left: x - outerRadius,
    top: y - outerRadius,
    width: 2 * outerRadius,
    height: 2 * outerRadius,
    borderRadius: outerRadius,
  };
}

const SelectionRing = styled.View`
  border: 2px solid ${colors.text};
`;

const Head = styled(Touchable)`
  align-items: center;
  justify-content: center;
  border-width: ${({ $isCymbal }) => ($isCymbal ? 1.5 : 3)}px;
  background-color: ${({ $isCymbal }) => ($isCymbal ? 'transparent' : colors.control)};
`;

const Name = styled.Text`
  font-family: ${fonts.bold};
  font-size: 11px;
  text-transform: uppercase;
  color: ${colors.text};
`;
