import { PARAMETERS } from '../../constants/parameters.js';
import { useEditGesture } from '../../hooks/useEditGesture.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import { useParameter } from '../../hooks/useParameter.js';
import { SliderRow } from './SliderRow.js';

/** A SliderRow bound to a module parameter. `hasTicks` plays a haptic on every step. */
export function ParameterSlider({ id, label, name, hasTicks = false, isHeld }) {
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
      // Typed text and errors belong to one parameter, and must not follow a change of pad.
      key={id}
      label={label ?? parameter.label}
      name={name ?? parameter.label}
      range={parameter}
      value={value}
      disabled={disabled}
      isHeld={isHeld}
      onChange={handleChange}
      onGestureBegin={beginEditGesture}
    />
  );
}
