import { styled } from 'styled-components/native';
import { PADS } from '../../constants/pads.js';
import { spacing } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { usePreference, useSelectedPadId } from '../../hooks/stores.js';
import { glassSurface } from '../common/Card.js';
import { Toggle } from '../common/Toggle.js';
import { Body } from '../common/typography.js';
import { DIAGRAM_SIZE, DiagramPad } from './DiagramPad.js';

const STRIKE_LABEL = 'Strike a pad to select it';

/** The kit from above. Pads glow when struck, and a tap selects and sounds one. */
export function KitDiagram() {
  const { link, padSelection, preferences } = useServices();
  const selectedPadId = useSelectedPadId();
  const isStrikeToSelectOn = usePreference('isStrikeToSelectOn');

  function playPad(padId) {
    padSelection.selectPad(padId);
    link.auditionPad(padId);
  }

  return (
    <Panel>
      <Canvas>
        {PADS.map((pad) => (
          <DiagramPad
            key={pad.id}
            pad={pad}
            isSelected={pad.id === selectedPadId}
            onPlay={playPad}
          />
        ))}
      </Canvas>
      <Toggle
        label={STRIKE_LABEL}
        isOn={isStrikeToSelectOn}
        onChange={(isOn) => preferences.setPreference('isStrikeToSelectOn', isOn)}
      >
        <Body>{STRIKE_LABEL}</Body>
      </Toggle>
    </Panel>
  );
}

const Panel = styled.View`
  ${glassSurface}
  padding: ${spacing.gap}px ${spacing.gap}px 0;
`;

const Canvas = styled.View`
  align-self: center;
  width: ${DIAGRAM_SIZE.width}px;
  height: ${DIAGRAM_SIZE.height}px;
`;
