import { styled } from 'styled-components/native';
import { EXERCISES_BY_ID } from '../../constants/exercises.js';
import { spacing } from '../../constants/theme.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { Row } from '../common/layout.js';
import { Screen } from '../common/Screen.js';
import { ScreenHeader } from '../common/ScreenHeader.js';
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
        {isTablet && <HeaderActions>{actions}</HeaderActions>}
      </ScreenHeader>
      {/* Focusable, so that a keyboard can scroll a report, which has no controls. */}
      <ScrollContent isWide tabIndex={0}>
        {needsModule && <OfflineBanner consequence="Exercises need its click and pads." />}
        {children}
      </ScrollContent>
    </Screen>
  );
}

const HeaderActions = styled(Row)`
  margin-right: ${spacing.sm}px;
`;
