import { ActivityIndicator } from 'react-native';
import { styled } from 'styled-components/native';
import { colors, radii, sizes, spacing } from '../../constants/theme.js';
import { PressSpring } from './PressSpring.js';
import { Touchable } from './Touchable.js';
import { Small, Strong } from './typography.js';

// prettier-ignore
const VARIANTS = {
  primary: { background: colors.primary, color: colors.text, padding: spacing.lg, Label: Strong },
  secondary: { background: colors.control, color: colors.text, padding: spacing.lg, Label: Strong },
  danger: { background: colors.errorTint, color: colors.error, padding: spacing.lg, Label: Strong },
  inverse: { background: colors.text, color: colors.primary, padding: spacing.lg, Label: Strong },
  tinted: { background: colors.primaryTint, color: colors.primaryText, padding: spacing.gap, Label: Small },
  link: { background: 'transparent', color: colors.primaryText, padding: 0, Label: Small },
};

export function Button({ label, icon: Icon, variant = 'primary', isBusy, disabled, ...props }) {
  const { background, color, padding, Label } = VARIANTS[variant];
  return (
    <PressSpring>
      {(pressHandlers) => (
        <Pill
          $background={background}
          $padding={padding}
          disabled={disabled || isBusy}
          {...pressHandlers}
          {...props}
        >
          {isBusy && <ActivityIndicator aria-hidden color={color} />}
          {!isBusy && Icon && <Icon size={sizes.icon} color={color} />}
          <Label $color={color} $isCentered style={LABEL_STYLE}>
            {label}
          </Label>
        </Pill>
      )}
    </PressSpring>
  );
}

const LABEL_STYLE = { flexShrink: 1 };

const Pill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${spacing.sm}px;
  padding: 0 ${({ $padding }) => $padding}px;
  border-radius: ${radii.xl}px;
  background-color: ${({ $background }) => $background};
`;
