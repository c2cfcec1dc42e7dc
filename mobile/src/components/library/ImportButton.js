import Plus from 'lucide-react-native/icons/plus';
import { useServices } from '../../contexts/ServicesContext.js';
import { useImporter } from '../../hooks/stageStores.js';
import { formatCount } from '../../utils/text.js';
import { Button } from '../common/Button.js';

/** Opens the system's file picker. `onImport` gets the media items that were added, if any. */
export function ImportButton({ onImport }) {
  const { importer, notices } = useServices();
  const isImporting = useImporter((state) => state.isImporting);

  async function importFiles() {
    const items = await importer.importFromPicker();
    if (items.length === 0) return;
    notices.showInfo(`${formatCount(items.length, 'file')} imported`);
    onImport?.(items);
  }

  return (
    <Button
      icon={Plus}
      label={isImporting ? 'Importing…' : 'Import'}
      isBusy={isImporting}
      onPress={importFiles}
    />
  );
}
