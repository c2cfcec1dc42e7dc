import { PARAMETERS } from '../../constants/parameters.js';
import { useEditGesture } from '../../hooks/useEditGesture.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useParameter } from '../../hooks/useParameter.js';
import { SliderRow } from './SliderRow.js';

/** A SliderRow bound to a module parameter. `hasTicks` plays a haptic on every step. */
export function ParameterSlider({ id, label, name, hasTicks = false, isHeld, style }) {
  const parameter = PARAMETERS[id];
  const { value, setValue, disabled } = useParameter(id);
  const beginEditGesture = useEditGesture();
  const playHaptic = useHaptics();

  function handleChange(nextValue) {
    const hasChanged = setValue(nextValue);
    if (hasChanged && hasTicks) playHaptic('tick');
  }

  return (
    <SliderRow
      label={label ?? parameter.label}
      name={name ?? parameter.label}
      range={parameter}
      value={value}
      disabled={disabled}
      isHeld={isHeld}
      style={style}
      onChange={handleChange}
      onGestureBegin={beginEditGesture}
    />
  );
}
