import { EXERCISES_BY_ID } from '../../constants/exercises.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { Screen } from '../common/Screen.js';
import { HeaderButtons, ScreenHeader } from '../common/ScreenHeader.js';
import { ScrollContent } from '../common/ScrollContent.js';
import { OfflineBanner } from '../connect/OfflineBanner.js';

/** The frame of an exercise's screens. `actions` are at the bottom, or in a tablet's header. */
export function ExerciseFrame({
  exerciseId,
  overline = 'Training',
  needsModule = false,
  actions,
  children,
}) {
  const { isTablet } = useLayoutSize();
  return (
    <Screen footer={!isTablet && actions}>
      <ScreenHeader title={EXERCISES_BY_ID[exerciseId].name} overline={overline}>
        {isTablet && <HeaderButtons>{actions}</HeaderButtons>}
      </ScreenHeader>
      <ScrollContent isWide>
        {needsModule && <OfflineBanner consequence="Exercises need its click and pads." />}
        {children}
      </ScrollContent>
    </Screen>
  );
}
