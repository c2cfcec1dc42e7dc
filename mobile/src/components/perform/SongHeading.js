import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { styled } from 'styled-components/native';
import { colors, spacing } from '../../constants/theme.js';
import { usePerform } from '../../hooks/stageStores.js';
import { useKitLabel } from '../../hooks/useKitLabel.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { getBeatsPerBar } from '../../utils/setlists.js';
import { IconButton } from '../common/IconButton.js';
import { Fill, Row } from '../common/layout.js';
import { Display, Headline, Overline, Title } from '../common/typography.js';
import { BeatIndicator } from './BeatIndicator.js';

/** The average width of a character in the Display style. */
const DISPLAY_CHARACTER_WIDTH = 28;
/** What the Back button and the padding take from the title's width. */
const TITLE_INSET = 72;
/** How many lines' worth of text fits on two, which break between words. */
const TWO_LINE_CAPACITY = 1.7;

/**
 * Back, the position in the setlist, and the song's kit, title, tempo and beat. The title takes the
 * largest style if it fits `width` on one line, or on two on a large tablet.
 */
export function SongHeading({ song, width }) {
  const navigation = useNavigation();
  const position = usePerform(({ songs, songIndex }) => `${songIndex + 1} of ${songs.length}`);
  const kitLabel = useKitLabel(song.kitSlot);
  const { isLargeTablet } = useLayoutSize();
  const maxTextWidth = (width - TITLE_INSET) * (isLargeTablet ? TWO_LINE_CAPACITY : 1);
  const isTitleShort = song.title.length * DISPLAY_CHARACTER_WIDTH <= maxTextWidth;
  const SongTitle = isTitleShort ? Display : Headline;
  return (
    <Box>
      <TitleRow $gap={spacing.xs}>
        <IconButton isPlain icon={ChevronLeft} label="Back" onPress={() => navigation.goBack()} />
        <Fill>
          <Overline numberOfLines={1}>{`${position} · ${kitLabel}`}</Overline>
          <SongTitle role="heading" numberOfLines={2} adjustsFontSizeToFit minimumFontScale={0.7}>
            {song.title}
          </SongTitle>
        </Fill>
      </TitleRow>
      <Row $gap={spacing.gap}>
        <Headline $color={colors.value}>{`${song.tempoBpm} BPM`}</Headline>
        <Title $color={colors.textSoft}>{song.timeSig}</Title>
        <Fill>
          <BeatIndicator beatsPerBar={getBeatsPerBar(song.timeSig)} />
        </Fill>
      </Row>
    </Box>
  );
}

const Box = styled.View`
  padding: ${spacing.sm}px ${spacing.md}px;
`;

const TitleRow = styled(Row)`
  align-items: flex-start;
  margin-left: ${-spacing.sm}px;
`;
