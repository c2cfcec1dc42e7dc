import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { UserDataGate } from '../components/common/UserDataGate.js';
import { ImportButton } from '../components/library/ImportButton.js';
import { ImportErrors } from '../components/library/ImportErrors.js';
import { LibraryContent } from '../components/library/LibraryContent.js';
import { spacing } from '../constants/theme.js';

export function LibraryScreen() {
  return (
    <Screen isTab>
      <ScreenHeader isRoot title="Library">
        <ImportButton />
      </ScreenHeader>
      <ImportErrors style={ERRORS_STYLE} />
      <UserDataGate collections={['media']}>
        <LibraryContent />
      </UserDataGate>
    </Screen>
  );
}

const ERRORS_STYLE = { marginHorizontal: spacing.md, marginBottom: spacing.xs };
