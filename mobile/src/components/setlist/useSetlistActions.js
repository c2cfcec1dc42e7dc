import { useNavigation } from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { MAX_SETLIST_NAME_LENGTH } from '../../constants/stageLimits.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { formatCount } from '../../utils/text.js';
import { parseTitle } from '../../utils/titles.js';

const NAME_FIELD = {
  label: 'Setlist name',
  parse: (text) => parseTitle(text, { noun: 'name', maxLength: MAX_SETLIST_NAME_LENGTH }),
};

/** Setlist operations with their questions and messages. */
export function useSetlistActions() {
  const { setlists } = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const runAction = useAction();

  const openSetlist = (setlistId) => navigation.navigate('Setlist', { setlistId });

  async function createSetlist() {
    const prompt = { title: 'New setlist', confirmLabel: 'Create' };
    const onSubmit = (name) => setlists.createSetlist(name);
    const setlistId = await dialogs.promptText({ ...prompt, ...NAME_FIELD, onSubmit });
    if (setlistId) openSetlist(setlistId);
  }

  async function renameSetlist({ id, name }) {
    await dialogs.promptRename({
      ...NAME_FIELD,
      title: 'Rename setlist',
      initialText: name,
      onRename: (newName) => setlists.renameSetlist(id, newName),
    });
  }

  async function deleteSetlist(setlist) {
    const songCount = setlists.listUnsharedSongIds(setlist).length;
    const songLoss = `, with ${formatCount(songCount, 'song')} that no other setlist holds`;
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this setlist?',
      message: `“${setlist.name}” will be deleted${songCount > 0 ? songLoss : ''}.`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) await setlists.deleteSetlist(setlist.id);
  }

  function showMenu(setlist) {
    const items = [
      { label: 'Rename', icon: Pencil, onSelect: () => renameSetlist(setlist) },
      { label: 'Duplicate', icon: Copy, onSelect: () => setlists.duplicateSetlist(setlist.id) },
      { label: 'Delete', icon: Trash, isDestructive: true, onSelect: () => deleteSetlist(setlist) },
    ];
    return runAction(() => dialogs.showMenu({ title: setlist.name, items }));
  }

  return { createSetlist, openSetlist, showMenu };
}
