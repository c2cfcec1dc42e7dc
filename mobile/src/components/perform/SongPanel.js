import Metronome from 'lucide-react-native/icons/metronome';
import Square from 'lucide-react-native/icons/square';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';
import { spacing } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useSongClick } from '../../hooks/stageStores.js';
import { Row } from '../common/layout.js';
import { Body } from '../common/typography.js';
import { ModuleNotice } from './ModuleNotice.js';
import { StageButton } from './StageButton.js';
import { TrackButton } from './TrackButton.js';

/** The click and track buttons, the module notice and the notes. `isCompact` leaves room for a chart. */
export function SongPanel({ song, isCompact }) {
  const { performSession } = useServices();
  const isClickOn = useSongClick(({ beatIndex }) => beatIndex !== null);
  return (
    <ScrollView
      style={[PANEL_STYLE, isCompact && COMPACT_STYLE]}
      contentContainerStyle={CONTENT_STYLE}
    >
      <Row>
        <StageButton
          icon={isClickOn ? Square : Metronome}
          label={isClickOn ? 'Stop click' : 'Start click'}
          onPress={() => performSession.toggleClick()}
        />
        {song.trackId && <TrackButton song={song} />}
      </Row>
      <ModuleNotice song={song} />
      {song.notes !== '' && <Notes>{song.notes}</Notes>}
    </ScrollView>
  );
}

const PANEL_STYLE = { marginBottom: spacing.sm };
const COMPACT_STYLE = { flexGrow: 0, maxHeight: 192 };
const CONTENT_STYLE = { gap: spacing.sm, paddingHorizontal: spacing.md };

const Notes = styled(Body)`
  font-size: 18px;
  line-height: 24px;
`;
