import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useUserData } from '../../hooks/stores.js';
import { useStableCallback } from '../../hooks/useStableCallback.js';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';

/** Loads `collections` of the user's data, and shows `children` once they are in memory. */
export function UserDataGate({ collections, children }) {
  const { userData, notices } = useServices();
  const isReady = useUserData((data) => collections.every((name) => data[name].status === 'ready'));
  const hasFailed = useUserData((data) =>
    collections.some((name) => data[name].status === 'failed'),
  );
  const loadCollections = useStableCallback(() => {
    userData.loadCollections(collections).catch(notices.showError);
  });
  useEffect(loadCollections, [loadCollections]);

  if (isReady) return children;
  if (!hasFailed) return <EmptyState title="Loading" />;
  return (
    <EmptyState
      icon={TriangleAlert}
      title="Could not read your data"
      message="Nothing has been changed or lost."
    >
      <Button label="Try again" onPress={loadCollections} />
    </EmptyState>
  );
}
