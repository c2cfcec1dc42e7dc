import { useState } from 'react';
import { View } from 'react-native';
import { EQ_BANDS } from '../../constants/parameters.js';
import { Segments } from '../common/Segments.js';
import { ParameterSlider } from '../controls/ParameterSlider.js';
import { EqGraph } from './EqGraph.js';

/** A 4-band EQ: its curve, and the sliders of the selected band. `groupId` is a pad or `master`. */
export function EqEditor({ groupId }) {
  const [bandId, setBandId] = useState(EQ_BANDS[0].id);
  const prefix = `${groupId}.eq.${bandId}`;
  return (
    <>
      <EqGraph groupId={groupId} selectedBandId={bandId} onSelectBand={setBandId} />
      <Segments label="Band" options={EQ_BANDS} selectedId={bandId} onSelect={setBandId} />
      <View>
        <ParameterSlider id={`${prefix}.freqHz`} label="Frequency" />
        <ParameterSlider id={`${prefix}.gainDb`} label="Gain" />
        <ParameterSlider id={`${prefix}.q`} label="Q" />
      </View>
    </>
  );
}
