import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext.js';

/** Keeps the display on while the screen has focus. Covered screens stay mounted. */
export function useScreenAwake() {
  const { device } = useServices();
  useFocusEffect(useCallback(() => device.keepScreenAwake(), [device]));
}
