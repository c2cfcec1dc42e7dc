import { useCatalog } from '../../hooks/stores.js';
import { DenseList } from '../common/DenseList.js';
import { DialogFrame } from '../dialogs/DialogFrame.js';
import { KitRow } from './KitRow.js';

/** Picks any slot but `sourceSlot`, and closes with its catalog entry. */
export function SlotDialog({ title, sourceSlot, onClose }) {
  const slots = useCatalog((catalog) => catalog.slots);
  return (
    <DialogFrame hasList title={title} onClose={onClose}>
      <DenseList
        items={slots}
        anchorIndex={sourceSlot}
        contentContainerStyle={null}
        renderRow={(entry) => (
          <KitRow
            entry={entry}
            disabled={entry.slot === sourceSlot}
            onPress={() => onClose(entry)}
          />
        )}
      />
    </DialogFrame>
  );
}
