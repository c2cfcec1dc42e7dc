import { useServices } from '../../contexts/ServicesContext.js';
import { usePadInstrument } from '../../hooks/stores.js';
import { useParameter } from '../../hooks/useParameter.js';
import { formatNote, listReachableNotes } from '../../utils/pitch.js';
import { Chip, ChipGroup } from '../common/Chip.js';
import { DialogFrame } from '../dialogs/DialogFrame.js';

/** The notes within reach of the pad's instrument. A tap tunes the pad and sounds it. */
export function NoteDialog({ title, padId, onClose }) {
  const { sounds } = useServices();
  const { value: currentTune, disabled } = useParameter(`${padId}.tune`);
  const pitchHz = usePadInstrument(padId)?.pitchHz;
  const notes = pitchHz ? listReachableNotes(pitchHz) : [];

  function selectTune(tune) {
    sounds.tunePad(padId, tune);
    onClose();
  }

  return (
    <DialogFrame title={title} onClose={onClose}>
      <ChipGroup aria-label="Note">
        {notes.map(({ note, tune }) => (
          <Chip
            key={note}
            role="radio"
            label={formatNote(note)}
            isSelected={tune === currentTune}
            disabled={disabled}
            style={CHIP_STYLE}
            onPress={() => selectTune(tune)}
          />
        ))}
      </ChipGroup>
    </DialogFrame>
  );
}

const CHIP_STYLE = { width: '17.5%', paddingLeft: 0, paddingRight: 0 };
