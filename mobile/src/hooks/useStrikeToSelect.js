import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../contexts/ServicesContext.js';

/** Lets a struck pad become the selected pad while the screen has focus. */
export function useStrikeToSelect() {
  const { padSelection } = useServices();
  useFocusEffect(useCallback(() => padSelection.followStrikes(), [padSelection]));
}
