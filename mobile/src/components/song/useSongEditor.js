import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { DEFAULT_SONG } from '../../constants/songSettings.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { SongDraft } from '../../services/stage/SongDraft.js';
import { commitPendingInput } from '../common/pendingInput.js';

/** Holds the draft of `songId`, or of a new song if that is null, and asks before it is lost. */
export function useSongEditor({ setlistId, songId }) {
  const { setlists, userData, device } = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const runAction = useAction();
  const [draft] = useState(
    () =>
      new SongDraft(
        songId ? userData.getRecord('songs', songId) : { ...DEFAULT_SONG, id: device.createId() },
      ),
  );

  /** Resolves to whether the song was valid and has been stored. */
  async function saveSong() {
    // A write advances `updatedAt`, which would outrank another phone's edit in a backup.
    if (songId && !draft.isDirty) return true;
    return runAction(() => draft.save((song) => setlists.saveSong(setlistId, song)));
  }

  const handleBeforeRemove = useStableCallback(async (event) => {
    // Android's Back button is no Touchable, so a value can still be uncommitted in its field.
    commitPendingInput();
    if (!draft.isDirty) return;
    event.preventDefault();
    const choice = await dialogs.askToSave('This song has unsaved changes.');
    const canLeave = choice === 'save' ? await saveSong() : choice === 'discard';
    if (canLeave) navigation.dispatch(event.data.action);
  });

  useEffect(
    () => navigation.addListener('beforeRemove', handleBeforeRemove),
    [navigation, handleBeforeRemove],
  );

  return { draft, saveSong };
}
