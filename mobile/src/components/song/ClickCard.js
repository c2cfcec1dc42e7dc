import { styled } from 'styled-components/native';
import { TEMPO_RANGE, TIME_SIGNATURES, VOLUME_RANGE } from '../../constants/songSettings.js';
import { spacing } from '../../constants/theme.js';
import { useSongField } from '../../hooks/stageStores.js';
import { Card } from '../common/Card.js';
import { Chip } from '../common/Chip.js';
import { Row } from '../common/layout.js';
import { Toggle } from '../common/Toggle.js';
import { Body } from '../common/typography.js';
import { SongSlider } from './SongSlider.js';

export function ClickCard({ draft }) {
  const clickOn = useSongField(draft, 'clickOn');
  const timeSig = useSongField(draft, 'timeSig');
  const toggle = <Toggle label="Click" isOn={clickOn.value} onChange={clickOn.setValue} />;
  return (
    <Card title="Click" accessory={toggle}>
      <SongSlider draft={draft} field="tempoBpm" label="Tempo" range={TEMPO_RANGE} />
      <SongSlider draft={draft} field="clickVolume" label="Click volume" range={VOLUME_RANGE} />
      <GroupLabel aria-hidden>Time signature</GroupLabel>
      <ChipGrid role="radiogroup" aria-label="Time signature">
        {TIME_SIGNATURES.map((signature) => (
          <Chip
            key={signature}
            role="radio"
            label={signature}
            isSelected={signature === timeSig.value}
            style={CHIP_STYLE}
            onPress={() => timeSig.setValue(signature)}
          />
        ))}
      </ChipGrid>
    </Card>
  );
}

const CHIP_STYLE = { flexGrow: 1, flexBasis: '20%', paddingLeft: 0, paddingRight: 0 };

const GroupLabel = styled(Body)`
  margin-top: ${spacing.gap}px;
`;

const ChipGrid = styled(Row)`
  flex-wrap: wrap;
`;
