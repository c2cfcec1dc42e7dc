import { G, Path, Text } from 'react-native-svg';
import { colors, fonts } from '../../constants/theme.js';
import { EQ_GRAPH_HEIGHT, frequencyToX, gainToY } from './eqGeometry.js';

const FREQUENCY_MARKS = [
  { hz: 100, label: '100' },
  { hz: 1000, label: '1k' },
  { hz: 10000, label: '10k' },
];
const GAIN_MARKS = [
  { gainDb: 10, label: '+10' },
  { gainDb: 0, label: '0' },
  { gainDb: -10, label: '\u221210' },
];
const LABEL_GAP = 5;

export function EqGrid({ width }) {
  const lines = [
    ...FREQUENCY_MARKS.map(({ hz }) => `M${frequencyToX(hz, width)},0V${EQ_GRAPH_HEIGHT}`),
    ...GAIN_MARKS.map(({ gainDb }) => `M0,${gainToY(gainDb)}H${width}`),
  ];
  return (
    <G fill={colors.textMuted} fontFamily={fonts.regular} fontSize={11}>
      <Path d={lines.join('')} stroke={colors.border} />
      {FREQUENCY_MARKS.map(({ hz, label }) => (
        <Text key={label} x={frequencyToX(hz, width) + LABEL_GAP} y={EQ_GRAPH_HEIGHT - LABEL_GAP}>
          {label}
        </Text>
      ))}
      {GAIN_MARKS.map(({ gainDb, label }) => (
        <Text key={label} x={LABEL_GAP} y={gainToY(gainDb) - LABEL_GAP}>
          {label}
        </Text>
      ))}
    </G>
  );
}
