import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { Text, View } from 'react-native';

/** `?baseline=slider`: the community slider and a readout alone, which the benchmark compares with. */
export function BareSlider() {
  const [position, setPosition] = useState(50);
  return (
    <View style={{ width: 220, margin: 80 }}>
      <Text>{position}</Text>
      <Slider
        aria-label="Bare"
        maximumValue={100}
        step={1}
        value={50}
        onValueChange={setPosition}
        style={{ height: 44 }}
      />
    </View>
  );
}
