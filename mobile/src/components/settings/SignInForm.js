import { useState } from 'react';
import { colors, spacing } from '../../constants/theme.js';
import { useSubmission } from '../../hooks/useSubmission.js';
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
  const [text, setText] = useState(initialText);
  const { submitForm, isBusy, errorMessage } = useSubmission(() => onSubmit(text));

  return (
    <Card title={title}>
      <Column $gap={spacing.md}>
        <Body $color={colors.textSoft}>{message}</Body>
        <TextField
          value={text}
          error={errorMessage}
          onChangeText={setText}
          onSubmitEditing={submitForm}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          {...fieldProps}
        />
        <Button label={submitLabel} isBusy={isBusy} onPress={submitForm} />
      </Column>
    </Card>
  );
}
