import Library from 'lucide-react-native/icons/library';
import { styled } from 'styled-components/native';
import { featureColors } from '../../constants/theme.js';
import { useMediaItems } from '../../hooks/stageStores.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { EmptyState } from '../common/EmptyState.js';
import { Fill } from '../common/layout.js';
import { MediaList } from './MediaList.js';

export function LibraryContent() {
  const { isTablet } = useLayoutSize();
  const charts = useMediaItems('pdf');
  const tracks = useMediaItems('audio');

  if (charts.length + tracks.length === 0) {
    return (
      <EmptyState
        icon={Library}
        color={featureColors.library}
        title="Import a chart or track"
        message="Charts are PDFs. Backing tracks are MP3, WAV or M4A files. Each can be up to 200 MB."
      />
    );
  }

  const chartSection = { title: 'Charts', emptyText: 'No charts yet.', data: charts };
  const trackSection = { title: 'Backing tracks', emptyText: 'No tracks yet.', data: tracks };
  if (!isTablet) return <MediaList sections={[chartSection, trackSection]} />;
  return (
    <Columns>
      <MediaList sections={[chartSection]} />
      <MediaList sections={[trackSection]} />
    </Columns>
  );
}

const Columns = styled(Fill)`
  flex-direction: row;
`;
