import { useStore } from 'zustand';
import { colors } from '../../constants/theme.js';
import { formatDuration } from '../../utils/format.js';
import { ProgressBar } from '../common/ProgressBar.js';
import { ClickDots } from './ClickDots.js';
import { FigureCard } from './FigureCard.js';

/** The countdown and then the time left, with the beat. */
export function RunProgressCard({ run }) {
  const { countdown, beatInBar, tempoBpm, isMuted, remainingSec, elapsedFraction } = useStore(
    run.store,
    ({ progress }) => progress,
  );
  const figureProps =
    countdown > 0
      ? { title: 'Get ready', figure: countdown, color: colors.accent }
      : { title: 'Time left', figure: formatDuration(remainingSec), color: colors.text };
  return (
    <FigureCard {...figureProps} caption={isMuted ? 'Silent bar: keep going' : `${tempoBpm} BPM`}>
      {/* A lit dot would give away the beat that a silent bar tests. */}
      <ClickDots activeIndex={isMuted ? null : beatInBar} />
      <ProgressBar label="Time played" fraction={elapsedFraction} />
    </FigureCard>
  );
}
