import ListPlus from 'lucide-react-native/icons/list-plus';
import Music from 'lucide-react-native/icons/music';
import { Button } from '../components/common/Button.js';
import { Card } from '../components/common/Card.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { IconButton } from '../components/common/IconButton.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ScrollContent } from '../components/common/ScrollContent.js';
import { SplitView } from '../components/common/SplitView.js';
import { PerformLauncher } from '../components/setlist/PerformLauncher.js';
import { SongList } from '../components/setlist/SongList.js';
import { useSongActions } from '../components/setlist/useSongActions.js';
import { featureColors } from '../constants/theme.js';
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
    </ScrollContent>
  );

  return (
    <Screen footer={hasSongs && !isTablet && launcher}>
      <ScreenHeader title={setlist.name} overline={formatCount(songs.length, 'song')}>
        <Button variant="tinted" label="Add song" onPress={actions.addNewSong} />
        <IconButton
          isPlain
          icon={ListPlus}
          label="Reuse a song"
          onPress={actions.addExistingSong}
        />
      </ScreenHeader>
      {hasSongs && (isTablet ? <SplitView sidebar={sidebar}>{songList}</SplitView> : songList)}
      {!hasSongs && (
        <EmptyState
          icon={Music}
          color={featureColors.stage}
          title="Add the first song"
          message="Songs play in the order of this list. Drag them to change it."
        />
      )}
    </Screen>
  );
}
