import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { colors, spacing } from '../../constants/theme.js';
import { Card } from '../common/Card.js';
import { IconDisc } from '../common/IconDisc.js';
import { Fill, Row } from '../common/layout.js';
import { Caption, Strong } from '../common/typography.js';

/** One step or result of an update. `children` are its progress bar or its button. */
export function StatusCard({ icon, color, title, message, isError = false, children }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <Card style={CARD_STYLE}>
      <Row role={isError ? 'alert' : 'status'} $gap={spacing.gap}>
        <IconDisc icon={icon} color={isError ? colors.errorBorder : color} />
        <Fill>
          <Strong>{title}</Strong>
          <Caption $color={isError ? colors.error : colors.textSoft}>{message}</Caption>
        </Fill>
      </Row>
      {children}
    </Card>
  );
}

const CARD_STYLE = { gap: spacing.md };
