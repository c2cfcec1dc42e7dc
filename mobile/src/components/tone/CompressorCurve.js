import { useState } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';
import { styled } from 'styled-components/native';
import { colors, radii, spacing } from '../../constants/theme.js';
import { useParameterValue } from '../../hooks/stores.js';
import { toFraction } from '../../utils/ranges.js';
import { Caption } from '../common/typography.js';

const INPUT_RANGE_DB = { min: -48, max: 0 };
/** Leaves room above 0 dB for makeup gain. */
const OUTPUT_RANGE_DB = { min: -48, max: 12 };

/** Output level against input level. The dashed line is the signal without the compressor. */
export function CompressorCurve({ groupId, style }) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const isOn = useParameterValue(`${groupId}.comp.on`) === 1;
  const thresholdDb = useParameterValue(`${groupId}.comp.thresholdDb`);
  const ratio = useParameterValue(`${groupId}.comp.ratio`);
  const makeupDb = useParameterValue(`${groupId}.comp.makeupDb`);

  const toPoint = (inputDb, outputDb) => [
    toFraction(INPUT_RANGE_DB, inputDb) * width,
    (1 - toFraction(OUTPUT_RANGE_DB, outputDb)) * height,
  ];
  const { min, max } = INPUT_RANGE_DB;
  const start = toPoint(min, min + makeupDb);
  const knee = toPoint(thresholdDb, thresholdDb + makeupDb);
  const end = toPoint(max, thresholdDb + (max - thresholdDb) / ratio + makeupDb);

  return (
    <Well aria-hidden style={style} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <Svg width={width} height={height}>
        <Path
          d={`M${toPoint(min, min)}L${toPoint(max, max)}`}
          stroke={colors.track}
          strokeDasharray="4 4"
        />
        <Path
          testID="compressor-curve"
          d={`M${start}L${knee}L${end}`}
          fill="none"
          stroke={isOn ? colors.value : colors.textMuted}
          strokeWidth={2}
        />
        <Circle cx={knee[0]} cy={knee[1]} r={5} fill={isOn ? colors.text : colors.textMuted} />
      </Svg>
      {!isOn && <Caption style={HINT_STYLE}>Off: not heard</Caption>}
    </Well>
  );
}

const HINT_STYLE = { position: 'absolute', top: spacing.sm, left: spacing.gap };

const Well = styled.View`
  overflow: hidden;
  border-radius: ${radii.md}px;
  background-color: ${colors.background};
`;
