import { Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';
import { EQ_BANDS } from '../../constants/parameters.js';
import { colors } from '../../constants/theme.js';
import { useKit } from '../../hooks/stores.js';
import { createCurvePath } from './eqGeometry.js';

export function EqCurve({ groupId, width }) {
  const frequencies = useBandValues(groupId, 'freqHz');
  const gains = useBandValues(groupId, 'gainDb');
  const qualityFactors = useBandValues(groupId, 'q');
  const bands = frequencies.map((freqHz, index) => ({
    freqHz,
    gainDb: gains[index],
    q: qualityFactors[index],
  }));
  return (
    <Path
      d={createCurvePath(bands, width)}
      fill={colors.valueTint}
      stroke={colors.value}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
}

function useBandValues(groupId, key) {
  return useKit(
    useShallow(({ values }) => EQ_BANDS.map(({ id }) => values[`${groupId}.eq.${id}.${key}`])),
  );
}
