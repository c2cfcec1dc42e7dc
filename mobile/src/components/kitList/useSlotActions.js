import { useNavigation } from '@react-navigation/native';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { useResolveUnsavedEdits } from '../../hooks/useUnsavedEdits.js';
import { formatSlot, parseKitName } from '../../utils/kitNames.js';
import { SlotDialog } from './SlotDialog.js';

/** Slot operations with their questions and messages. Each takes a kit's `{ slot, name }`. */
export function useSlotActions() {
  const { slots, buffer, drafts } = useServices();
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const runAction = useAction();
  const resolveUnsavedEdits = useResolveUnsavedEdits();

  function describeLoss({ slot, name }) {
    const hasEdits = drafts.hasEdits({ moduleId: buffer.store.getState().moduleId, slot });
    const edits = hasEdits ? ', with its unsaved edits,' : '';
    return `${name} in slot ${formatSlot(slot)}${edits} will be lost.`;
  }

  function askForName(title, initialText, confirmLabel) {
    const field = { label: 'Kit name', initialText, parse: parseKitName };
    return dialogs.promptText({ title, confirmLabel, ...field });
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

  async function saveKitAs({ slot, name }) {
    const targetSlot = await askForTarget('Save to which slot?', slot);
    const newName = targetSlot && (await askForName('Name the new kit', name, 'Save'));
    if (!newName) return;
    await runAction(
      () => slots.saveKitAs(targetSlot, newName, slot),
      `Saved in slot ${formatSlot(targetSlot)}`,
    );
  }

  async function renameKit({ slot, name }) {
    const newName = await askForName('Rename kit', name, 'Rename');
    if (newName && newName !== name) await runAction(() => slots.renameKit(slot, newName));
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
