import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { MAX_VELOCITY } from '../constants/pads.js';
import { useServices } from '../contexts/ServicesContext.js';

const RISE = { duration: 50 };
const FALL = { duration: 200 };

/** A shared value that rises to each hit's velocity (0 to 1) and falls back, without rendering. */
export function useHitPulse(padId) {
  const { link } = useServices();
  const pulse = useSharedValue(0);
  useFocusEffect(
    useCallback(
      () =>
        link.subscribe('hit', (hit) => {
          if (hit.padId !== padId) return;
          pulse.set(
            withSequence(withTiming(hit.velocity / MAX_VELOCITY, RISE), withTiming(0, FALL)),
          );
        }),
      [link, padId, pulse],
    ),
  );
  return pulse;
}
