import Drum from 'lucide-react-native/icons/drum';
import { EmptyState } from '../common/EmptyState.js';

export function NoKitState() {
  return (
    <EmptyState
      icon={Drum}
      title="Nothing from the module yet"
      message="Kits and their settings live on the module. Pair it once, and they show here."
    />
  );
}
