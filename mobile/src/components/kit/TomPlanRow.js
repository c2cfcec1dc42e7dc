import { View } from 'react-native';
import { PADS_BY_ID } from '../../constants/pads.js';
import { PARAMETERS } from '../../constants/parameters.js';
import { colors, padColors } from '../../constants/theme.js';
import { formatNote } from '../../utils/pitch.js';
import { formatValue } from '../../utils/ranges.js';
import { Dot, Fill, Row } from '../common/layout.js';
import { Body, Caption, Small, Title } from '../common/typography.js';

/** One tom of a plan from `planTomTuning`. */
export function TomPlanRow({ padId, targetNote, tune, pitch, isReachable }) {
  const { name } = PADS_BY_ID[padId];
  const warning = pitch
    ? `${name} cannot reach ${formatNote(targetNote)}. It stops at ${pitch.noteName}.`
    : `${name} has a sound with no pitch, so it stays as it is.`;
  return (
    <View>
      <Row>
        <Dot $color={padColors[padId]} />
        <Fill>
          <Body>{name}</Body>
        </Fill>
        {pitch && (
          <>
            <Title>{pitch.noteName}</Title>
            <Caption style={NUMBER_STYLE}>{`${pitch.hz.toFixed(1)} Hz`}</Caption>
            <Small $color={colors.value} style={NUMBER_STYLE}>
              {formatValue(PARAMETERS[`${padId}.tune`], tune)}
            </Small>
          </>
        )}
      </Row>
      {!isReachable && <Caption $color={colors.accent}>{warning}</Caption>}
    </View>
  );
}

const NUMBER_STYLE = { minWidth: 64, textAlign: 'right' };
