import { colors } from '../../constants/theme.js';
import { Caption } from './typography.js';

export function FieldError({ message }) {
  if (!message) return null;
  return (
    <Caption role="alert" $color={colors.error}>
      {message}
    </Caption>
  );
}
