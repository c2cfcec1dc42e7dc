import { styled } from 'styled-components/native';
import { colors } from '../../constants/theme.js';

/** `fraction` is 0 to 1, and `label` is the accessible name. */
export function ProgressBar({ label, fraction }) {
  const percent = Math.round(fraction * 100);
  return (
    <Track
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <Bar style={{ width: `${percent}%` }} />
    </Track>
  );
}

const Track = styled.View`
  overflow: hidden;
  height: 8px;
  border-radius: 4px;
  background-color: ${colors.track};
`;

const Bar = styled.View`
  height: 100%;
  background-color: ${colors.value};
`;
