import { useState } from 'react';
import { Button } from '../common/Button.js';
import { TextField } from '../common/TextField.js';
import { DialogFrame } from '../dialogs/DialogFrame.js';

/** Closes with the password exactly as it was typed. */
export function PasswordDialog({ title, onClose }) {
  const [password, setPassword] = useState('');
  const submitPassword = () => onClose(password);
  const button = <Button label="Unlock" disabled={password === ''} onPress={submitPassword} />;
  return (
    <DialogFrame title={title} actions={button} onClose={onClose}>
      <TextField
        label="Password"
        value={password}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
        secureTextEntry
        autoFocus
        autoCapitalize="none"
      />
    </DialogFrame>
  );
}
