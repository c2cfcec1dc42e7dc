import { useNavigation } from '@react-navigation/native';
import Music from 'lucide-react-native/icons/music';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useResolveUnsavedEdits } from '../../hooks/useUnsavedEdits.js';
import { assertNotFull } from '../../services/stage/SetlistService.js';
import { sortByText } from '../../utils/titles.js';
import { RecordDialog } from './RecordDialog.js';

/** Operations on the songs of `setlist`, with their questions and messages. */
export function useSongActions(setlist) {
  const { setlists, performSession, userData } = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const runAction = useAction();
  const resolveUnsavedEdits = useResolveUnsavedEdits();

  function editSong(songId) {
    navigation.navigate('SongEditor', { setlistId: setlist.id, songId });
  }

  function addNewSong() {
    return runAction(() => {
      assertNotFull(setlist);
      editSong(null);
    });
  }

  function addExistingSong() {
    const songs = userData.listRecords('songs').filter(({ id }) => !setlist.songIds.includes(id));
    return runAction(async () => {
      assertNotFull(setlist);
      const songId = await dialogs.open(RecordDialog, {
        title: 'Reuse a song',
        icon: Music,
        records: sortByText(songs, 'title'),
        emptyText: 'Songs from your other setlists appear here.',
      });
      if (songId) await setlists.addExistingSong(setlist.id, songId);
    });
  }

  function moveSong(song, targetSong) {
    return runAction(() => setlists.moveSong(setlist.id, song.id, targetSong.id));
  }

  async function removeSong({ id, title }) {
    const isConfirmed = await dialogs.confirm({
      title: 'Remove this song?',
      message: setlists.listUnsharedSongIds(setlist).includes(id)
        ? `“${title}” is in no other setlist, so its settings and notes will be deleted.`
        : `“${title}” stays in your other setlists.`,
      confirmLabel: 'Remove',
    });
    if (isConfirmed) await runAction(() => setlists.removeSong(setlist.id, id));
  }

  async function performFrom(songIndex) {
    if (!(await resolveUnsavedEdits())) return;
    performSession.start(setlist, songIndex);
    navigation.navigate('Perform');
  }

  return { editSong, addNewSong, addExistingSong, moveSong, removeSong, performFrom };
}
