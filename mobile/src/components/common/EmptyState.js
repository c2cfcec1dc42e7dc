import { ActivityIndicator } from 'react-native';
import { styled } from 'styled-components/native';
import { colors, spacing } from '../../constants/theme.js';
import { IconDisc } from './IconDisc.js';
import { Body, Title } from './typography.js';

/** Fills a screen that has nothing to show. Without `icon` it spins. `children` are its buttons. */
export function EmptyState({ icon, color, title, message, children }) {
  return (
    <Box>
      {icon ? (
        <IconDisc icon={icon} color={color} size={64} />
      ) : (
        <ActivityIndicator aria-hidden size="large" color={colors.value} />
      )}
      <Title role="heading" aria-level={2} $isCentered>
        {title}
      </Title>
      {message ? (
        <Body $color={colors.textMuted} $isCentered>
          {message}
        </Body>
      ) : null}
      {children}
    </Box>
  );
}

const Box = styled.View`
  flex-grow: 1;
  align-items: center;
  align-self: center;
  justify-content: center;
  gap: ${spacing.md}px;
  max-width: 440px;
  padding: ${spacing.lg}px;
`;
