import { styled } from 'styled-components/native';
import { spacing } from '../../constants/theme.js';
import { useKit } from '../../hooks/stores.js';
import { isPadSilenced } from '../../utils/values.js';
import { glassSurface } from '../common/Card.js';
import { FILL_STYLE } from '../common/layout.js';
import { ParameterSlider } from '../controls/ParameterSlider.js';
import { ChannelHeading } from './ChannelHeading.js';

/** One pad's strip. `fields` are its sliders, `level` and `pan`; the first carries the heading. */
export function MixerChannel({ pad, fields }) {
  const isSilenced = useKit((kit) => isPadSilenced(kit.values, pad.id));
  const heading = <ChannelHeading pad={pad} isSilenced={isSilenced} />;
  return (
    <Strip
      role="group"
      aria-label={isSilenced ? `${pad.name}, silent` : pad.name}
      $isSilenced={isSilenced}
    >
      {fields.map((field, index) => (
        <ParameterSlider
          key={index}
          id={`${pad.id}.${field}`}
          name={`${pad.name} ${field}`}
          label={index === 0 ? heading : undefined}
          style={FILL_STYLE}
        />
      ))}
    </Strip>
  );
}

export const Strip = styled.View`
  ${glassSurface}
  flex-direction: row;
  gap: ${spacing.lg}px;
  padding: ${spacing.xs}px ${spacing.gap}px ${spacing.sm}px;
  ${({ $isSilenced }) => $isSilenced && 'background-color: transparent;'}
`;
