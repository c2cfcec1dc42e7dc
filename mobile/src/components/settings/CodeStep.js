import { CODE_LIFETIME_MINUTES } from 'lugtone-backend/src/schemas.js';
import { useState } from 'react';
import { styled } from 'styled-components/native';
import { useServices } from '../../contexts/ServicesContext.js';
import { useAction } from '../../hooks/useAction.js';
import { Button } from '../common/Button.js';
import { Row } from '../common/layout.js';
import { SignInForm } from './SignInForm.js';

export function CodeStep({ email, onChangeEmail, onSignedIn }) {
  const { account } = useServices();
  const runAction = useAction();
  const [isResending, setIsResending] = useState(false);
  const [resendCount, setResendCount] = useState(0);

  async function signIn(codeText) {
    await account.signIn(email, codeText);
    onSignedIn();
  }

  async function resendCode() {
    setIsResending(true);
    const isSent = await runAction(() => account.requestCode(email), 'A new code is on its way.');
    if (isSent) setResendCount(resendCount + 1);
    setIsResending(false);
  }

  return (
    <>
      <SignInForm
        // A new code voids the typed one, so the field and its error start afresh.
        key={resendCount}
        title="Check your email"
        message={`We sent a code to ${email}. It works for ${CODE_LIFETIME_MINUTES} minutes.`}
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        submitLabel="Sign in"
        onSubmit={signIn}
      />
      <Links>
        <Button variant="link" label="Send a new code" isBusy={isResending} onPress={resendCode} />
        <Button variant="link" label="Change email" onPress={onChangeEmail} />
      </Links>
    </>
  );
}

const Links = styled(Row)`
  flex-wrap: wrap;
  justify-content: space-evenly;
`;
