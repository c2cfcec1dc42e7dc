import Square from 'lucide-react-native/icons/square';
import { useServices } from '../../contexts/ServicesContext.js';
import { useScreenAwake } from '../../hooks/useScreenAwake.js';
import { useStopExerciseOnLeave } from '../../hooks/useStopExerciseOnLeave.js';
import { Button } from '../common/Button.js';
import { CardColumns } from '../common/CardColumns.js';
import { ExerciseFrame } from './ExerciseFrame.js';
import { LastHitCard } from './LastHitCard.js';
import { RunProgressCard } from './RunProgressCard.js';

/** `run` is the ExerciseRun in progress. */
export function RunningExercise({ run }) {
  const { training } = useServices();
  useScreenAwake();
  useStopExerciseOnLeave();
  return (
    <ExerciseFrame
      exerciseId={run.plan.exerciseId}
      actions={<Button icon={Square} label="Stop" onPress={() => training.stopExercise()} />}
    >
      <CardColumns>
        <RunProgressCard run={run} />
        <LastHitCard run={run} />
      </CardColumns>
    </ExerciseFrame>
  );
}
