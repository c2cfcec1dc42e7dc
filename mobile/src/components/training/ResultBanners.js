import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { MIN_SESSION_SEC } from '../../constants/exercises.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';

/** Says why a run ended early, or is not in the history. */
export function ResultBanners({ result: { isLinkLost, saveStatus } }) {
  const { training } = useServices();
  return (
    <>
      {isLinkLost && (
        <Banner icon={TriangleAlert} message="The run stopped when the connection dropped." />
      )}
      {saveStatus === 'tooShort' && (
        <Banner icon={TriangleAlert} message={`Runs under ${MIN_SESSION_SEC} s are not saved.`} />
      )}
      {saveStatus === 'failed' && (
        <Banner icon={TriangleAlert} tone="error" message="This run could not be saved.">
          <Button variant="link" label="Save again" onPress={() => training.saveResult()} />
        </Banner>
      )}
    </>
  );
}
