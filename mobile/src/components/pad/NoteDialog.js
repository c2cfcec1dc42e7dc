import { useServices } from '../../contexts/ServicesContext.js';
import { useParameter } from '../../hooks/useParameter.js';
import { formatNote, listReachableNotes } from '../../utils/pitch.js';
import { Chip, ChipGroup } from '../common/Chip.js';
import { DialogFrame } from '../dialogs/DialogFrame.js';

/** The notes within reach of the pad's instrument. A tap tunes the pad and sounds it. */
export function NoteDialog({ title, padId, instrument, onClose }) {
  const { sounds } = useServices();
  const { value: currentTune, disabled } = useParameter(`${padId}.tune`);

  function selectTune(tune) {
    sounds.tunePad(padId, tune);
    onClose();
  }

  return (
    <DialogFrame title={title} onClose={onClose}>
      <ChipGroup aria-label="Note">
        {listReachableNotes(instrument.pitchHz).map(({ note, tune }) => (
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
