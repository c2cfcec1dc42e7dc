import { useServices } from '../../contexts/ServicesContext.js';
import { usePreference } from '../../hooks/stores.js';
import { Toggle } from '../common/Toggle.js';
import { RowLabel } from './RowLabel.js';

/** The switch of the boolean preference `name`. */
export function PreferenceRow({ name, ...labelProps }) {
  const { preferences } = useServices();
  const isOn = usePreference(name);
  return (
    <Toggle
      label={labelProps.title}
      isOn={isOn}
      onChange={(value) => preferences.setPreference(name, value)}
    >
      <RowLabel {...labelProps} />
    </Toggle>
  );
}
