import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { spacing } from '../../constants/theme.js';
import { ParameterSlider } from '../controls/ParameterSlider.js';
import { CompressorCurve } from './CompressorCurve.js';

const FIELDS = ['thresholdDb', 'ratio', 'attackMs', 'releaseMs', 'makeupDb'];

/** A compressor's curve and sliders. `isWide` puts the sliders beside the curve, in two columns. */
export function CompressorEditor({ groupId, isWide = false }) {
  return (
    <Layout $isWide={isWide}>
      <CompressorCurve groupId={groupId} style={isWide ? SQUARE_CURVE_STYLE : BANNER_CURVE_STYLE} />
      <View style={isWide && GRID_STYLE}>
        {FIELDS.map((field) => (
          <View key={field} style={isWide && CELL_STYLE}>
            <ParameterSlider id={`${groupId}.comp.${field}`} />
          </View>
        ))}
      </View>
    </Layout>
  );
}

const SQUARE_CURVE_STYLE = { width: 168, height: 168, marginTop: spacing.sm };
const BANNER_CURVE_STYLE = { height: 112 };
const GRID_STYLE = {
  flex: 1,
  flexDirection: 'row',
  flexWrap: 'wrap',
  justifyContent: 'space-between',
};
const CELL_STYLE = { width: '48%' };

const Layout = styled.View`
  flex-direction: ${({ $isWide }) => ($isWide ? 'row' : 'column')};
  column-gap: ${spacing.md}px;
`;
