import { useEffect } from 'react';
import { AppState } from 'react-native';

export function useAppLifecycle({ discovery, flushPendingWork }) {
  useEffect(() => {
    discovery.refreshRadioState();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') discovery.refreshRadioState();
      else flushPendingWork();
    });
    return () => subscription.remove();
  }, [discovery, flushPendingWork]);
}
