import { PADS_BY_ID } from '../../constants/pads.js';
import { padColors } from '../../constants/theme.js';
import { useSelectedPadId } from '../../hooks/stores.js';
import { Fill, Row } from '../common/layout.js';
import { ScrollContent } from '../common/ScrollContent.js';
import { Headline } from '../common/typography.js';
import { PadEditor } from './PadEditor.js';
import { PadMenuButton } from './PadMenuButton.js';

/** The selected pad, beside the kit on a tablet. */
export function PadPane() {
  const padId = useSelectedPadId();
  return (
    <ScrollContent isWide>
      <Row>
        <Fill>
          <Headline role="heading" aria-level={2} $color={padColors[padId]}>
            {PADS_BY_ID[padId].name}
          </Headline>
        </Fill>
        <PadMenuButton padId={padId} />
      </Row>
      <PadEditor padId={padId} />
    </ScrollContent>
  );
}
