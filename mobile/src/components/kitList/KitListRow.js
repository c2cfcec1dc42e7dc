import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useKit } from '../../hooks/stores.js';
import { Button } from '../common/Button.js';
import { IconButton } from '../common/IconButton.js';
import { KitRow } from './KitRow.js';

/** A KitRow that selects its kit and has a menu. `actions` is the result of useSlotActions. */
export function KitListRow({ entry, actions }) {
  const dialogs = useDialogs();
  const isActive = useKit((kit) => kit.slot === entry.slot);
  const disabled = useKit((kit) => !kit.isOnline);

  function showMenu() {
    dialogs.showMenu({
      title: entry.name,
      items: [
        {
          label: 'Edit',
          icon: SlidersHorizontal,
          disabled: disabled && !isActive,
          onSelect: () => actions.editKit(entry),
        },
        { label: 'Copy to slot', icon: Copy, disabled, onSelect: () => actions.copyKit(entry) },
        { label: 'Rename', icon: Pencil, disabled, onSelect: () => actions.renameKit(entry) },
        {
          label: 'Reset to factory',
          icon: RotateCcw,
          isDestructive: true,
          disabled,
          onSelect: () => actions.resetKit(entry),
        },
      ],
    });
  }

  return (
    <KitRow
      entry={entry}
      isSelected={isActive}
      onPress={() => actions.selectKit(entry)}
      actions={
        <>
          {isActive && (
            <Button variant="link" label="Edit" onPress={() => actions.editKit(entry)} />
          )}
          <IconButton
            isPlain
            icon={Ellipsis}
            label={`More for kit ${entry.slot}`}
            onPress={showMenu}
          />
        </>
      }
    />
  );
}
