import { Button } from '../components/common/Button.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { UserDataGate } from '../components/common/UserDataGate.js';
import { SetlistGrid } from '../components/setlist/SetlistGrid.js';
import { useSetlistActions } from '../components/setlist/useSetlistActions.js';
import { STAGE_COLLECTIONS } from '../services/stage/SetlistService.js';

export function OnStageScreen() {
  const actions = useSetlistActions();
  return (
    <Screen isTab>
      <ScreenHeader isRoot title="On Stage">
        <Button label="New setlist" onPress={actions.createSetlist} />
      </ScreenHeader>
      <UserDataGate collections={STAGE_COLLECTIONS}>
        <SetlistGrid actions={actions} />
      </UserDataGate>
    </Screen>
  );
}
