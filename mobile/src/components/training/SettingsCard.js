import { View } from 'react-native';
import { SETTING_RANGES } from '../../constants/exercises.js';
import { Card } from '../common/Card.js';
import { SliderRow } from '../controls/SliderRow.js';

/** A slider for each of the settings in `names`. `onChange` gets the name and the value. */
export function SettingsCard({ title, names, settings, onChange }) {
  return (
    <Card title={title}>
      <View>
        {names.map((name) => (
          <SliderRow
            key={name}
            label={SETTING_RANGES[name].label}
            range={SETTING_RANGES[name]}
            value={settings[name]}
            onChange={(value) => onChange(name, value)}
          />
        ))}
      </View>
    </Card>
  );
}
