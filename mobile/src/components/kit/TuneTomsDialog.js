import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useServices } from '../../contexts/ServicesContext.js';
import { useCatalog, useKit, useParameterValue } from '../../hooks/stores.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { selectIsEditable } from '../../services/kit/kitSelectors.js';
import { formatNote, getTunedPitch } from '../../utils/pitch.js';
import { clamp } from '../../utils/ranges.js';
import { planTomTuning, TOM_INTERVALS, TOM_PAD_IDS } from '../../utils/tomTuning.js';
import { Button } from '../common/Button.js';
import { Fill, Row } from '../common/layout.js';
import { Segments } from '../common/Segments.js';
import { Body, Title } from '../common/typography.js';
import { StepButton } from '../controls/StepButton.js';
import { DialogFrame } from '../dialogs/DialogFrame.js';
import { TomPlanRow } from './TomPlanRow.js';

/** MIDI notes C0 to C7. The default, for an unpitched floor tom, is D2. */
const FLOOR_NOTE = { min: 12, max: 96, default: 38 };

/** Previews the three toms for a floor note and an interval, then tunes and plays them. */
export function TuneTomsDialog({ title, onClose }) {
  const { sounds } = useServices();
  const playHaptic = useHaptics();
  const isEditable = useKit(selectIsEditable);
  const instrumentsById = useCatalog((catalog) => catalog.instrumentsById);
  const instruments = useKit(
    useShallow(({ values }) =>
      TOM_PAD_IDS.map((padId) => instrumentsById.get(values[`${padId}.instrumentId`])),
    ),
  );
  const floorPitch = getTunedPitch(instruments[0], useParameterValue(`${TOM_PAD_IDS[0]}.tune`));
  const [floorNote, setFloorNote] = useState(floorPitch?.note ?? FLOOR_NOTE.default);
  const [intervalId, setIntervalId] = useState('fourths');
  const plan = planTomTuning(instruments, floorNote, intervalId);

  function stepFloorNote(direction) {
    playHaptic('tick');
    setFloorNote((note) => clamp(note + direction, FLOOR_NOTE.min, FLOOR_NOTE.max));
  }

  function applyPlan() {
    sounds.tuneToms(plan);
    onClose();
  }

  const canApply = isEditable && plan.some(({ tune }) => tune !== null);
  return (
    <DialogFrame
      title={title}
      actions={<Button label="Apply and play" disabled={!canApply} onPress={applyPlan} />}
      onClose={onClose}
    >
      <Row>
        <Fill>
          <Body>Floor tom note</Body>
        </Fill>
        <StepButton icon={Minus} label="Lower note" direction={-1} onStep={stepFloorNote} />
        <Title $isCentered style={NOTE_STYLE}>
          {formatNote(floorNote)}
        </Title>
        <StepButton icon={Plus} label="Higher note" direction={1} onStep={stepFloorNote} />
      </Row>
      <Segments
        label="Interval"
        options={TOM_INTERVALS}
        selectedId={intervalId}
        onSelect={setIntervalId}
      />
      {plan.map((tom) => (
        <TomPlanRow key={tom.padId} {...tom} />
      ))}
    </DialogFrame>
  );
}

const NOTE_STYLE = { minWidth: 56 };
