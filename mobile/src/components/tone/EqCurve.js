import { Path } from 'react-native-svg';
import { useShallow } from 'zustand/react/shallow';
import { EQ_BANDS } from '../../constants/parameters.js';
import { colors } from '../../constants/theme.js';
import { useKit } from '../../hooks/stores.js';
import { createCurvePaths } from './eqGeometry.js';

export function EqCurve({ groupId, width }) {
  const frequencies = useBandValues(groupId, 'freqHz');
  const gains = useBandValues(groupId, 'gainDb');
  const qualityFactors = useBandValues(groupId, 'q');
  const bands = frequencies.map((freqHz, index) => ({
    freqHz,
    gainDb: gains[index],
    q: qualityFactors[index],
  }));
  const { line, area } = createCurvePaths(bands, width);
  return (
    <>
      <Path d={area} fill={colors.valueTint} />
      <Path
        testID="eq-curve"
        d={line}
        fill="none"
        stroke={colors.value}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </>
  );
}

function useBandValues(groupId, key) {
  return useKit(
    useShallow(({ values }) => EQ_BANDS.map(({ id }) => values[`${groupId}.eq.${id}.${key}`])),
  );
}
