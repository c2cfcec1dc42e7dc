import { useStore } from 'zustand';
import { colors } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useKit } from '../../hooks/stores.js';
import { formatSlot } from '../../utils/kitNames.js';
import { FILL_STYLE } from '../common/layout.js';
import { SelectableRow } from '../common/SelectableRow.js';
import { Body, Caption } from '../common/typography.js';

/** One slot of the module. `entry` comes from the catalog; other props go to SelectableRow. */
export function KitRow({ entry, ...rowProps }) {
  const { drafts } = useServices();
  const { slot, name, isUser } = entry;
  const moduleId = useKit((kit) => kit.moduleId);
  const hasDraft = useStore(drafts.store, () => drafts.hasEdits({ moduleId, slot }));

  return (
    <SelectableRow {...rowProps}>
      <Caption style={SLOT_STYLE}>{formatSlot(slot)}</Caption>
      <Body numberOfLines={2} style={FILL_STYLE}>
        {name}
      </Body>
      {hasDraft && <Caption $color={colors.accent}>Edited</Caption>}
      {!hasDraft && (
        <Caption $color={isUser ? colors.value : colors.textMuted}>
          {isUser ? 'User' : 'Preset'}
        </Caption>
      )}
    </SelectableRow>
  );
}

const SLOT_STYLE = { minWidth: 30 };
