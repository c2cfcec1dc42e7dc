import { useState } from 'react';
import { Circle, G, Path, Rect, Svg, Text } from 'react-native-svg';
import { styled } from 'styled-components/native';
import { MAX_VELOCITY } from '../../constants/pads.js';
import { colors, fonts, radii, spacing } from '../../constants/theme.js';
import { toFraction } from '../../utils/ranges.js';
import { classifyHit } from '../../utils/scoring.js';
import { formatOffset } from '../../utils/trainingText.js';

/** Leaves room for a label above and below the plot. */
const LABEL_HEIGHT = 24;
const OFFSET_AXIS_STEP_MS = 25;
const FAILED_VERDICTS = ['miss', 'soft', 'loud'];
const VELOCITY_AXIS = { min: 1, max: MAX_VELOCITY, minLabel: 'Soft', maxLabel: 'Loud' };

/** Plots a session's graph: velocities if there is a `velocityBand`, and otherwise offsets. */
export function AccuracyGraph({ points, velocityBand }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const axis = velocityBand ? VELOCITY_AXIS : createOffsetAxis(points);
  const target = velocityBand ?? { min: 0, max: 0 };
  const toX = (index) => spacing.sm + ((index + 0.5) / points.length) * (width - 2 * spacing.sm);
  const toY = (value) => LABEL_HEIGHT + (1 - toFraction(axis, value)) * (height - 2 * LABEL_HEIGHT);
  const toEdgePath = ({ min, max }) => `M0,${toY(min)}H${width}M0,${toY(max)}H${width}`;

  return (
    <Well
      accessible
      role="img"
      aria-label="Accuracy graph"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      {width > 0 && (
        <Svg width={width} height={height} style={SVG_STYLE}>
          <Rect
            y={toY(target.max)}
            width={width}
            height={toY(target.min) - toY(target.max)}
            fill={colors.valueTint}
          />
          <Path d={toEdgePath(axis)} stroke={colors.border} />
          <Path d={toEdgePath(target)} stroke={colors.textMuted} strokeDasharray="4 4" />
          <G fill={colors.textMuted} fontFamily={fonts.regular} fontSize={11}>
            <Text x={spacing.sm} y={LABEL_HEIGHT - spacing.sm}>
              {axis.maxLabel}
            </Text>
            <Text x={spacing.sm} y={height - spacing.sm}>
              {axis.minLabel}
            </Text>
          </G>
          {points.map((value, index) => {
            if (value === null) return null;
            const fill = getPointColor(value, velocityBand);
            return <Circle key={index} cx={toX(index)} cy={toY(value)} r={3.5} fill={fill} />;
          })}
        </Svg>
      )}
    </Well>
  );
}

/** Symmetric about the beat, and large enough for every point. */
function createOffsetAxis(points) {
  const largestMs = Math.max(1, ...points.map((offsetMs) => Math.abs(offsetMs ?? 0)));
  const max = Math.ceil(largestMs / OFFSET_AXIS_STEP_MS) * OFFSET_AXIS_STEP_MS;
  return { min: -max, max, minLabel: formatOffset(-max), maxLabel: formatOffset(max) };
}

function getPointColor(value, velocityBand) {
  const hit = velocityBand ? { velocity: value } : { offsetMs: value };
  return FAILED_VERDICTS.includes(classifyHit(hit, velocityBand)) ? colors.error : colors.value;
}

// Out of the flow, so that the drawing does not keep the well from shrinking on rotation.
const SVG_STYLE = { position: 'absolute' };

const Well = styled.View`
  flex-grow: 1;
  min-height: 150px;
  overflow: hidden;
  border-radius: ${radii.md}px;
  background-color: ${colors.background};
`;
