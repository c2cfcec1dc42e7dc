import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { styled } from 'styled-components/native';
import { colors } from '../../constants/theme.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useEditHistory, useKit } from '../../hooks/stores.js';
import { useAction } from '../../hooks/useAction.js';
import { useHaptics } from '../../hooks/useHaptics.js';
import {
  selectCanSave,
  selectEditCount,
  selectIsEditable,
} from '../../services/kit/kitSelectors.js';
import { Button } from '../common/Button.js';
import { IconButton, SquareButton } from '../common/IconButton.js';
import { Row } from '../common/layout.js';
import { Touchable } from '../common/Touchable.js';
import { Caption, Small } from '../common/typography.js';
import { ChangesDialog } from './ChangesDialog.js';

/** Undo, Redo, Compare, the count of unsaved changes, and Save. */
export function SaveBar() {
  const { editor, slots } = useServices();
  const dialogs = useDialogs();
  const runAction = useAction();
  const playHaptic = useHaptics();
  const isEditable = useKit(selectIsEditable);
  const canSave = useKit(selectCanSave);
  const editCount = useKit(selectEditCount);
  const isComparing = useKit((kit) => kit.isComparing);
  const canUndo = useEditHistory(({ undoSteps }) => undoSteps.length > 0) && isEditable;
  const canRedo = useEditHistory(({ redoSteps }) => redoSteps.length > 0) && isEditable;
  const isSaving = useKit((kit) => kit.activity === 'saving');

  async function saveKit() {
    if (await runAction(() => slots.saveKit())) playHaptic('success');
  }

  return (
    <Row>
      <IconButton
        $isRepeatable
        icon={Undo}
        label="Undo"
        disabled={!canUndo}
        onPress={() => editor.undo()}
      />
      <IconButton
        $isRepeatable
        icon={Redo}
        label="Redo"
        disabled={!canRedo}
        onPress={() => editor.redo()}
      />
      <SquareButton
        aria-label="Compare"
        aria-pressed={isComparing}
        accessibilityState={{ selected: isComparing }}
        $background={isComparing ? colors.accent : colors.control}
        disabled={!canSave}
        onPress={() => editor.toggleCompare()}
      >
        <Small $color={isComparing ? colors.background : colors.text}>A/B</Small>
      </SquareButton>
      <Status>
        {isSaving || editCount === 0 ? (
          <Caption>{isSaving ? 'Saving…' : 'Saved'}</Caption>
        ) : (
          <CountButton onPress={() => dialogs.open(ChangesDialog, { title: 'Unsaved changes' })}>
            <Caption $color={colors.accent} $isCentered>{`${editCount} unsaved`}</Caption>
          </CountButton>
        )}
      </Status>
      <Button label="Save" disabled={!canSave} onPress={saveKit} />
    </Row>
  );
}

const Status = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  width: 84px;
  align-items: flex-end;
`;

const CountButton = styled(Touchable)`
  justify-content: center;
`;
