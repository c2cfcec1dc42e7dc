import { useNavigation } from '@react-navigation/native';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import Cpu from 'lucide-react-native/icons/cpu';
import { featureColors } from '../../constants/theme.js';
import { useDialogs } from '../../contexts/DialogContext.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useConnection } from '../../hooks/stores.js';
import { useAction } from '../../hooks/useAction.js';
import { useResolveUnsavedEdits } from '../../hooks/useUnsavedEdits.js';
import { Card } from '../common/Card.js';
import { ActionRow } from './ActionRow.js';

export function ModuleCard() {
  const navigation = useNavigation();
  const { forgetModule } = useServices();
  const dialogs = useDialogs();
  const runAction = useAction();
  const resolveUnsavedEdits = useResolveUnsavedEdits();
  const module = useConnection((state) => state.module);

  async function confirmAndForget({ name }) {
    const isConfirmed = await dialogs.confirm({
      title: `Forget ${name}?`,
      message:
        'Lugtone disconnects from it. Its kits stay on it, and your setlists and library stay on this phone.',
      confirmLabel: 'Forget',
    });
    if (isConfirmed && (await resolveUnsavedEdits())) {
      await runAction(forgetModule, `${name} was forgotten.`);
    }
  }

  return (
    <Card title="Module">
      <ActionRow
        isLink
        icon={Cpu}
        color={featureColors.mixer}
        title="Firmware"
        subtitle={module ? `Version ${module.firmwareVersion}` : 'No module paired'}
        onPress={() => navigation.navigate('Firmware')}
      />
      {module && (
        <ActionRow
          icon={BluetoothOff}
          color={featureColors.settings}
          title="Forget module"
          subtitle={module.name}
          onPress={() => confirmAndForget(module)}
        />
      )}
    </Card>
  );
}
