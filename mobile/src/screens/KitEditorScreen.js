import { useIsFocused } from '@react-navigation/native';
import { Button } from '../components/common/Button.js';
import { SplitView } from '../components/common/SplitView.js';
import { KitMenuButton } from '../components/kit/KitMenuButton.js';
import { KitOverview } from '../components/kit/KitOverview.js';
import { KitScreenFrame } from '../components/kit/KitScreenFrame.js';
import { TuneTomsDialog } from '../components/kit/TuneTomsDialog.js';
import { PadPane } from '../components/pad/PadPane.js';
import { useDialogs } from '../contexts/DialogContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useCatalog, useKit } from '../hooks/stores.js';
import { useBackgroundSteps } from '../hooks/useBackgroundSteps.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';
import { useStrikeToSelect } from '../hooks/useStrikeToSelect.js';
import { useUnsavedEditsGuard } from '../hooks/useUnsavedEdits.js';
import { selectIsEditable } from '../services/kit/kitSelectors.js';
import { formatSlot } from '../utils/kitNames.js';

export function KitEditorScreen({ navigation }) {
  const { padSelection } = useServices();
  const dialogs = useDialogs();
  const { isTablet } = useLayoutSize();
  const name = useKit((kit) => kit.name);
  const overline = useKit(
    (kit) => `Kit ${formatSlot(kit.slot)} · ${kit.isUser ? 'User' : 'Preset'}`,
  );
  const isEditable = useKit(selectIsEditable);
  const hasInstruments = useCatalog(({ instruments }) => instruments.length > 0);
  useUnsavedEditsGuard();
  useStrikeToSelect();
  const isFocused = useIsFocused();
  useBackgroundSteps(() => [() => navigation.preload('Pad')], isFocused && !isTablet);

  function openPad(padId) {
    padSelection.selectPad(padId);
    if (!isTablet) navigation.navigate('Pad');
  }

  const tuneTomsButton = (
    <Button
      variant="tinted"
      label="Tune toms"
      disabled={!isEditable || !hasInstruments}
      onPress={() => dialogs.open(TuneTomsDialog, { title: 'Tune toms' })}
    />
  );

  return (
    <KitScreenFrame
      title={name}
      overline={overline}
      action={tuneTomsButton}
      menu={<KitMenuButton />}
    >
      {isTablet ? (
        <SplitView sidebar={<KitOverview onOpenPad={openPad} />}>
          <PadPane />
        </SplitView>
      ) : (
        <KitOverview onOpenPad={openPad} />
      )}
    </KitScreenFrame>
  );
}
