import { styled } from 'styled-components/native';
import { colors, fonts, radii, sizes, spacing } from '../../constants/theme.js';
import { FieldError } from './FieldError.js';
import { Column } from './layout.js';
import { Caption } from './typography.js';

/** A labelled text input, with its `error` below. Other props go to the TextInput. */
export function TextField({ label, error, ...inputProps }) {
  return (
    <Column $gap={spacing.xs}>
      <Caption aria-hidden>{label}</Caption>
      <Input aria-label={label} $hasError={Boolean(error)} {...inputProps} />
      <FieldError message={error} />
    </Column>
  );
}

export const Input = styled.TextInput.attrs({
  keyboardAppearance: 'dark',
  placeholderTextColor: colors.textMuted,
  maxFontSizeMultiplier: 1.4,
})`
  min-height: ${({ multiline }) => (multiline ? 2 : 1) * sizes.touchTarget}px;
  padding: ${spacing.sm}px ${spacing.gap}px;
  border: 1px solid ${({ $hasError }) => ($hasError ? colors.error : colors.track)};
  border-radius: ${radii.md}px;
  outline-offset: -1px;
  background-color: ${colors.card};
  font-family: ${fonts.regular};
  font-size: 16px;
  color: ${colors.text};
`;
