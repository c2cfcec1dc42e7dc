import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ScrollContent } from '../components/common/ScrollContent.js';
import { SplitView } from '../components/common/SplitView.js';
import { ExerciseList } from '../components/training/ExerciseList.js';
import { HistoryList } from '../components/training/HistoryList.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';

export function TrainingScreen() {
  const { isTablet } = useLayoutSize();
  const exercises = <ExerciseList />;
  return (
    <Screen>
      <ScreenHeader title="Training" />
      {isTablet ? (
        <SplitView sidebar={<ScrollContent>{exercises}</ScrollContent>}>
          <HistoryList />
        </SplitView>
      ) : (
        <HistoryList header={exercises} />
      )}
    </Screen>
  );
}
