import { useState } from 'react';
import { colors, spacing } from '../../constants/theme.js';
import { useServices } from '../../contexts/ServicesContext.js';
import { Button } from '../common/Button.js';
import { Card } from '../common/Card.js';
import { Column } from '../common/layout.js';
import { TextField } from '../common/TextField.js';
import { Body } from '../common/typography.js';

/** One field and its button. A rejection of `onSubmit(text)` is shown under the field. */
export function SignInForm({
  title,
  message,
  initialText = '',
  submitLabel,
  onSubmit,
  ...fieldProps
}) {
  const { notices } = useServices();
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState(null);
  const [isBusy, setIsBusy] = useState(false);

  function showError(error) {
    if (error.userMessage) setErrorMessage(error.userMessage);
    else notices.showError(error);
  }

  async function submitText() {
    if (isBusy) return;
    setIsBusy(true);
    setErrorMessage(null);
    await onSubmit(text).catch(showError);
    setIsBusy(false);
  }

  return (
    <Card title={title}>
      <Column $gap={spacing.md}>
        <Body $color={colors.textSoft}>{message}</Body>
        <TextField
          value={text}
          error={errorMessage}
          onChangeText={setText}
          onSubmitEditing={submitText}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          {...fieldProps}
        />
        <Button label={submitLabel} isBusy={isBusy} onPress={submitText} />
      </Column>
    </Card>
  );
}
