import { useState } from 'react';
import { Fill } from '../components/common/layout.js';
import { ScrollContent } from '../components/common/ScrollContent.js';
import { Segments } from '../components/common/Segments.js';
import { ParameterSlider } from '../components/controls/ParameterSlider.js';
import { KitScreenFrame } from '../components/kit/KitScreenFrame.js';
import { MixerChannel, Strip } from '../components/mixer/MixerChannel.js';
import { PADS } from '../constants/pads.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';
import { useUnsavedEditsGuard } from '../hooks/useUnsavedEdits.js';

const FIELDS = [
  { id: 'level', name: 'Level' },
  { id: 'pan', name: 'Pan' },
];

export function MixerScreen() {
  const { isTablet } = useLayoutSize();
  const [selectedField, setSelectedField] = useState('level');
  const fields = isTablet ? FIELDS.map(({ id }) => id) : [selectedField];
  useUnsavedEditsGuard();

  return (
    <KitScreenFrame title="Mixer">
      <ScrollContent isWide>
        <Strip>
          <Fill>
            <ParameterSlider id="module.masterLevel" />
          </Fill>
        </Strip>
        {!isTablet && (
          <Segments
            label="Sliders"
            options={FIELDS}
            selectedId={selectedField}
            onSelect={setSelectedField}
          />
        )}
        {PADS.map((pad) => (
          <MixerChannel key={pad.id} pad={pad} fields={fields} />
        ))}
      </ScrollContent>
    </KitScreenFrame>
  );
}
