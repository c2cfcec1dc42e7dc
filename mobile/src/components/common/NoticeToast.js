import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';
import { useStore } from 'zustand';
import { colors, radii, spacing } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { Small } from './typography.js';

/** Clears the tab bar and the Save bar. */
const BOTTOM_OFFSET = 80;

/** Shows the current notice over every screen. Touches pass through it. */
export function NoticeToast() {
  const notice = useStore(useServices().notices.store, (state) => state.notice);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (notice) AccessibilityInfo.announceForAccessibility(notice.message);
  }, [notice]);

  if (!notice) return null;
  const isError = notice.tone === 'error';
  return (
    <Anchor style={{ bottom: insets.bottom + BOTTOM_OFFSET }}>
      <Toast role={isError ? 'alert' : 'status'} $isError={isError}>
        <Small $color={isError ? colors.error : colors.text}>{notice.message}</Small>
      </Toast>
    </Anchor>
  );
}

const Anchor = styled.View`
  position: absolute;
  left: ${spacing.md}px;
  right: ${spacing.md}px;
  align-items: center;
  pointer-events: none;
`;

const Toast = styled.View`
  max-width: 480px;
  padding: ${spacing.gap}px ${spacing.md}px;
  border: 1px solid ${({ $isError }) => ($isError ? colors.errorBorder : colors.track)};
  border-radius: ${radii.md}px;
  background-color: ${colors.bar};
`;
