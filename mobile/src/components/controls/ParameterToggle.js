import { PARAMETERS } from '../../constants/parameters.js';
import { useParameter } from '../../hooks/useParameter.js';
import { Toggle } from '../common/Toggle.js';

export function ParameterToggle({ id, name }) {
  const { value, setValue, disabled } = useParameter(id);
  return (
    <Toggle
      label={name ?? PARAMETERS[id].label}
      isOn={value === 1}
      disabled={disabled}
      onChange={(isOn) => setValue(Number(isOn))}
    />
  );
}
