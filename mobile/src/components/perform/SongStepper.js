import SkipBack from 'lucide-react-native/icons/skip-back';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import { colors } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { usePerform } from '../../hooks/stageStores.js';
import { Fill, Row } from '../common/layout.js';
import { Overline, Title } from '../common/typography.js';
import { StageButton } from './StageButton.js';

/** The next song's title, over Previous and Next. */
export function SongStepper() {
  const { performSession } = useServices();
  const isFirstSong = usePerform(({ songIndex }) => songIndex === 0);
  const nextSong = usePerform(({ songs, songIndex }) => songs[songIndex + 1]);
  return (
    <>
      <Row>
        <Overline $color={colors.accent}>Up next</Overline>
        <Fill>
          <Title numberOfLines={1} $color={nextSong ? colors.text : colors.textMuted}>
            {nextSong?.title ?? 'End of setlist'}
          </Title>
        </Fill>
      </Row>
      <Row>
        <StageButton
          $isRepeatable
          icon={SkipBack}
          label="Previous"
          weight={2}
          disabled={isFirstSong}
          onPress={() => performSession.moveBy(-1)}
        />
        <StageButton
          $isRepeatable
          isPrimary
          icon={SkipForward}
          label="Next"
          weight={3}
          disabled={!nextSong}
          onPress={() => performSession.moveBy(1)}
        />
      </Row>
    </>
  );
}
