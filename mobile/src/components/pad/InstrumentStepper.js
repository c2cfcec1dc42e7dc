import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { styled } from 'styled-components/native';
import { useServices } from '../../contexts/ServicesContext.js';
import { useCatalog, useKit, usePadInstrument, usePadInstrumentName } from '../../hooks/stores.js';
import { selectIsEditable } from '../../services/kit/kitSelectors.js';
import { locateInCategory } from '../../utils/instrumentSearch.js';
import { Card } from '../common/Card.js';
import { IconButton } from '../common/IconButton.js';
import { Row } from '../common/layout.js';
import { Touchable } from '../common/Touchable.js';
import { Caption, Strong } from '../common/typography.js';
import { ParameterSlider } from '../controls/ParameterSlider.js';

/** The pad's instrument, with previous and next in its category, and the pad's level. */
export function InstrumentStepper({ padId }) {
  const { sounds } = useServices();
  const navigation = useNavigation();
  const instrument = usePadInstrument(padId);
  const instrumentName = usePadInstrumentName(padId);
  const instruments = useCatalog((catalog) => catalog.instruments);
  const isEditable = useKit(selectIsEditable);
  const { position, count, previousId, nextId } = instrument
    ? locateInCategory(instruments, instrument)
    : {};
  const disabled = !isEditable || !instrument;

  return (
    <Card title="Instrument">
      <Row>
        <IconButton
          $isRepeatable
          icon={ChevronLeft}
          label="Previous instrument"
          disabled={disabled}
          onPress={() => sounds.loadInstrument(padId, previousId)}
        />
        <BrowseButton onPress={() => navigation.navigate('InstrumentPicker', { padId })}>
          <Name $isCentered>{instrumentName}</Name>
          <Caption $isCentered>
            {instrument && `${instrument.category} · ${position} of ${count} · `}
            browse
          </Caption>
        </BrowseButton>
        <IconButton
          $isRepeatable
          icon={ChevronRight}
          label="Next instrument"
          disabled={disabled}
          onPress={() => sounds.loadInstrument(padId, nextId)}
        />
      </Row>
      <ParameterSlider id={`${padId}.level`} />
    </Card>
  );
}

const BrowseButton = styled(Touchable)`
  flex: 1;
  justify-content: center;
`;

const Name = styled(Strong)`
  font-size: 17px;
  line-height: 22px;
`;
