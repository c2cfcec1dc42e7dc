import AudioLines from 'lucide-react-native/icons/audio-lines';
import Metronome from 'lucide-react-native/icons/metronome';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { featureColors } from '../../constants/theme.js';

/** The `icon` and disc `color` of each exercise's ListRow. */
export const EXERCISE_ICONS = {
  tempoCheck: { icon: Metronome, color: featureColors.training },
  gapClick: { icon: VolumeOff, color: featureColors.library },
  speedBuilder: { icon: TrendingUp, color: featureColors.effects },
  dynamics: { icon: AudioLines, color: featureColors.mixer },
};
