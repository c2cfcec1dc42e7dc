import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import { PARAMETERS } from '../../constants/parameters.js';
import { colors, sizes } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { IconButton } from '../common/IconButton.js';
import { ParameterButton } from '../controls/ParameterButton.js';

export const CLICK_LOCK_REASON =
  'The click goes to headphones only, so the audience never hears it.';

export function RouteCell({ parameterId }) {
  const { notices } = useServices();
  const { label, max } = PARAMETERS[parameterId];
  const isLocked = max === 0;

  if (isLocked) {
    return (
      <IconButton
        isPlain
        icon={Lock}
        color={colors.textMuted}
        label={`${label}, locked`}
        onPress={() => notices.showInfo(CLICK_LOCK_REASON)}
      />
    );
  }
  return <ParameterButton id={parameterId} onColor={colors.primary} renderContent={renderCheck} />;
}

function renderCheck(isOn) {
  return isOn && <Check size={sizes.icon} color={colors.text} />;
}
