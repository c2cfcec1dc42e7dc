import History from 'lucide-react-native/icons/history';
import { styled } from 'styled-components/native';
import { spacing } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { useKit } from '../../hooks/stores.js';
import { selectIsDirty, selectIsEditable } from '../../services/kit/kitSelectors.js';
import { formatCount } from '../../utils/text.js';
import { countValues } from '../../utils/values.js';
import { Banner } from '../common/Banner.js';
import { Button } from '../common/Button.js';
import { OfflineBanner } from '../connect/OfflineBanner.js';

/** Says that the module is offline, or offers the edits that it has lost. */
export function KitBanners() {
  const { editor } = useServices();
  const name = useKit((kit) => kit.name);
  const isOnline = useKit((kit) => kit.isOnline);
  const lostCount = useKit((kit) => (selectIsEditable(kit) ? countValues(kit.lostEdits) : 0));
  const hasDraft = useKit((kit) => selectIsDirty(kit) || countValues(kit.lostEdits) > 0);

  if (isOnline && lostCount === 0) return null;
  return (
    <Stack>
      <OfflineBanner consequence={hasDraft ? 'Your edits are kept.' : 'Kits are read-only.'} />
      {lostCount > 0 && (
        <Banner
          icon={History}
          message={`Your phone kept ${formatCount(lostCount, 'edit')} to ${name} that the module no longer has.`}
        >
          <Button variant="link" label="Discard" onPress={() => editor.discardLostEdits()} />
          <Button variant="tinted" label="Reapply" onPress={() => editor.reapplyLostEdits()} />
        </Banner>
      )}
    </Stack>
  );
}

const Stack = styled.View`
  gap: ${spacing.sm}px;
  padding: 0 ${spacing.md}px ${spacing.gap}px;
`;
