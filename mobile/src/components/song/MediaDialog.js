import AudioLines from 'lucide-react-native/icons/audio-lines';
import FileMusic from 'lucide-react-native/icons/file-music';
import { useLayoutEffect } from 'react';
import { MEDIA_KIND_NAMES } from '../../constants/stageLimits.js';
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
  const { importer, notices } = useServices();
  const items = useMediaItems(kind);

  // The Library shows the same errors, and neither should show those of the other's import.
  useLayoutEffect(() => {
    importer.clearErrors();
    return () => importer.clearErrors();
  }, [importer]);

  function selectSingleImport([item, ...otherItems]) {
    if (otherItems.length > 0 || importer.store.getState().errors.length > 0) return;
    if (item.kind === kind) onClose(item.id);
    else
      notices.showInfo(
        `“${item.title}” is in the Library, but it is not a ${MEDIA_KIND_NAMES[kind]}.`,
      );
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
