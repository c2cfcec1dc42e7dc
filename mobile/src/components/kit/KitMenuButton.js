import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import SaveAll from 'lucide-react-native/icons/save-all';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { IconButton } from '../common/IconButton.js';
import { useSlotActions } from '../kitList/useSlotActions.js';

export function KitMenuButton() {
  const { buffer } = useServices();
  const dialogs = useDialogs();
  const { saveKitAs, renameKit } = useSlotActions();

  function showMenu() {
    const kit = buffer.store.getState();
    const disabled = !kit.isOnline;
    dialogs.showMenu({
      title: kit.name,
      items: [
        { label: 'Save as', icon: SaveAll, disabled, onSelect: () => saveKitAs(kit) },
        { label: 'Rename', icon: Pencil, disabled, onSelect: () => renameKit(kit) },
      ],
    });
  }

  return <IconButton isPlain icon={Ellipsis} label="More for this kit" onPress={showMenu} />;
}
