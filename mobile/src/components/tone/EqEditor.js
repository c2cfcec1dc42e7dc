import { useState } from 'react';
import { View } from 'react-native';
import { EQ_BANDS } from '../../constants/parameters.js';
import { useEditGesture } from '../../hooks/useEditGesture.js';
import { commitPendingInput } from '../common/pendingInput.js';
import { Segments } from '../common/Segments.js';
import { ParameterSlider } from '../controls/ParameterSlider.js';
import { EqGraph } from './EqGraph.js';

/** A 4-band EQ: its curve, and the sliders of the selected band. `groupId` is a pad or `master`. */
export function EqEditor({ groupId }) {
  const [bandId, setBandId] = useState(EQ_BANDS[0].id);
  const [isDragging, setIsDragging] = useState(false);
  const beginEditGesture = useEditGesture();
  const prefix = `${groupId}.eq.${bandId}`;

  function beginDrag(draggedBandId) {
    commitPendingInput();
    setBandId(draggedBandId);
    setIsDragging(true);
    const endEditGesture = beginEditGesture();
    return () => {
      setIsDragging(false);
      endEditGesture();
    };
  }

  return (
    <>
      <EqGraph groupId={groupId} selectedBandId={bandId} onDragBegin={beginDrag} />
      <Segments label="Band" options={EQ_BANDS} selectedId={bandId} onSelect={setBandId} />
      <View>
        <ParameterSlider id={`${prefix}.freqHz`} label="Frequency" isHeld={isDragging} />
        <ParameterSlider id={`${prefix}.gainDb`} label="Gain" isHeld={isDragging} />
        <ParameterSlider id={`${prefix}.q`} label="Q" />
      </View>
    </>
  );
}
