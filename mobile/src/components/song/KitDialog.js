import { SLOT_COUNT } from '../../constants/module.js';
import { useCatalog } from '../../hooks/stores.js';
import { formatSlot } from '../../utils/kitNames.js';
import { Button } from '../common/Button.js';
import { DenseList } from '../common/DenseList.js';
import { SelectableRow } from '../common/SelectableRow.js';
import { Body, Caption } from '../common/typography.js';
import { DialogFrame } from '../dialogs/DialogFrame.js';
import { KitRow } from '../kitList/KitRow.js';

const UNNAMED_SLOTS = Array.from({ length: SLOT_COUNT }, (_, index) => ({ slot: index + 1 }));

/** Closes with a catalog entry, or with `{ slot: null }` for no kit. */
export function KitDialog({ title, selectedSlot, onClose }) {
  const slots = useCatalog((catalog) => catalog.slots);
  const hasNames = slots.length > 0;

  function renderRow(entry) {
    const rowProps = { isSelected: entry.slot === selectedSlot, onPress: () => onClose(entry) };
    if (hasNames) return <KitRow entry={entry} {...rowProps} />;
    return (
      <SelectableRow {...rowProps}>
        <Body>{`Kit ${formatSlot(entry.slot)}`}</Body>
      </SelectableRow>
    );
  }

  return (
    <DialogFrame
      hasList
      title={title}
      actions={
        <Button variant="secondary" label="No kit" onPress={() => onClose({ slot: null })} />
      }
      onClose={onClose}
    >
      {!hasNames && <Caption>Connect the module once to see its kits by name.</Caption>}
      <DenseList
        items={hasNames ? slots : UNNAMED_SLOTS}
        anchorIndex={(selectedSlot ?? 1) - 1}
        contentContainerStyle={null}
        renderRow={renderRow}
      />
    </DialogFrame>
  );
}
