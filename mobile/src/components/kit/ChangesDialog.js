import { FlatList } from 'react-native';
import { styled } from 'styled-components/native';
import { PARAMETERS } from '../../constants/parameters.js';
import { colors, spacing } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useCatalog, useKit } from '../../hooks/stores.js';
import { selectIsEditable } from '../../services/kit/kitSelectors.js';
import { formatParameterValue, getFullLabel } from '../../utils/parameterText.js';
import { Button } from '../common/Button.js';
import { Fill, Row } from '../common/layout.js';
import { Body, Caption } from '../common/typography.js';
import { DialogFrame } from '../dialogs/DialogFrame.js';

/** Lists every unsaved change, old and new, each with a button that reverts it. */
export function ChangesDialog({ title, onClose }) {
  const { editor } = useServices();
  const edits = useKit((kit) => kit.edits);
  const savedValues = useKit((kit) => kit.savedValues);
  const isEditable = useKit(selectIsEditable);
  const instrumentsById = useCatalog((catalog) => catalog.instrumentsById);

  function renderChange({ item: id }) {
    const label = getFullLabel(PARAMETERS[id]);
    const format = (value) => formatParameterValue(PARAMETERS[id], value, instrumentsById);
    return (
      <ChangeRow>
        <Fill>
          <Body>{label}</Body>
          <Caption>
            {`${format(savedValues[id])} → `}
            <Caption $color={colors.value}>{format(edits[id])}</Caption>
          </Caption>
        </Fill>
        <Button
          variant="tinted"
          label="Revert"
          aria-label={`Revert ${label}`}
          disabled={!isEditable}
          onPress={() => editor.revertEdit(id)}
        />
      </ChangeRow>
    );
  }

  return (
    <DialogFrame hasList title={title} cancelLabel="Close" onClose={onClose}>
      <FlatList
        data={Object.keys(edits)}
        keyExtractor={(id) => id}
        renderItem={renderChange}
        ListEmptyComponent={<Caption>The kit is just as it was saved.</Caption>}
      />
    </DialogFrame>
  );
}

const ChangeRow = styled(Row)`
  padding: ${spacing.xs}px 0;
`;
