import ListMusic from 'lucide-react-native/icons/list-music';
import { Banner } from '../components/common/Banner.js';
import { Button } from '../components/common/Button.js';
import { Column, Fill, Panes } from '../components/common/layout.js';
import { Screen } from '../components/common/Screen.js';
import { HeaderButtons, ScreenHeader } from '../components/common/ScreenHeader.js';
import { ScrollContent } from '../components/common/ScrollContent.js';
import { BackingTrackCard } from '../components/song/BackingTrackCard.js';
import { ChartsCard } from '../components/song/ChartsCard.js';
import { ClickCard } from '../components/song/ClickCard.js';
import { SongBasicsCard } from '../components/song/SongBasicsCard.js';
import { useSongEditor } from '../components/song/useSongEditor.js';
import { useUserData } from '../hooks/stores.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';

export function SongEditorScreen({ navigation, route }) {
  const { setlistId, songId } = route.params;
  const { isTablet } = useLayoutSize();
  const { draft, saveSong } = useSongEditor({ setlistId, songId });
  const setlistName = useUserData(({ setlists }) => setlists.byId[setlistId].name);
  const setlistCount = useUserData(
    ({ setlists }) =>
      Object.values(setlists.byId).filter(({ songIds }) => songIds.includes(songId)).length,
  );

  async function saveAndClose() {
    // After a double tap, the screen has already closed when the second save ends.
    if ((await saveSong()) && navigation.isFocused()) navigation.goBack();
  }

  const saveButton = <Button label="Save" onPress={saveAndClose} />;
  const clickCard = <ClickCard draft={draft} />;

  return (
    <Screen footer={!isTablet && saveButton}>
      <ScreenHeader title={songId ? 'Edit song' : 'New song'} overline={setlistName}>
        {isTablet && <HeaderButtons>{saveButton}</HeaderButtons>}
      </ScreenHeader>
      <ScrollContent isWide={isTablet}>
        {setlistCount > 1 && (
          <Banner
            icon={ListMusic}
            message={`This song is in ${setlistCount} setlists. Changes apply to each of them.`}
          />
        )}
        <Panes>
          <Fill>
            <Column>
              <SongBasicsCard draft={draft} isNew={!songId} />
              {!isTablet && clickCard}
              <ChartsCard draft={draft} />
              <BackingTrackCard draft={draft} />
            </Column>
          </Fill>
          {isTablet && <Fill>{clickCard}</Fill>}
        </Panes>
      </ScrollContent>
    </Screen>
  );
}
