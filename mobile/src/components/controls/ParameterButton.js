import { styled } from 'styled-components/native';
import { PARAMETERS } from '../../constants/parameters.js';
import { colors, radii } from '../../constants/theme.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useParameter } from '../../hooks/useParameter.js';
import { getFullLabel } from '../../utils/parameterText.js';
import { SquareButton } from '../common/IconButton.js';

/** A switch parameter as a key that lights up in `onColor`. `renderContent` gets whether it is on. */
export function ParameterButton({ id, onColor, renderContent }) {
  const { value, setValue, disabled } = useParameter(id);
  const playHaptic = useHaptics();
  const isOn = value === 1;

  function toggleValue() {
    playHaptic('tap');
    setValue(isOn ? 0 : 1);
  }

  return (
    <SquareButton
      role="switch"
      aria-label={getFullLabel(PARAMETERS[id])}
      aria-checked={isOn}
      $background="transparent"
      disabled={disabled}
      onPress={toggleValue}
    >
      <Key $color={isOn ? onColor : colors.control}>{renderContent(isOn)}</Key>
    </SquareButton>
  );
}

const Key = styled.View`
  align-items: center;
  justify-content: center;
  width: 38px;
  height: 34px;
  border-radius: ${radii.sm}px;
  background-color: ${({ $color }) => $color};
`;
