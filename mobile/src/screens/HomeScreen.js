import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ScrollContent } from '../components/common/ScrollContent.js';
import { FirmwareBadge } from '../components/firmware/FirmwareBadge.js';
import { ActiveKitHero } from '../components/home/ActiveKitHero.js';
import { ConnectionPill } from '../components/home/ConnectionPill.js';
import { FeatureTiles } from '../components/home/FeatureTiles.js';
import { usePreloadFromHome } from '../components/home/usePreloadFromHome.js';
import { KitBanners } from '../components/kit/KitBanners.js';
import { colors } from '../constants/theme.js';

export function HomeScreen() {
  usePreloadFromHome();
  return (
    <Screen isTab>
      <ScreenHeader isRoot title="Lugtone" titleColor={colors.accent}>
        <ConnectionPill />
      </ScreenHeader>
      <KitBanners />
      <ScrollContent isWide>
        <ActiveKitHero />
        <FirmwareBadge />
        <FeatureTiles />
      </ScrollContent>
    </Screen>
  );
}
