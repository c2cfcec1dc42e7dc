import { useState } from 'react';
import { Button } from '../common/Button.js';
import { TextField } from '../common/TextField.js';
import { DialogFrame } from './DialogFrame.js';

/** Asks for one line of text. `parse(text)` returns `{ value }` or `{ error }`. */
export function TextDialog({ title, label, initialText = '', confirmLabel, parse, onClose }) {
  const [text, setText] = useState(initialText);
  const [error, setError] = useState(null);

  function submitText() {
    const result = parse(text);
    if (result.error) setError(result.error);
    else onClose(result.value);
  }

  return (
    <DialogFrame
      title={title}
      actions={<Button label={confirmLabel} onPress={submitText} />}
      onClose={onClose}
    >
      <TextField
        label={label}
        value={text}
        error={error}
        onChangeText={setText}
        onSubmitEditing={submitText}
        autoFocus
        selectTextOnFocus
        autoCorrect={false}
        enterKeyHint="done"
      />
    </DialogFrame>
  );
}
