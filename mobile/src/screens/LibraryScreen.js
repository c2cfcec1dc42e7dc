import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../components/common/Button.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { UserDataGate } from '../components/common/UserDataGate.js';
import { ImportErrors } from '../components/library/ImportErrors.js';
import { LibraryContent } from '../components/library/LibraryContent.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useImporter } from '../hooks/stageStores.js';
import { formatCount } from '../utils/text.js';

export function LibraryScreen() {
  const { importer, notices } = useServices();
  const isImporting = useImporter((state) => state.isImporting);

  async function importFiles() {
    const items = await importer.importFromPicker();
    if (items.length > 0) notices.showInfo(`${formatCount(items.length, 'file')} imported`);
  }

  return (
    <Screen isTab>
      <ScreenHeader isRoot title="Library">
        <Button
          icon={Plus}
          label={isImporting ? 'Importing…' : 'Import'}
          isBusy={isImporting}
          onPress={importFiles}
        />
      </ScreenHeader>
      <ImportErrors />
      <UserDataGate collections={['media']}>
        <LibraryContent />
      </UserDataGate>
    </Screen>
  );
}
