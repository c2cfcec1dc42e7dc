import { colors } from '../../constants/theme.js';
import { Button } from '../common/Button.js';
import { Body } from '../common/typography.js';
import { DialogFrame } from './DialogFrame.js';

/** `choices` are `{ label, value, variant }`, the most important first. */
export function ChoiceDialog({ title, message, choices, onClose }) {
  const buttons = choices.map(({ label, value, variant }) => (
    <Button key={label} label={label} variant={variant} onPress={() => onClose(value)} />
  ));
  return (
    <DialogFrame title={title} actions={buttons.reverse()} onClose={onClose}>
      <Body $color={colors.textSoft}>{message}</Body>
    </DialogFrame>
  );
}
