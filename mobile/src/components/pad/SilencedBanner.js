import VolumeX from 'lucide-react-native/icons/volume-x';
import { useKit, useParameterValue } from '../../hooks/stores.js';
import { isPadSilenced } from '../../utils/values.js';
import { Banner } from '../common/Banner.js';

/** Says why a pad that is being edited makes no sound. */
export function SilencedBanner({ padId }) {
  const isSilenced = useKit((kit) => isPadSilenced(kit.values, padId));
  const isMuted = useParameterValue(`${padId}.mute`) === 1;
  if (!isSilenced) return null;
  const reason = isMuted ? 'it is muted' : 'another pad is soloed';
  return <Banner icon={VolumeX} message={`This pad is silent: ${reason} in the Mixer.`} />;
}
