import { ChartPager } from '../components/chart/ChartPager.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useMediaItem } from '../hooks/stageStores.js';
import { useAction } from '../hooks/useAction.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';
import { useScreenAwake } from '../hooks/useScreenAwake.js';

export function ChartScreen({ route }) {
  const { chartId } = route.params;
  const { library } = useServices();
  const runAction = useAction();
  const { title, lastPage } = useMediaItem(chartId);
  const { isShort } = useLayoutSize();
  useScreenAwake();

  return (
    <Screen>
      <ScreenHeader title={title} overline="Chart" />
      <ChartPager
        chartIds={[chartId]}
        initialPage={lastPage}
        hasSideControls={isShort}
        onPageChange={(page) => runAction(() => library.setLastPage(chartId, page))}
      />
    </Screen>
  );
}
