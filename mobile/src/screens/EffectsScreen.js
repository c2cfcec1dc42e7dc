import { styled } from 'styled-components/native';
import { Deferred } from '../components/common/Deferred.js';
import { Panes } from '../components/common/layout.js';
import { ScrollContent } from '../components/common/ScrollContent.js';
import { ParameterChoice } from '../components/controls/ParameterChoice.js';
import { ParameterSlider } from '../components/controls/ParameterSlider.js';
import { EffectBlock } from '../components/effects/EffectBlock.js';
import { KitScreenFrame } from '../components/kit/KitScreenFrame.js';
import { CompressorEditor } from '../components/tone/CompressorEditor.js';
import { EqEditor } from '../components/tone/EqEditor.js';
import { useUnsavedEditsGuard } from '../hooks/useUnsavedEdits.js';

export function EffectsScreen() {
  useUnsavedEditsGuard();
  return (
    <KitScreenFrame title="Effects">
      <ScrollContent isWide>
        <Blocks>
          <EffectBlock title="Ambience" switchId="effects.ambienceOn">
            <ParameterChoice id="effects.ambienceType" />
            <ParameterSlider id="effects.ambienceLevel" label="Level" />
          </EffectBlock>
          <EffectBlock title="Reverb" switchId="effects.reverbOn">
            <ParameterChoice id="effects.reverbType" />
            <ParameterSlider id="effects.reverbLevel" label="Level" />
            <ParameterSlider id="effects.reverbTime" label="Time" />
          </EffectBlock>
          <Deferred>
            <EffectBlock title="Master compressor" switchId="master.comp.on">
              <CompressorEditor groupId="master" />
            </EffectBlock>
            <EffectBlock title="Master EQ" switchId="master.eqOn">
              <EqEditor groupId="master" />
            </EffectBlock>
          </Deferred>
        </Blocks>
      </ScrollContent>
    </KitScreenFrame>
  );
}

const Blocks = styled(Panes)`
  flex-wrap: wrap;
`;
