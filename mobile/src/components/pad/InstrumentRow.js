import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { createContext, memo, useContext } from 'react';
import { colors, sizes } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useKit, usePreference } from '../../hooks/stores.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { selectIsEditable } from '../../services/kit/kitSelectors.js';
import { getTunedPitch } from '../../utils/pitch.js';
import { IconButton } from '../common/IconButton.js';
import { FILL_STYLE } from '../common/layout.js';
import { SelectableRow } from '../common/SelectableRow.js';
import { Body, Caption } from '../common/typography.js';

// Each keystroke of a search gives every row another instrument. Only the row's text depends on
// which, so it travels through context and the row's views do not render again.
const InstrumentContext = createContext(null);
const NameText = () => useContext(InstrumentContext).name;
const NoteText = () => getTunedPitch(useContext(InstrumentContext), 0)?.noteName;

export const InstrumentRow = memo(function InstrumentRow({ padId, instrument }) {
  const { sounds } = useServices();
  const isLoaded = useKit((kit) => kit.values[`${padId}.instrumentId`] === instrument.id);
  const isEditable = useKit(selectIsEditable);
  const isFavourite = usePreference('favouriteInstrumentIds').includes(instrument.id);
  const loadInstrument = useStableCallback(() => sounds.loadInstrument(padId, instrument.id));
  const toggleFavourite = useStableCallback(() => sounds.toggleFavourite(instrument.id));

  return (
    <InstrumentContext value={instrument}>
      <SelectableRow
        $isRepeatable
        isSelected={isLoaded}
        disabled={!isEditable}
        onPress={loadInstrument}
        actions={
          <IconButton
            isPlain
            icon={Star}
            role="checkbox"
            aria-checked={isFavourite}
            label="Favourite"
            color={isFavourite ? colors.accent : colors.textMuted}
            fill={isFavourite ? colors.accent : undefined}
            onPress={toggleFavourite}
          />
        }
      >
        {isLoaded && <Check size={sizes.icon} color={colors.value} />}
        <Body numberOfLines={1} style={isLoaded ? FILL_STYLE : INDENTED_NAME_STYLE}>
          <NameText />
        </Body>
        <Caption>
          <NoteText />
        </Caption>
      </SelectableRow>
    </InstrumentContext>
  );
});

const INDENTED_NAME_STYLE = { flex: 1, marginLeft: 28 };
