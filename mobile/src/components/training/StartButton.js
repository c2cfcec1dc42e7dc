import Play from 'lucide-react-native/icons/play';
import { useLink } from '../../hooks/stores.js';
import { useAction } from '../../hooks/useAction.js';
import { Button } from '../common/Button.js';

/** Calls `onStart` and shows its failure. It is disabled while the module is not ready. */
export function StartButton({ onStart, disabled, ...buttonProps }) {
  const runAction = useAction();
  const isReady = useLink(({ mode }) => mode === 'ready');
  return (
    <Button
      icon={Play}
      disabled={disabled || !isReady}
      onPress={() => runAction(onStart)}
      {...buttonProps}
    />
  );
}
