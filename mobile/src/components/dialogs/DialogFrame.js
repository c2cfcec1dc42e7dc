import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';
import { colors, radii, spacing } from '../../constants/theme.js';
import { Button } from '../common/Button.js';
import { Title } from '../common/typography.js';

/**
 * A dialog's title, content and buttons. `actions` follow the button that cancels.
 * The content scrolls, unless `hasList` says that it does so itself.
 */
export function DialogFrame({
  title,
  actions,
  cancelLabel = 'Cancel',
  hasList,
  onClose,
  children,
}) {
  return (
    <Panel>
      <Title role="heading" aria-level={2} numberOfLines={3}>
        {title}
      </Title>
      {hasList ? (
        children
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={CONTENT_STYLE}>
          {children}
        </ScrollView>
      )}
      <Actions>
        <Button variant="link" label={cancelLabel} onPress={() => onClose()} />
        {actions}
      </Actions>
    </Panel>
  );
}

const CONTENT_STYLE = { gap: spacing.gap };

const Panel = styled.View`
  align-self: center;
  flex-shrink: 1;
  gap: ${spacing.gap}px;
  width: 100%;
  max-width: 460px;
  padding: ${spacing.md}px;
  border: 1px solid ${colors.border};
  border-radius: ${radii.xl}px;
  background-color: ${colors.dialog};
`;

const Actions = styled.View`
  flex-direction: row;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: ${spacing.gap}px;
`;
