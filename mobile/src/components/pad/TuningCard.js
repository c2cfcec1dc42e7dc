import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { colors, padColors } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useKit } from '../../hooks/stores.js';
import { Card } from '../common/Card.js';
import { Row } from '../common/layout.js';
import { Touchable } from '../common/Touchable.js';
import { ParameterSlider } from '../controls/ParameterSlider.js';
import { NoteDisplay } from './NoteDisplay.js';

export function TuningCard({ padId, style }) {
  const { link } = useServices();
  const isOnline = useKit((kit) => kit.isOnline);
  const color = padColors[padId];
  return (
    <Card title="Tuning" style={style}>
      <View>
        <Row>
          <NoteDisplay padId={padId} />
          <PlayButton
            $isRepeatable
            aria-label="Play this pad"
            $color={color}
            disabled={!isOnline}
            onPress={() => link.auditionPad(padId)}
          >
            <Play size={22} color={color} fill={color} />
          </PlayButton>
        </Row>
        <ParameterSlider id={`${padId}.tune`} hasTicks />
        <ParameterSlider id={`${padId}.decay`} />
      </View>
    </Card>
  );
}

const PlayButton = styled(Touchable)`
  align-items: center;
  justify-content: center;
  width: 52px;
  height: 52px;
  border: 1px solid ${({ $color }) => $color};
  border-radius: 26px;
  background-color: ${colors.card};
`;
