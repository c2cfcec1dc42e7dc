import { spacing } from '../../constants/theme.js';
import { IconDisc } from '../common/IconDisc.js';
import { Fill, Row } from '../common/layout.js';
import { Caption, Strong } from '../common/typography.js';

const DISC_SIZE = 36;

/** The icon and text of a settings row. */
export function RowLabel({ icon, color, title, subtitle }) {
  return (
    <Row $gap={spacing.gap}>
      <IconDisc icon={icon} color={color} size={DISC_SIZE} />
      <Fill>
        <Strong>{title}</Strong>
        {subtitle ? <Caption>{subtitle}</Caption> : null}
      </Fill>
    </Row>
  );
}
