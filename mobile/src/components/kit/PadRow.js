import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { PARAMETERS } from '../../constants/parameters.js';
import { colors, padColors } from '../../constants/theme.js';
import { usePadInstrument, usePadInstrumentName, useParameterValue } from '../../hooks/stores.js';
import { getTunedPitch } from '../../utils/pitch.js';
import { formatNumber } from '../../utils/ranges.js';
import { Dot, FILL_STYLE } from '../common/layout.js';
import { SelectableRow } from '../common/SelectableRow.js';
import { Caption, Overline, Small } from '../common/typography.js';

export function PadRow({ pad, isSelected, onOpen }) {
  const instrument = usePadInstrument(pad.id);
  const instrumentName = usePadInstrumentName(pad.id);
  const tuneId = `${pad.id}.tune`;
  const tune = useParameterValue(tuneId);

  return (
    <SelectableRow isSelected={isSelected} onPress={() => onOpen(pad.id)}>
      <Dot $color={padColors[pad.id]} />
      <Overline $color={colors.text} style={PAD_NAME_STYLE}>
        {pad.name}
      </Overline>
      <Caption $color={colors.text} numberOfLines={2} style={FILL_STYLE}>
        {instrumentName}
      </Caption>
      <Caption>{getTunedPitch(instrument, tune)?.noteName}</Caption>
      <Small $color={tune === 0 ? colors.textMuted : colors.value} style={TUNE_STYLE}>
        {formatNumber(PARAMETERS[tuneId], tune)}
      </Small>
      <ChevronRight size={16} color={colors.textMuted} />
    </SelectableRow>
  );
}

const PAD_NAME_STYLE = { minWidth: 52 };
const TUNE_STYLE = { minWidth: 36, textAlign: 'right' };
