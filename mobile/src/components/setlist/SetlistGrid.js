import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ListMusic from 'lucide-react-native/icons/list-music';
import { FlatList } from 'react-native';
import { styled } from 'styled-components/native';
import { featureColors, spacing } from '../../constants/theme.js';
import { useUserData } from '../../hooks/stores.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { listSongs } from '../../utils/setlists.js';
import { formatCount } from '../../utils/text.js';
import { sortByText } from '../../utils/titles.js';
import { EmptyState } from '../common/EmptyState.js';
import { IconButton } from '../common/IconButton.js';
import { GROW_STYLE } from '../common/layout.js';
import { ListRow } from '../common/ListRow.js';

/** Every setlist by name. `actions` is the result of useSetlistActions. */
export function SetlistGrid({ actions }) {
  const columnCount = useLayoutSize().isTablet ? 2 : 1;
  const setlistsById = useUserData(({ setlists }) => setlists.byId);
  const songsById = useUserData(({ songs }) => songs.byId);
  const setlists = sortByText(Object.values(setlistsById), 'name');

  if (setlists.length === 0) {
    return (
      <EmptyState
        icon={ListMusic}
        color={featureColors.stage}
        title="Create your first setlist"
        message="Give each song its kit, click, charts and backing track. On stage, one tap loads them."
      />
    );
  }

  const renderItem = ({ item: setlist }) => (
    <Cell style={{ width: `${100 / columnCount}%` }}>
      <ListRow
        icon={ListMusic}
        color={featureColors.stage}
        title={setlist.name}
        subtitle={formatCount(listSongs(setlist, songsById).length, 'song')}
        style={GROW_STYLE}
        onPress={() => actions.openSetlist(setlist.id)}
      >
        <IconButton
          isPlain
          icon={Ellipsis}
          label={`More for ${setlist.name}`}
          onPress={() => actions.showMenu(setlist)}
        />
      </ListRow>
    </Cell>
  );

  return (
    <FlatList
      // A FlatList cannot change its number of columns.
      key={columnCount}
      numColumns={columnCount}
      data={setlists}
      renderItem={renderItem}
      contentContainerStyle={CONTENT_STYLE}
    />
  );
}

const CONTENT_STYLE = { paddingHorizontal: spacing.gap, paddingBottom: spacing.gap };

const Cell = styled.View`
  padding: ${spacing.xs}px;
`;
