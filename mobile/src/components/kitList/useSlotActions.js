import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useResolveUnsavedEdits } from '../../hooks/useUnsavedEdits.js';
import { formatSlot, parseKitName } from '../../utils/kitNames.js';
import { SlotDialog } from './SlotDialog.js';

const NAME_FIELD = { label: 'Kit name', parse: parseKitName };

/**
 * Slot operations with their questions and messages. `saveKitAs` takes the edit buffer's state, and
 * the others a kit's `{ slot, name }`.
 */
export function useSlotActions() {
  const { slots, buffer, drafts, notices } = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const runAction = useAction();
  const resolveUnsavedEdits = useResolveUnsavedEdits();

  function describeLoss({ slot, name }) {
    const hasEdits = drafts.hasEdits({ moduleId: buffer.store.getState().moduleId, slot });
    const edits = hasEdits ? ', with its unsaved edits,' : '';
    return `${name} in slot ${formatSlot(slot)}${edits} will be lost.`;
  }

  async function askForTarget(title, sourceSlot) {
    const target = await dialogs.open(SlotDialog, { title, sourceSlot });
    if (!target) return null;
    const isConfirmed = await dialogs.confirm({
      title: 'Replace this kit?',
      message: describeLoss(target),
      confirmLabel: 'Replace',
    });
    return isConfirmed ? target.slot : null;
  }

  async function selectKit({ slot }) {
    const kit = buffer.store.getState();
    if (slot === kit.slot && kit.activity === null) return true;
    return (await resolveUnsavedEdits()) && runAction(() => slots.selectKit(slot));
  }

  async function editKit(kit) {
    if (await selectKit(kit)) navigation.navigate('KitEditor');
  }

  async function copyKit({ slot, name }) {
    const targetSlot = await askForTarget(`Copy ${name} to`, slot);
    if (!targetSlot) return;
    await runAction(
      () => slots.copyKit(slot, targetSlot),
      `Copied to slot ${formatSlot(targetSlot)}`,
    );
  }

  async function saveKitAs(kit) {
    const targetSlot = await askForTarget('Save to which slot?', kit.slot);
    if (!targetSlot) return;
    await dialogs.promptText({
      ...NAME_FIELD,
      title: 'Name the new kit',
      initialText: kit.name,
      confirmLabel: 'Save',
      async onSubmit(name) {
        await slots.saveKitAs(targetSlot, name, kit);
        notices.showInfo(`Saved in slot ${formatSlot(targetSlot)}`);
      },
    });
  }

  function renameKit({ slot, name }) {
    return dialogs.promptRename({
      ...NAME_FIELD,
      title: 'Rename kit',
      initialText: name,
      onRename: (newName) => slots.renameKit(slot, newName),
    });
  }

  async function resetKit(kit) {
    const isConfirmed = await dialogs.confirm({
      title: 'Reset to factory?',
      message: `${describeLoss(kit)} The factory kit takes its place.`,
      confirmLabel: 'Reset',
    });
    if (isConfirmed) await runAction(() => slots.resetKit(kit.slot), 'Factory kit restored');
  }

  return { selectKit, editKit, copyKit, saveKitAs, renameKit, resetKit };
}
