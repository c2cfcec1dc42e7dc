import { styled } from 'styled-components/native';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ScrollContent } from '../components/common/ScrollContent.js';
import { Caption } from '../components/common/typography.js';
import { AccountSection } from '../components/settings/AccountSection.js';
import { AppCard } from '../components/settings/AppCard.js';
import { ModuleCard } from '../components/settings/ModuleCard.js';
import { spacing } from '../constants/theme.js';
import { useServices } from '../contexts/ServicesContext.js';
import { useLayoutSize } from '../hooks/useLayoutSize.js';

export function SettingsScreen() {
  const { device } = useServices();
  const { isTablet } = useLayoutSize();
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollContent isWide>
        <Columns $isTablet={isTablet}>
          <Cards $isTablet={isTablet}>
            <AccountSection />
          </Cards>
          <Cards $isTablet={isTablet}>
            <ModuleCard />
            <AppCard />
            <Caption $isCentered>Lugtone {device.appInfo.version}</Caption>
          </Cards>
        </Columns>
      </ScrollContent>
    </Screen>
  );
}

const Columns = styled.View`
  flex-direction: ${({ $isTablet }) => ($isTablet ? 'row' : 'column')};
  gap: ${spacing.gap}px;
`;

const Cards = styled.View`
  ${({ $isTablet }) => $isTablet && 'flex: 1;'}
  gap: ${spacing.gap}px;
`;
