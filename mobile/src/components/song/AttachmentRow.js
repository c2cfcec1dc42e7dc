import ArrowUp from 'lucide-react-native/icons/arrow-up';
import X from 'lucide-react-native/icons/x';
import { useMediaItem } from '../../hooks/stageStores.js';
import { IconButton } from '../common/IconButton.js';
import { Fill, Row } from '../common/layout.js';
import { Strong } from '../common/typography.js';

/** A song's chart or track. It can be moved up if `onMoveUp` is given. */
export function AttachmentRow({ mediaId, onMoveUp, onRemove }) {
  const title = useMediaItem(mediaId)?.title ?? 'Missing file';
  return (
    <Row>
      <Fill>
        <Strong numberOfLines={2}>{title}</Strong>
      </Fill>
      {onMoveUp && <IconButton icon={ArrowUp} label={`Move ${title} up`} onPress={onMoveUp} />}
      <IconButton icon={X} label={`Remove ${title}`} onPress={onRemove} />
    </Row>
  );
}
