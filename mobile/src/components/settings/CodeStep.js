import { CODE_LIFETIME_MINUTES } from 'lugtone-backend/src/schemas.js';
import { useState } from 'react';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { Button } from '../common/Button.js';
import { Column } from '../common/layout.js';
import { SignInForm } from './SignInForm.js';

export function CodeStep({ email, onChangeEmail, onSignedIn }) {
  const { account } = useServices();
  const runAction = useAction();
  const [isResending, setIsResending] = useState(false);

  async function signIn(codeText) {
    await account.signIn(email, codeText);
    onSignedIn();
  }

  async function resendCode() {
    setIsResending(true);
    await runAction(() => account.requestCode(email), 'A new code is on its way.');
    setIsResending(false);
  }

  return (
    <>
      <SignInForm
        title="Check your email"
        message={`We sent a code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        submitLabel="Sign in"
        onSubmit={signIn}
      />
      <Column $gap={0}>
        <Button variant="link" label="Send a new code" isBusy={isResending} onPress={resendCode} />
        <Button variant="link" label="Change email" onPress={onChangeEmail} />
      </Column>
    </>
  );
}
