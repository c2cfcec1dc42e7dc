import { useState } from 'react';
import { PADS_BY_ID } from '../../constants/pads.js';
import { COMPRESSOR_PRESETS, EQ_PRESETS } from '../../constants/tonePresets.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { Card } from '../common/Card.js';
import { Column, GROW_STYLE, Panes } from '../common/layout.js';
import { Segments } from '../common/Segments.js';
import { ParameterToggle } from '../controls/ParameterToggle.js';
import { CompressorEditor } from '../tone/CompressorEditor.js';
import { EqEditor } from '../tone/EqEditor.js';
import { InstrumentStepper } from './InstrumentStepper.js';
import { PresetButton } from './PresetButton.js';
import { SilencedBanner } from './SilencedBanner.js';
import { TuningCard } from './TuningCard.js';

const SECTIONS = [
  { id: 'sound', name: 'Sound' },
  { id: 'eq', name: 'EQ' },
  { id: 'compressor', name: 'Compressor' },
];

/** Every setting of one pad: all at once on a large tablet, otherwise a section at a time. */
export function PadEditor({ padId }) {
  const { isLargeTablet } = useLayoutSize();
  const [sectionId, setSectionId] = useState('sound');
  const { family } = PADS_BY_ID[padId];
  const paneStyle = isLargeTablet ? PANE_STYLE : undefined;

  const sections = {
    sound: (
      <Column style={paneStyle}>
        <InstrumentStepper padId={padId} />
        <TuningCard padId={padId} style={GROW_STYLE} />
      </Column>
    ),
    eq: (
      <Card
        title="Equaliser"
        accessory={<PresetButton padId={padId} sectionName="EQ" presets={EQ_PRESETS[family]} />}
        style={paneStyle}
      >
        <EqEditor groupId={padId} />
      </Card>
    ),
    compressor: (
      <Card
        title="Compressor"
        accessory={
          <>
            <PresetButton
              padId={padId}
              sectionName="compressor"
              presets={COMPRESSOR_PRESETS[family]}
            />
            <ParameterToggle id={`${padId}.comp.on`} />
          </>
        }
      >
        <CompressorEditor groupId={padId} isWide={isLargeTablet} />
      </Card>
    ),
  };

  if (isLargeTablet) {
    return (
      <>
        <SilencedBanner padId={padId} />
        <Panes>
          {sections.sound}
          {sections.eq}
        </Panes>
        {sections.compressor}
      </>
    );
  }
  return (
    <>
      <SilencedBanner padId={padId} />
      <Segments label="Section" options={SECTIONS} selectedId={sectionId} onSelect={setSectionId} />
      {sections[sectionId]}
    </>
  );
}

const PANE_STYLE = { flexBasis: '45%', flexGrow: 1, flexShrink: 1 };
