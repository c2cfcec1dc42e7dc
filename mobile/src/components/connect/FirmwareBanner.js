import { useNavigation } from '@react-navigation/native';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { PROTOCOL_VERSION } from '../../constants/protocol.js';
import { useLink } from '../../hooks/stores.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';

const PROBLEMS = {
  bootLoader: {
    message: 'The module is waiting for its firmware update to finish.',
    actionLabel: 'Finish update',
  },
  olderProtocol: {
    message: 'This module’s firmware is too old for Lugtone. Update it to edit kits.',
    actionLabel: 'Update',
  },
  newerProtocol: { message: 'This module is newer than your app. Update Lugtone to edit kits.' },
};

function selectProblem({ mode, identity }) {
  if (mode === 'bootLoader') return PROBLEMS.bootLoader;
  const isModuleNewer = identity.protocolVersion > PROTOCOL_VERSION;
  return isModuleNewer ? PROBLEMS.newerProtocol : PROBLEMS.olderProtocol;
}

/** Says why the firmware of a connected module rules out editing. */
export function FirmwareBanner() {
  const navigation = useNavigation();
  const { message, actionLabel } = useLink(selectProblem);
  return (
    <Banner icon={TriangleAlert} message={message}>
      {actionLabel && (
        <Button
          variant="link"
          label={actionLabel}
          onPress={() => navigation.navigate('Firmware')}
        />
      )}
    </Banner>
  );
}
