import { colors, padColors, spacing } from '../../constants/theme.js';
import { Column, FILL_STYLE, Row } from '../common/layout.js';
import { Small, Strong } from '../common/typography.js';
import { ParameterButton } from '../controls/ParameterButton.js';
import { LevelMeter } from './LevelMeter.js';

/** A channel's name and meter, with its mute and solo. */
export function ChannelHeading({ pad, isSilenced }) {
  return (
    <Row $gap={0} style={FILL_STYLE}>
      <Column $gap={spacing.xs} style={FILL_STYLE}>
        <Strong
          numberOfLines={1}
          $color={isSilenced ? colors.textMuted : padColors[pad.id]}
          style={isSilenced ? STRUCK_STYLE : undefined}
        >
          {pad.name}
        </Strong>
        <LevelMeter padId={pad.id} isSilenced={isSilenced} />
      </Column>
      <ParameterButton
        id={`${pad.id}.mute`}
        onColor={colors.error}
        renderContent={(isOn) => <Letter isOn={isOn}>M</Letter>}
      />
      <ParameterButton
        id={`${pad.id}.solo`}
        onColor={colors.accent}
        renderContent={(isOn) => <Letter isOn={isOn}>S</Letter>}
      />
    </Row>
  );
}

function Letter({ isOn, children }) {
  return <Small $color={isOn ? colors.background : colors.text}>{children}</Small>;
}

const STRUCK_STYLE = { textDecorationLine: 'line-through' };
