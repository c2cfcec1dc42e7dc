import { styled } from 'styled-components/native';
import { spacing } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useCatalog } from '../../hooks/stores.js';
import { useParameter } from '../../hooks/useParameter.js';
import { getInstrumentName } from '../../utils/parameterText.js';
import { Button } from '../common/Button.js';
import { Row } from '../common/layout.js';

/** Done, and a one-tap return to the instrument `originalId`. */
export function PickerActions({ padId, originalId, onDone }) {
  const { sounds } = useServices();
  const { value: instrumentId, disabled } = useParameter(`${padId}.instrumentId`);
  const originalName = useCatalog(({ instrumentsById }) =>
    getInstrumentName(instrumentsById, originalId),
  );

  return (
    <Row $gap={spacing.md}>
      <Leading>
        {instrumentId !== originalId && (
          <Button
            variant="link"
            label={`Back to ${originalName}`}
            disabled={disabled}
            onPress={() => sounds.loadInstrument(padId, originalId)}
          />
        )}
      </Leading>
      <Button label="Done" onPress={onDone} />
    </Row>
  );
}

const Leading = styled.View`
  flex-grow: 1;
  flex-shrink: 1;
  align-items: flex-start;
`;
