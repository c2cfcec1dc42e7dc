import { MISS_THRESHOLD_MS } from '../../constants/exercises.js';
import { formatVelocityBand } from '../../utils/trainingText.js';
import { Card } from '../common/Card.js';
import { GROW_STYLE } from '../common/layout.js';
import { Caption } from '../common/typography.js';
import { AccuracyGraph } from './AccuracyGraph.js';

export function AccuracyCard({ session }) {
  const { graph, velocityBand } = session;
  const hasPoints = graph.some((value) => value !== null);
  return (
    <Card title="Accuracy" style={GROW_STYLE}>
      <AccuracyGraph points={graph} velocityBand={velocityBand} />
      <Caption>{hasPoints ? describeGraph(session) : explainEmptyGraph(session)}</Caption>
    </Card>
  );
}

function describeGraph({ velocityBand }) {
  return velocityBand
    ? `Your velocity from start to finish. The target was ${formatVelocityBand(velocityBand)}.`
    : `Your timing from start to finish. More than ${MISS_THRESHOLD_MS} ms off is a miss.`;
}

function explainEmptyGraph({ hits }) {
  return hits === 0
    ? 'No hits were counted. Play one of the pads in use after the countdown.'
    : 'This run was saved without a graph.';
}
