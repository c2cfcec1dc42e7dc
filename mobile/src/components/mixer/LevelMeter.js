import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Line, Svg } from 'react-native-svg';
import { styled } from 'styled-components/native';
import { colors, padColors } from '../../constants/theme.js';
import { useHitPulse } from '../../hooks/useHitPulse.js';

const WIDTH = 70;
const HEIGHT = 8;

/** Flashes with each hit's velocity. A cover slides off the lit segments, so nothing renders. */
export function LevelMeter({ padId, isSilenced }) {
  const pulse = useHitPulse(padId);
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateX: pulse.get() * WIDTH }] }));
  return (
    <Frame aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Line
          x2={WIDTH}
          y1={HEIGHT / 2}
          y2={HEIGHT / 2}
          stroke={isSilenced ? colors.textMuted : padColors[padId]}
          strokeWidth={HEIGHT}
          strokeDasharray="4 2"
        />
      </Svg>
      <Animated.View testID={`meter-cover-${padId}`} style={[COVER_STYLE, slideStyle]} />
    </Frame>
  );
}

const COVER_STYLE = {
  position: 'absolute',
  width: WIDTH,
  height: HEIGHT,
  backgroundColor: colors.background,
};

const Frame = styled.View`
  overflow: hidden;
  width: ${WIDTH}px;
  border-radius: 2px;
  background-color: ${colors.background};
`;
