import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStableCallback } from './useStableCallback.js';

/** Calls `onLeave` once: as the screen starts to close, or if a crash or Android unmounts it. */
export function useOnLeave(onLeave) {
  const navigation = useNavigation();
  const handleLeave = useStableCallback(onLeave);
  useEffect(() => {
    let hasLeft = false;
    function leaveOnce() {
      if (!hasLeft) handleLeave();
      hasLeft = true;
    }
    const unsubscribe = navigation.addListener('beforeRemove', leaveOnce);
    return () => {
      unsubscribe();
      leaveOnce();
    };
  }, [navigation, handleLeave]);
}
