import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useServices } from '../../contexts/ServicesContext.js';
import { useMediaItem, useTrackPlayer } from '../../hooks/stageStores.js';
import { formatDuration } from '../../utils/format.js';
import { StageButton } from './StageButton.js';

export function TrackButton({ song }) {
  const { trackPlayer } = useServices();
  const isPlaying = useTrackPlayer((player) => player.isPlaying);
  const elapsed = useTrackPlayer(({ positionSec }) => formatDuration(Math.floor(positionSec)));
  const durationSec = useMediaItem(song.trackId)?.durationSec;
  return (
    <StageButton
      icon={isPlaying ? Square : Play}
      label={isPlaying ? 'Stop track' : 'Play track'}
      detail={durationSec ? `${elapsed} / ${formatDuration(durationSec)}` : elapsed}
      onPress={() => (isPlaying ? trackPlayer.stop() : trackPlayer.play(song))}
    />
  );
}
