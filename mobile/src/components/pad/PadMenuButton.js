import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Copy from 'lucide-react-native/icons/copy';
import { useStore } from 'zustand';
import { PADS_BY_ID } from '../../constants/pads.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useKit } from '../../hooks/stores.js';
import { selectIsEditable } from '../../services/kit/kitSelectors.js';
import { PAD_SECTIONS } from '../../services/kit/PadClipboard.js';
import { IconButton } from '../common/IconButton.js';

export function PadMenuButton({ padId }) {
  const { padClipboard, notices } = useServices();
  const dialogs = useDialogs();
  const isEditable = useKit(selectIsEditable);
  const copied = useStore(padClipboard.store, ({ content }) => content);
  const { name } = PADS_BY_ID[padId];

  function showMenu() {
    const copyItems = PAD_SECTIONS.map((section) => ({
      label: `Copy ${section.name}`,
      icon: Copy,
      onSelect() {
        padClipboard.copySection(padId, section);
        notices.showInfo(`${name} ${section.name} copied`);
      },
    }));
    const pasteItem = {
      label: copied ? `Paste ${copied.sectionName}` : 'Paste',
      description: copied && `From ${copied.sourceName}`,
      icon: ClipboardPaste,
      disabled: !copied || !isEditable,
      onSelect: () => padClipboard.pasteInto(padId),
    };
    dialogs.showMenu({ title: name, items: [...copyItems, pasteItem] });
  }

  return <IconButton isPlain icon={Copy} label="Copy and paste" onPress={showMenu} />;
}
