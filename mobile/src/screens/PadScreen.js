import { ChipBar } from '../components/common/ChipBar.js';
import { ScrollContent } from '../components/common/ScrollContent.js';
import { KitScreenFrame } from '../components/kit/KitScreenFrame.js';
import { PadEditor } from '../components/pad/PadEditor.js';
import { PadMenuButton } from '../components/pad/PadMenuButton.js';
import { PADS, PADS_BY_ID } from '../constants/pads.js';
import { padColors } from '../constants/theme.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useSelectedPadId } from '../hooks/stores.js';
import { useStrikeToSelect } from '../hooks/useStrikeToSelect.js';

const PAD_OPTIONS = PADS.map((pad) => ({ ...pad, color: padColors[pad.id] }));

export function PadScreen() {
  const { padSelection } = useServices();
  const padId = useSelectedPadId();
  useStrikeToSelect();

  return (
    <KitScreenFrame title={PADS_BY_ID[padId].name} menu={<PadMenuButton padId={padId} />}>
      <ChipBar
        label="Pad"
        options={PAD_OPTIONS}
        selectedId={padId}
        onSelect={(id) => padSelection.selectPad(id)}
      />
      <ScrollContent isWide>
        <PadEditor padId={padId} />
      </ScrollContent>
    </KitScreenFrame>
  );
}
