import { useKit } from '../../hooks/stores.js';
import { useLayoutSize } from '../../hooks/useLayoutSize.js';
import { useScreenAwake } from '../../hooks/useScreenAwake.js';
import { Row } from '../common/layout.js';
import { Screen } from '../common/Screen.js';
import { ScreenHeader } from '../common/ScreenHeader.js';
import { KitBanners } from './KitBanners.js';
import { NoKitState } from './NoKitState.js';
import { SaveBar } from './SaveBar.js';

/**
 * The frame of every screen that edits the kit. The Save bar is at the bottom on a phone, and on a
 * tablet in the header, between `action` and `menu`.
 */
export function KitScreenFrame({ title, overline, action, menu, children }) {
  const { isTablet } = useLayoutSize();
  const hasKit = useKit((kit) => kit.slot !== null);
  const kitName = useKit((kit) => kit.name);
  useScreenAwake();

  return (
    <Screen footer={hasKit && !isTablet && <SaveBar />}>
      <ScreenHeader title={title} overline={overline ?? kitName}>
        {hasKit && (
          <Row>
            {action}
            {isTablet && <SaveBar />}
          </Row>
        )}
        {hasKit && menu}
      </ScreenHeader>
      <KitBanners />
      {hasKit ? children : <NoKitState />}
    </Screen>
  );
}
