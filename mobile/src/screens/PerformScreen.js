import FileMusic from 'lucide-react-native/icons/file-music';
import { useDeferredValue } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { styled } from 'styled-components/native';
import { ChartPager } from '../components/chart/ChartPager.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { Column, Fill, FILL_STYLE } from '../components/common/layout.js';
import { Screen } from '../components/common/Screen.js';
import { SongHeading } from '../components/perform/SongHeading.js';
import { SongPanel } from '../components/perform/SongPanel.js';
import { SongStepper } from '../components/perform/SongStepper.js';
import { colors, spacing } from '../constants/theme.js';
import { useServices } from '../contexts/ServicesContext.js';
import { usePerform } from '../hooks/stageStores.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';
import { useOnLeave } from '../hooks/useOnLeave.js';
import { useScreenAwake } from '../hooks/useScreenAwake.js';

const LANDSCAPE_PANE_FRACTION = 0.46;

/** The chart is under the song in portrait, and beside it at full height in landscape. */
export function PerformScreen() {
  const { performSession } = useServices();
  const { width, height } = useWindowDimensions();
  const { isTablet, isShort } = useLayoutSize();
  const song = usePerform(({ songs, songIndex }) => songs[songIndex]);
  // A chart takes longer than a frame to open anyway, so the title and tempo do not wait for it.
  const chartSong = useDeferredValue(song);
  const isLandscape = width > height;
  const hasChart = chartSong.chartIds.length > 0;
  const isCompact = hasChart && !isLandscape;
  const paneWidth = isLandscape ? width * LANDSCAPE_PANE_FRACTION : width;
  useScreenAwake();
  useOnLeave(() => performSession.end());

  return (
    <Screen footer={!isLandscape && <SongStepper />}>
      <Layout $isLandscape={isLandscape}>
        <View style={[{ maxWidth: paneWidth }, !isCompact && FILL_STYLE]}>
          <SongHeading song={song} width={paneWidth} />
          <SongPanel song={song} isCompact={isCompact} />
          {isLandscape && (
            <StepperBox $gap={spacing.sm}>
              <SongStepper />
            </StepperBox>
          )}
        </View>
        {hasChart && (
          <ChartPager
            key={chartSong.id}
            hasTitle
            hasSideControls={!isTablet || isShort}
            chartIds={chartSong.chartIds}
          />
        )}
        {!hasChart && isLandscape && (
          <Fill>
            <EmptyState icon={FileMusic} color={colors.control} title="No chart for this song" />
          </Fill>
        )}
      </Layout>
    </Screen>
  );
}

const Layout = styled(Fill)`
  flex-direction: ${({ $isLandscape }) => ($isLandscape ? 'row' : 'column')};
`;

const StepperBox = styled(Column)`
  padding: ${spacing.xs}px ${spacing.md}px ${spacing.sm}px;
`;
