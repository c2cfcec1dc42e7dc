import { colors, sizes } from '../../constants/theme.js';
import { DenseList } from '../common/DenseList.js';
import { FILL_STYLE } from '../common/layout.js';
import { SelectableRow } from '../common/SelectableRow.js';
import { Body } from '../common/typography.js';
import { DialogFrame } from '../dialogs/DialogFrame.js';

/**
 * Picks a song or media item from `records` by its title, and closes with its id.
 * `children` go above the list.
 */
export function RecordDialog({
  title,
  icon: Icon,
  records,
  emptyText,
  actions,
  onClose,
  children,
}) {
  return (
    <DialogFrame hasList title={title} actions={actions} onClose={onClose}>
      {children}
      <DenseList
        items={records}
        anchorIndex={0}
        contentContainerStyle={null}
        ListEmptyComponent={<Body $color={colors.textSoft}>{emptyText}</Body>}
        renderRow={(record) => (
          <SelectableRow onPress={() => onClose(record.id)}>
            <Icon size={sizes.icon} color={colors.primaryText} />
            <Body numberOfLines={1} ellipsizeMode="middle" style={FILL_STYLE}>
              {record.title}
            </Body>
          </SelectableRow>
        )}
      />
    </DialogFrame>
  );
}
