import { CardColumns } from '../components/common/CardColumns.js';
import { Column } from '../components/common/layout.js';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ScrollContent } from '../components/common/ScrollContent.js';
import { Caption } from '../components/common/typography.js';
import { AccountSection } from '../components/settings/AccountSection.js';
import { AppCard } from '../components/settings/AppCard.js';
import { ModuleCard } from '../components/settings/ModuleCard.js';
import { useServices } from '../contexts/ServicesContext.js';

export function SettingsScreen() {
  const { device } = useServices();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollContent isWide>
        <CardColumns>
          <Column>
            <AccountSection />
          </Column>
          <Column>
            <ModuleCard />
            <AppCard />
            <Caption $isCentered>Lugtone {device.appInfo.version}</Caption>
          </Column>
        </CardColumns>
      </ScrollContent>
    </Screen>
  );
}
