import Drum from 'lucide-react-native/icons/drum';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useSongField } from '../../hooks/stageStores.js';
import { useKitLabel } from '../../hooks/useKitLabel.js';
import { Card } from '../common/Card.js';
import { ListRow } from '../common/ListRow.js';
import { TextField } from '../common/TextField.js';
import { KitDialog } from './KitDialog.js';

export function SongBasicsCard({ draft, isNew }) {
  const dialogs = useDialogs();
  const title = useSongField(draft, 'title');
  const notes = useSongField(draft, 'notes');
  const selectedSlot = useSongField(draft, 'kitSlot').value;
  const kitLabel = useKitLabel(selectedSlot);

  async function chooseKit() {
    const entry = await dialogs.open(KitDialog, { title: 'Choose kit', selectedSlot });
    if (entry) draft.setKit(entry);
  }

  return (
    <Card title="Song">
      <TextField
        label="Title"
        value={title.value}
        error={title.error}
        onChangeText={title.setValue}
        autoFocus={isNew}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <TextField
        label="Notes"
        value={notes.value}
        error={notes.error}
        onChangeText={notes.setValue}
        multiline
        style={NOTES_STYLE}
      />
      <ListRow icon={Drum} title={kitLabel} subtitle="Choose kit" onPress={chooseKit} />
    </Card>
  );
}

// Longer notes scroll inside the field, so that the caret stays above the keyboard.
const NOTES_STYLE = { maxHeight: 132, verticalAlign: 'top' };
