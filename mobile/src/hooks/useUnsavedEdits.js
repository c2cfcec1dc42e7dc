import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDialogs } from '../contexts/DialogContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { selectEditCount, selectIsDirty } from '../services/kit/kitSelectors.js';
import { formatCount } from '../utils/text.js';
import { useAction } from './useAction.js';
import { useStableCallback } from './useStableCallback.js';

// Offline nothing can be saved or discarded, and the edits stay as a draft.
const selectNeedsPrompt = (kit) => kit.isOnline && kit.activity === null && selectIsDirty(kit);

/** Returns a function that asks Save, Discard or Cancel if needed. It resolves to true to go on. */
export function useResolveUnsavedEdits() {
  const { buffer, slots } = useServices();
  const dialogs = useDialogs();
  const runAction = useAction();

  return useStableCallback(async () => {
    const kit = buffer.store.getState();
    if (!selectNeedsPrompt(kit)) return true;
    const choice = await dialogs.askToSave(
      `${kit.name} has ${formatCount(selectEditCount(kit), 'unsaved change')}.`,
    );
    if (!choice) return false;
    return runAction(() => (choice === 'save' ? slots.saveKit(kit) : slots.discardEdits(kit)));
  });
}

/** Ends Compare and asks about unsaved edits before the screen is closed. */
export function useUnsavedEditsGuard() {
  const navigation = useNavigation();
  const { buffer } = useServices();
  const resolveUnsavedEdits = useResolveUnsavedEdits();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', async (event) => {
        buffer.endCompare();
        // Read from the store: a typed value can be committed by the very tap that leaves.
        if (!selectNeedsPrompt(buffer.store.getState())) return;
        event.preventDefault();
        if (await resolveUnsavedEdits()) navigation.dispatch(event.data.action);
      }),
    [navigation, buffer, resolveUnsavedEdits],
  );
}
