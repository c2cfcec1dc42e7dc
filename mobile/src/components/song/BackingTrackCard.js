import AudioLines from 'lucide-react-native/icons/audio-lines';
import { VOLUME_RANGE } from '../../constants/songSettings.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useMediaItems, useSongField } from '../../hooks/stageStores.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Caption } from '../common/typography.js';
import { RecordDialog } from '../setlist/RecordDialog.js';
import { AttachmentRow } from './AttachmentRow.js';
import { SongSlider } from './SongSlider.js';

export function BackingTrackCard({ draft }) {
  const dialogs = useDialogs();
  const { value: trackId, setValue: setTrackId } = useSongField(draft, 'trackId');
  const tracks = useMediaItems('audio');

  async function chooseTrack() {
    const chosenId = await dialogs.open(RecordDialog, {
      title: 'Choose track',
      icon: AudioLines,
      records: tracks,
      emptyText: 'There is no track to choose. Import MP3, WAV or M4A files in the Library first.',
    });
    if (chosenId) setTrackId(chosenId);
  }

  return (
    <Card
      title="Backing track"
      accessory={<Button variant="link" label="Choose track" onPress={chooseTrack} />}
    >
      {trackId ? (
        <>
          <AttachmentRow mediaId={trackId} onRemove={() => setTrackId(null)} />
          <SongSlider draft={draft} field="trackVolume" label="Track volume" range={VOLUME_RANGE} />
        </>
      ) : (
        <Caption>No track yet.</Caption>
      )}
    </Card>
  );
}
