import { PADS_BY_ID } from '../../constants/pads.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useKit } from '../../hooks/stores.js';
import { selectIsEditable } from '../../services/kit/kitSelectors.js';
import { prefixFields } from '../../utils/values.js';
import { Button } from '../common/Button.js';

export function PresetButton({ padId, sectionName, presets }) {
  const { editor } = useServices();
  const dialogs = useDialogs();
  const isEditable = useKit(selectIsEditable);

  function showPresets() {
    const title = `${PADS_BY_ID[padId].name} ${sectionName}`;
    const items = presets.map(({ name, description, valuesByField }) => ({
      label: name,
      description,
      onSelect: () => editor.applyChanges(prefixFields(padId, valuesByField), `${title} “${name}”`),
    }));
    dialogs.showMenu({ title, items });
  }

  return (
    <Button
      variant="link"
      label="Starting points"
      aria-label={`Starting points for ${sectionName}`}
      disabled={!isEditable}
      onPress={showPresets}
    />
  );
}
