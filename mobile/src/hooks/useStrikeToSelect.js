import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useDialogs } from '../contexts/DialogContext.js';
import { useServices } from '../contexts/ServicesContext.js';

/** Lets a struck pad become the selected pad while the screen has focus and no dialog is open. */
export function useStrikeToSelect() {
  const { padSelection } = useServices();
  const isDialogOpen = useStore(useDialogs().store, ({ isOpen }) => isOpen);
  useFocusEffect(
    useCallback(
      () => (isDialogOpen ? undefined : padSelection.followStrikes()),
      [padSelection, isDialogOpen],
    ),
  );
}
