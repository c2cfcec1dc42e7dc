import { useStore } from 'zustand';
import { colors } from '../../constants/theme.js';
import { formatOffset, formatVelocityBand } from '../../utils/trainingText.js';
import { FigureCard } from './FigureCard.js';

const VERDICTS = {
  onTime: { figure: 'On time', color: colors.value },
  early: { figure: 'Early', color: colors.primaryText },
  late: { figure: 'Late', color: colors.accent },
  miss: { figure: 'Miss', color: colors.error },
  inBand: { figure: 'In band', color: colors.value },
  soft: { figure: 'Soft', color: colors.primaryText },
  loud: { figure: 'Loud', color: colors.accent },
};
const NO_HIT = { figure: '–', color: colors.textMuted, caption: 'Play one hit on every click' };

export function LastHitCard({ run }) {
  const lastHit = useStore(run.store, (state) => state.lastHit);
  const { velocityBand } = run.plan;
  if (!lastHit) return <FigureCard title="Last hit" {...NO_HIT} />;

  const caption = velocityBand
    ? `Velocity ${lastHit.velocity}, target ${formatVelocityBand(velocityBand)}`
    : formatOffset(lastHit.offsetMs);
  return <FigureCard title="Last hit" {...VERDICTS[lastHit.verdict]} caption={caption} />;
}
