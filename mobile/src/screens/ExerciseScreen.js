import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../components/common/Button.js';
import { EmptyState } from '../components/common/EmptyState.js';
import { GROW_STYLE, Row } from '../components/common/layout.js';
import { ExerciseFrame } from '../components/training/ExerciseFrame.js';
import { ResultBanners } from '../components/training/ResultBanners.js';
import { RunningExercise } from '../components/training/RunningExercise.js';
import { SessionReport } from '../components/training/SessionReport.js';
import { StartButton } from '../components/training/StartButton.js';
import { useServices } from '../contexts/ServicesContext.js';

/** Shows the run in progress, and then its result. */
export function ExerciseScreen({ navigation, route }) {
  const { exerciseId } = route.params;
  const { training } = useServices();
  const { run, result, startError } = useStore(training.store);

  if (run) return <RunningExercise run={run} />;

  const actions = (
    <Row>
      <View style={GROW_STYLE}>
        <StartButton
          variant="secondary"
          label={result ? 'Play again' : 'Try again'}
          onStart={() => training.startExercise(exerciseId, training.getSettings(exerciseId))}
        />
      </View>
      <View style={GROW_STYLE}>
        <Button label="Done" onPress={() => navigation.popTo('Training')} />
      </View>
    </Row>
  );
  return (
    <ExerciseFrame exerciseId={exerciseId} needsModule actions={actions}>
      {result ? (
        <>
          <ResultBanners result={result} />
          <SessionReport session={result.session} />
        </>
      ) : (
        <EmptyState
          icon={TriangleAlert}
          title="The click did not start"
          message={startError.userMessage}
        />
      )}
    </ExerciseFrame>
  );
}
