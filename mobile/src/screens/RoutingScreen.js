import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { KitBanners } from '../components/kit/KitBanners.js';
import { NoKitState } from '../components/kit/NoKitState.js';
import { RoutingMatrix } from '../components/routing/RoutingMatrix.js';
import { useKit } from '../hooks/stores.js';

export function RoutingScreen() {
  const hasValues = useKit((kit) => kit.slot !== null);
  return (
    <Screen>
      <ScreenHeader title="Routing" overline="For all kits" />
      <KitBanners />
      {hasValues ? <RoutingMatrix /> : <NoKitState />}
    </Screen>
  );
}
