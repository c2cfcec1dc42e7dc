import { useState } from 'react';
import { Deferred } from '../components/common/Deferred.js';
import { FILL_STYLE } from '../components/common/layout.js';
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

/** About as many as a phone shows without scrolling. */
const FIRST_CHANNEL_COUNT = 5;

export function MixerScreen() {
  const { isTablet } = useLayoutSize();
  const [selectedField, setSelectedField] = useState('level');
  const fields = isTablet ? FIELDS.map(({ id }) => id) : [selectedField];
  useUnsavedEditsGuard();

  const channels = PADS.map((pad) => <MixerChannel key={pad.id} pad={pad} fields={fields} />);
  return (
    <KitScreenFrame title="Mixer">
      <ScrollContent isWide>
        <Strip>
          <ParameterSlider id="module.masterLevel" style={FILL_STYLE} />
        </Strip>
        {!isTablet && (
          <Segments
            label="Sliders"
            options={FIELDS}
            selectedId={selectedField}
            onSelect={setSelectedField}
          />
        )}
        {channels.slice(0, FIRST_CHANNEL_COUNT)}
        <Deferred>{channels.slice(FIRST_CHANNEL_COUNT)}</Deferred>
      </ScrollContent>
    </KitScreenFrame>
  );
}
