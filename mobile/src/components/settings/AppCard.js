import Activity from 'lucide-react-native/icons/activity';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Vibrate from 'lucide-react-native/icons/vibrate';
import { featureColors } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { Card } from '../common/Card.js';
import { ActionRow } from './ActionRow.js';
import { PreferenceRow } from './PreferenceRow.js';

export function AppCard() {
  const { device } = useServices();
  const runAction = useAction();
  const serverUrl = device.serverUrls.backend;
  return (
    <Card title="App">
      <PreferenceRow
        name="isHapticsOn"
        icon={Vibrate}
        color={featureColors.stage}
        title="Haptics"
        subtitle="Feel taps and tuning steps"
      />
      <PreferenceRow
        name="isDiagnosticsOn"
        icon={Activity}
        color={featureColors.training}
        title="Share diagnostics"
        subtitle="Errors and usage, never your titles, notes or files"
      />
      {serverUrl && (
        <ActionRow
          isLink
          icon={ShieldCheck}
          color={featureColors.routing}
          title="Privacy"
          onPress={() => runAction(() => device.openWebPage(`${serverUrl}/privacy`))}
        />
      )}
    </Card>
  );
}
