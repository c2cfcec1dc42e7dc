import Music from 'lucide-react-native/icons/music';
import { Card } from '../components/common/Card.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { GROW_STYLE } from '../components/common/layout.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ScrollContent } from '../components/common/ScrollContent.js';
import { SplitView } from '../components/common/SplitView.js';
import { AddSongButtons } from '../components/setlist/AddSongButtons.js';
import { PerformLauncher } from '../components/setlist/PerformLauncher.js';
import { SongList } from '../components/setlist/SongList.js';
import { useSongActions } from '../components/setlist/useSongActions.js';
import { featureColors, spacing } from '../constants/theme.js';
import { useSetlistSongs } from '../hooks/stageStores.js';
import { useUserData } from '../hooks/stores.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';
import { formatCount } from '../utils/text.js';

export function SetlistScreen({ route }) {
  const { setlistId } = route.params;
  const { isTablet } = useLayoutSize();
  const setlist = useUserData(({ setlists }) => setlists.byId[setlistId]);
  const songs = useSetlistSongs(setlist);
  const actions = useSongActions(setlist);
  const hasSongs = songs.length > 0;

  const songList = <SongList songs={songs} actions={actions} />;
  const launcher = (
    <PerformLauncher setlistId={setlistId} songs={songs} onPerform={actions.performFrom} />
  );
  const sidebar = (
    <ScrollContent>
      <Card title="On stage">{launcher}</Card>
      <AddSongButtons actions={actions} />
    </ScrollContent>
  );

  return (
    <Screen footer={hasSongs && !isTablet && launcher}>
      <ScreenHeader title={setlist.name} overline={formatCount(songs.length, 'song')} />
      {hasSongs && !isTablet && <AddSongButtons actions={actions} style={TOOLBAR_STYLE} />}
      {hasSongs && (isTablet ? <SplitView sidebar={sidebar}>{songList}</SplitView> : songList)}
      {!hasSongs && (
        <ScrollContent contentContainerStyle={GROW_STYLE}>
          <EmptyState
            icon={Music}
            color={featureColors.stage}
            title="Add the first song"
            message="Songs play in the order of this list. Drag them to change it."
          >
            <AddSongButtons actions={actions} style={STRETCH_STYLE} />
          </EmptyState>
        </ScrollContent>
      )}
    </Screen>
  );
}

const TOOLBAR_STYLE = { paddingHorizontal: spacing.md, paddingBottom: spacing.gap };
const STRETCH_STYLE = { alignSelf: 'stretch' };
