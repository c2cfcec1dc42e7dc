import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from './Button.js';
import { EmptyState } from './EmptyState.js';
import { Screen } from './Screen.js';

/** Replaces the whole app when it cannot start or render. */
export function FailureView({ message, onRetry }) {
  return (
    <Screen>
      <EmptyState icon={TriangleAlert} title="Something went wrong" message={message}>
        <Button label="Try again" onPress={onRetry} />
      </EmptyState>
    </Screen>
  );
}
