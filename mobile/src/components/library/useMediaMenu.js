import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { MAX_MEDIA_TITLE_LENGTH } from '../../constants/stageLimits.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { formatCount } from '../../utils/text.js';
import { parseTitle } from '../../utils/titles.js';

const KIND_NAMES = { pdf: 'chart', audio: 'track' };

/** Returns the function that offers Rename and Delete for a media item. */
export function useMediaMenu(item) {
  const { library } = useServices();
  const dialogs = useDialogs();
  const runAction = useAction();

  async function renameItem() {
    await dialogs.promptText({
      title: `Rename ${KIND_NAMES[item.kind]}`,
      label: 'Title',
      initialText: item.title,
      confirmLabel: 'Rename',
      parse: (text) => parseTitle(text, { noun: 'title', maxLength: MAX_MEDIA_TITLE_LENGTH }),
      onSubmit: (title) => title !== item.title && library.renameItem(item.id, title),
    });
  }

  async function deleteItem() {
    const songCount = await library.countSongsUsing(item.id);
    const usage =
      songCount === 0 ? 'No song uses it.' : `${formatCount(songCount, 'song')} will lose it.`;
    const isConfirmed = await dialogs.confirm({
      title: `Delete this ${KIND_NAMES[item.kind]}?`,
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
