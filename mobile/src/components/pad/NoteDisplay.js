import { styled } from 'styled-components/native';
import { PADS_BY_ID } from '../../constants/pads.js';
import { PARAMETERS } from '../../constants/parameters.js';
import { colors, spacing } from '../../constants/theme.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useCatalog, useKit, usePadInstrument, useParameterValue } from '../../hooks/stores.js';
import { formatCents, getTunedPitch } from '../../utils/pitch.js';
import { formatNumber, formatValue } from '../../utils/ranges.js';
import { Fill, Row } from '../common/layout.js';
import { Touchable } from '../common/Touchable.js';
import { Caption, Display, Small } from '../common/typography.js';
import { NoteDialog } from './NoteDialog.js';

/** The pad's note, Hz and cents beside the saved note. An unpitched sound shows semitones. */
export function NoteDisplay({ padId }) {
  const dialogs = useDialogs();
  const instrument = usePadInstrument(padId);
  const parameter = PARAMETERS[`${padId}.tune`];
  const savedTune = useKit((kit) => kit.savedValues[parameter.id]);
  const savedInstrumentId = useKit((kit) => kit.savedValues[`${padId}.instrumentId`]);
  const savedInstrument = useCatalog(({ instrumentsById }) =>
    instrumentsById.get(savedInstrumentId),
  );
  const savedText =
    getTunedPitch(savedInstrument, savedTune)?.noteName ?? formatValue(parameter, savedTune);

  function formatNoteName(tune) {
    return getTunedPitch(instrument, tune)?.noteName ?? formatNumber(parameter, tune);
  }

  function formatDetail(tune) {
    const pitch = getTunedPitch(instrument, tune);
    return pitch ? `${pitch.hz.toFixed(1)} Hz · ${formatCents(pitch.cents)}` : 'semitones';
  }

  const content = (
    <Row $gap={spacing.gap}>
      <Display>
        <TuneText parameterId={parameter.id} format={formatNoteName} />
      </Display>
      <Fill>
        <Small $color={colors.value}>
          <TuneText parameterId={parameter.id} format={formatDetail} />
        </Small>
        <Caption>{`Saved: ${savedText}`}</Caption>
      </Fill>
    </Row>
  );

  if (!instrument?.pitchHz) return <Fill>{content}</Fill>;
  const title = `Tune ${PADS_BY_ID[padId].name} to`;
  return (
    <NoteButton
      accessibilityHint="Opens a list of notes"
      onPress={() => dialogs.open(NoteDialog, { title, padId })}
    >
      {content}
    </NoteButton>
  );
}

/** Subscribes by itself, so that a drag renders only this text. */
function TuneText({ parameterId, format }) {
  return format(useParameterValue(parameterId));
}

const NoteButton = styled(Touchable)`
  flex: 1;
`;
