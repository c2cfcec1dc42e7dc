import { VOLUME_RANGE } from '../../constants/songSettings.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useSongField } from '../../hooks/stageStores.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Caption } from '../common/typography.js';
import { AttachmentRow } from './AttachmentRow.js';
import { MediaDialog } from './MediaDialog.js';
import { SongSlider } from './SongSlider.js';

export function BackingTrackCard({ draft }) {
  const dialogs = useDialogs();
  const { value: trackId, setValue: setTrackId } = useSongField(draft, 'trackId');

  async function chooseTrack() {
    const chosenId = await dialogs.open(MediaDialog, { title: 'Choose track', kind: 'audio' });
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
