import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../contexts/ServicesContext.js';

/** Stops the run when the screen loses focus, or when the app is about to be suspended. */
export function useStopExerciseOnLeave() {
  const { training } = useServices();
  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'background') training.stopExercise();
      });
      return () => {
        subscription.remove();
        training.stopExercise();
      };
    }, [training]),
  );
}
