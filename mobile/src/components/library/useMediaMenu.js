import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { MAX_MEDIA_TITLE_LENGTH, MEDIA_KIND_NAMES } from '../../constants/stageLimits.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { formatCount } from '../../utils/text.js';
import { parseTitle } from '../../utils/titles.js';

/** Returns the function that offers Rename and Delete for a media item. */
export function useMediaMenu(item) {
  const { library } = useServices();
  const dialogs = useDialogs();
  const runAction = useAction();

  async function renameItem() {
    await dialogs.promptRename({
      title: `Rename ${MEDIA_KIND_NAMES[item.kind]}`,
      label: 'Title',
      initialText: item.title,
      parse: (text) => parseTitle(text, { noun: 'title', maxLength: MAX_MEDIA_TITLE_LENGTH }),
      onRename: (title) => library.renameItem(item.id, title),
    });
  }

  async function deleteItem() {
    const songCount = await library.countSongsUsing(item.id);
    const usage =
      songCount === 0 ? 'No song uses it.' : `${formatCount(songCount, 'song')} will lose it.`;
    const isConfirmed = await dialogs.confirm({
      title: `Delete this ${MEDIA_KIND_NAMES[item.kind]}?`,
      message: `“${item.title}” will be deleted. ${usage}`,
      confirmLabel: 'Delete',
    });
    if (isConfirmed) await library.deleteItem(item);
  }

  const items = [
    { label: 'Rename', icon: Pencil, onSelect: renameItem },
    { label: 'Delete', icon: Trash, isDestructive: true, onSelect: deleteItem },
  ];
  return () => runAction(() => dialogs.showMenu({ title: item.title, items }));
}
