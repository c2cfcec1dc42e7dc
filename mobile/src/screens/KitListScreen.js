import { DenseList } from '../components/common/DenseList.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { Fill } from '../components/common/layout.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { KitBanners } from '../components/kit/KitBanners.js';
import { NoKitState } from '../components/kit/NoKitState.js';
import { KitListRow } from '../components/kitList/KitListRow.js';
import { useSlotActions } from '../components/kitList/useSlotActions.js';
import { useCatalog, useKit } from '../hooks/stores.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';

export function KitListScreen() {
  const { isTablet } = useLayoutSize();
  const slots = useCatalog((catalog) => catalog.slots);
  const activeSlot = useKit((kit) => kit.slot);
  const isOnline = useKit((kit) => kit.isOnline);
  const actions = useSlotActions();
  const columnCount = isTablet ? 2 : 1;

  function renderRow(entry) {
    const row = <KitListRow entry={entry} actions={actions} />;
    return isTablet ? <Fill>{row}</Fill> : row;
  }

  return (
    <Screen isTab>
      <ScreenHeader isRoot title="Kits" />
      <KitBanners />
      <DenseList
        // A FlatList cannot change its number of columns.
        key={columnCount}
        columnCount={columnCount}
        items={slots}
        anchorIndex={activeSlot - 1}
        scrollKey={slots.length}
        renderRow={renderRow}
        ListEmptyComponent={isOnline ? <EmptyState title="Reading kit names" /> : <NoKitState />}
      />
    </Screen>
  );
}
