import { styled } from 'styled-components/native';
import { colors, spacing } from '../../constants/theme.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { Fill } from './layout.js';
import { Touchable } from './Touchable.js';

/** A switch with a full-size touch target. `children`, if any, are its visible label. */
export function Toggle({ label, isOn, onChange, disabled, children }) {
  const playHaptic = useHaptics();

  function handlePress() {
    playHaptic('tap');
    onChange(!isOn);
  }

  return (
    <Target
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={handlePress}
    >
      {children && <Fill>{children}</Fill>}
      <Track $isOn={isOn}>
        <Knob />
      </Track>
    </Target>
  );
}

const Target = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${spacing.gap}px;
`;

const Track = styled.View`
  align-items: ${({ $isOn }) => ($isOn ? 'flex-end' : 'flex-start')};
  width: 48px;
  padding: 3px;
  border-radius: 14px;
  background-color: ${({ $isOn }) => ($isOn ? colors.primary : colors.track)};
`;

const Knob = styled.View`
  width: 22px;
  height: 22px;
  border-radius: 11px;
  background-color: ${colors.text};
`;
