import { PARAMETERS } from '../../constants/parameters.js';
import { useParameter } from '../../hooks/useParameter.js';
import { formatParameterValue } from '../../utils/parameterText.js';
import { Chip, ChipGroup } from '../common/Chip.js';

/** An option parameter as chips. A value that the app does not know gets a chip too. */
export function ParameterChoice({ id }) {
  const parameter = PARAMETERS[id];
  const { value, setValue, disabled } = useParameter(id);
  const choices = [...new Set([...parameter.options.keys(), value])];
  return (
    <ChipGroup aria-label={parameter.label}>
      {choices.map((choice) => (
        <Chip
          key={choice}
          role="radio"
          label={formatParameterValue(parameter, choice)}
          isSelected={choice === value}
          disabled={disabled}
          onPress={() => setValue(choice)}
        />
      ))}
    </ChipGroup>
  );
}
