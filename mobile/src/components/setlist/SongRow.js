import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Play from 'lucide-react-native/icons/play';
import Trash from 'lucide-react-native/icons/trash';
import { styled } from 'styled-components/native';
import { colors, radii, spacing } from '../../constants/theme.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useKitLabel } from '../../hooks/useKitLabel.js';
import { IconButton } from '../common/IconButton.js';
import { ListRow } from '../common/ListRow.js';

/** `row` is `{ song, index, previousSong, nextSong }`, and `actions` comes from useSongActions. */
export function SongRow({ row, actions, isDragging, onDragStart }) {
  const { song, index, previousSong, nextSong } = row;
  const dialogs = useDialogs();
  const kitLabel = useKitLabel(song.kitSlot);

  function showMenu() {
    // prettier-ignore
    const items = [
      { label: 'Perform from here', icon: Play, onSelect: () => actions.performFrom(index) },
      { label: 'Move up', icon: ArrowUp, disabled: !previousSong, onSelect: () => actions.moveSong(song, previousSong) },
      { label: 'Move down', icon: ArrowDown, disabled: !nextSong, onSelect: () => actions.moveSong(song, nextSong) },
      { label: 'Remove', icon: Trash, isDestructive: true, onSelect: () => actions.removeSong(song) },
    ];
    dialogs.showMenu({ title: song.title, items });
  }

  return (
    <Cell $isDragging={isDragging}>
      <ListRow
        title={`${index + 1}. ${song.title}`}
        subtitle={`${song.tempoBpm} BPM · ${kitLabel}`}
        onPress={() => actions.editSong(song.id)}
      >
        <IconButton isPlain icon={Ellipsis} label={`More for ${song.title}`} onPress={showMenu} />
        <IconButton
          isPlain
          icon={GripVertical}
          color={colors.textMuted}
          label={`Drag ${song.title}`}
          tabIndex={-1}
          // A delayed press would start the drag after a quick tap has already ended.
          delayPressIn={0}
          onPressIn={onDragStart}
          style={HANDLE_STYLE}
        />
      </ListRow>
    </Cell>
  );
}

const HANDLE_STYLE = { touchAction: 'none' };

const Cell = styled.View`
  margin-bottom: ${spacing.sm}px;
  border-radius: ${radii.lg}px;
  background-color: ${({ $isDragging }) => ($isDragging ? colors.dialog : 'transparent')};
`;
