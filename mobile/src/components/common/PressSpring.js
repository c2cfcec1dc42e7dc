import { useState } from 'react';
import { Animated, Platform } from 'react-native';

const PRESSED_SCALE = 0.96;
const SPRING = { speed: 40, bounciness: 8, useNativeDriver: Platform.OS !== 'web' };

/** Springs its child while pressed. `children` is a function of the press handlers to spread. */
export function PressSpring({ style, children }) {
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue) => Animated.spring(scale, { ...SPRING, toValue }).start();
  return (
    <Animated.View style={[style, { transform: [{ scale }] }]}>
      {children({ onPressIn: () => springTo(PRESSED_SCALE), onPressOut: () => springTo(1) })}
    </Animated.View>
  );
}
