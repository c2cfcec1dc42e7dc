import Play from 'lucide-react-native/icons/play';
import { useDeferredValue } from 'react';
import { usePreference } from '../../hooks/stores.js';
import { getResumeIndex } from '../../utils/setlists.js';
import { Button } from '../common/Button.js';
import { Fill, Row } from '../common/layout.js';
import { Caption } from '../common/typography.js';

/** The Perform button, and the song at which it starts. `onPerform` gets that song's index. */
export function PerformLauncher({ setlistId, songs, onPerform }) {
  // Deferred, because it changes under the Perform screen on every Next.
  const position = useDeferredValue(usePreference('stagePosition'));
  const resumeIndex = getResumeIndex(position, setlistId, songs);
  const verb = resumeIndex > 0 ? 'Continues' : 'Starts';
  return (
    <>
      <Row>
        <Fill>
          <Caption numberOfLines={1}>{`${verb} with ${songs[resumeIndex].title}`}</Caption>
        </Fill>
        {resumeIndex > 0 && (
          <Button variant="link" label="From the top" onPress={() => onPerform(0)} />
        )}
      </Row>
      <Button icon={Play} label="Perform" onPress={() => onPerform(resumeIndex)} />
    </>
  );
}
