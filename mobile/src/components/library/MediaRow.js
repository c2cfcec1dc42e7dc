import { useNavigation } from '@react-navigation/native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import FileMusic from 'lucide-react-native/icons/file-music';
import { featureColors } from '../../constants/theme.js';
import { formatDuration, formatFileSize } from '../../utils/format.js';
import { IconButton } from '../common/IconButton.js';
import { ListRow } from '../common/ListRow.js';
import { useMediaMenu } from './useMediaMenu.js';

/** A tap opens a chart in the viewer, and a track's menu. */
export function MediaRow({ item }) {
  const navigation = useNavigation();
  const showMenu = useMediaMenu(item);
  const isChart = item.kind === 'pdf';
  return (
    <ListRow
      icon={isChart ? FileMusic : AudioLines}
      color={isChart ? featureColors.library : featureColors.mixer}
      title={item.title}
      subtitle={describeFile(item)}
      onPress={isChart ? () => navigation.navigate('Chart', { chartId: item.id }) : showMenu}
    >
      <IconButton isPlain icon={Ellipsis} label={`More for ${item.title}`} onPress={showMenu} />
    </ListRow>
  );
}

function describeFile({ kind, extension, sizeBytes, durationSec }) {
  const description = `${extension.toUpperCase()} · ${formatFileSize(sizeBytes)}`;
  if (kind === 'pdf') return description;
  return `${description} · ${durationSec ? formatDuration(durationSec) : 'Length unknown'}`;
}
