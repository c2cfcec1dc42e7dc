import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { memo } from 'react';
import { colors, sizes } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useKit, usePreference } from '../../hooks/stores.js';
import { selectIsEditable } from '../../services/kit/kitSelectors.js';
import { getTunedPitch } from '../../utils/pitch.js';
import { IconButton } from '../common/IconButton.js';
import { SelectableRow } from '../common/SelectableRow.js';
import { Body, Caption } from '../common/typography.js';

export const InstrumentRow = memo(function InstrumentRow({ padId, instrument }) {
  const { sounds } = useServices();
  const { id, name } = instrument;
  const isLoaded = useKit((kit) => kit.values[`${padId}.instrumentId`] === id);
  const isEditable = useKit(selectIsEditable);
  const isFavourite = usePreference('favouriteInstrumentIds').includes(id);

  return (
    <SelectableRow
      isSelected={isLoaded}
      disabled={!isEditable}
      onPress={() => sounds.loadInstrument(padId, id)}
      actions={
        <IconButton
          isPlain
          icon={Star}
          role="checkbox"
          aria-checked={isFavourite}
          label={`Favourite ${name}`}
          color={isFavourite ? colors.accent : colors.textMuted}
          fill={isFavourite ? colors.accent : undefined}
          onPress={() => sounds.toggleFavourite(id)}
        />
      }
    >
      {isLoaded && <Check size={sizes.icon} color={colors.value} />}
      <Body numberOfLines={1} style={isLoaded ? NAME_STYLE : INDENTED_NAME_STYLE}>
        {name}
      </Body>
      <Caption>{getTunedPitch(instrument, 0)?.noteName}</Caption>
    </SelectableRow>
  );
});

const NAME_STYLE = { flex: 1 };
const INDENTED_NAME_STYLE = { flex: 1, marginLeft: 28 };
