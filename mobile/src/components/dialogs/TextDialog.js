import { useState } from 'react';
import { useSubmission } from '../../hooks/useSubmission.js';
import { Button } from '../common/Button.js';
import { TextField } from '../common/TextField.js';
import { DialogFrame } from './DialogFrame.js';

/**
 * Asks for one line of text. `parse(text)` returns `{ value }` or `{ error }`. The dialog closes
 * with the result of `onSubmit(value)`, and keeps the text if that rejects.
 */
export function TextDialog({
  title,
  label,
  initialText = '',
  confirmLabel,
  parse,
  onSubmit,
  onClose,
}) {
  const [text, setText] = useState(initialText);
  const [parseError, setParseError] = useState(null);
  const { submitForm, isBusy, errorMessage } = useSubmission(async () => {
    const { value, error } = parse(text);
    setParseError(error);
    if (!error) onClose(await onSubmit(value));
  });

  return (
    <DialogFrame
      title={title}
      actions={<Button label={confirmLabel} isBusy={isBusy} onPress={submitForm} />}
      onClose={onClose}
    >
      <TextField
        label={label}
        value={text}
        error={parseError ?? errorMessage}
        onChangeText={setText}
        onSubmitEditing={submitForm}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        enterKeyHint="done"
      />
    </DialogFrame>
  );
}
