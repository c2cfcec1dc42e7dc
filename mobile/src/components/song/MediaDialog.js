import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileMusic from 'lucide-react-native/icons/file-music';
import { useServices } from '../../contexts/ServicesContext.js';
import { useMediaItems } from '../../hooks/stageStores.js';
import { ImportButton } from '../library/ImportButton.js';
import { ImportErrors } from '../library/ImportErrors.js';
import { RecordDialog } from '../setlist/RecordDialog.js';

const KIND_PROPS = {
  pdf: { icon: FileMusic, emptyText: 'There is no chart to add. Import a PDF.' },
  audio: { icon: AudioLines, emptyText: 'There is no track yet. Import an MP3, WAV or M4A file.' },
};

/** Picks or imports a media item of `kind`, and closes with its id. */
export function MediaDialog({ title, kind, excludedIds = [], onClose }) {
  const { importer } = useServices();
  const items = useMediaItems(kind);

  function selectSingleImport([item, ...otherItems]) {
    const hasErrors = importer.store.getState().errors.length > 0;
    if (item.kind === kind && otherItems.length === 0 && !hasErrors) onClose(item.id);
  }

  return (
    <RecordDialog
      {...KIND_PROPS[kind]}
      title={title}
      records={items.filter(({ id }) => !excludedIds.includes(id))}
      actions={<ImportButton onImport={selectSingleImport} />}
      onClose={onClose}
    >
      <ImportErrors />
    </RecordDialog>
  );
}
