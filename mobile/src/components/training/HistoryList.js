import History from 'lucide-react-native/icons/history';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';
import { featureColors, spacing } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { isFirstOfDay } from '../../utils/sessionHistory.js';
import { EmptyState } from '../common/EmptyState.js';
import { Column, COLUMN_STYLE } from '../common/layout.js';
import { SectionHeading } from '../common/typography.js';
import { UserDataGate } from '../common/UserDataGate.js';
import { HistoryRow } from './HistoryRow.js';

/** Past sessions by date. `header` scrolls with them, and also shows while they load. */
export function HistoryList({ header }) {
  const { sessions } = useStore(useServices().trainingHistory.store);
  return (
    <FlatList
      data={sessions}
      renderItem={({ item, index }) => (
        <HistoryRow session={item} hasDate={isFirstOfDay(sessions, index)} />
      )}
      initialNumToRender={5}
      maxToRenderPerBatch={5}
      windowSize={3}
      contentContainerStyle={COLUMN_STYLE}
      ListHeaderComponent={
        <Column $gap={spacing.lg}>
          {header}
          <SectionHeading>History</SectionHeading>
        </Column>
      }
      ListEmptyComponent={
        <UserDataGate collections={['sessions']}>
          <EmptyState
            icon={History}
            color={featureColors.settings}
            title="No runs yet"
            message="Play an exercise and your score appears here."
          />
        </UserDataGate>
      }
    />
  );
}
