import { useState } from 'react';
import { Screen } from '../components/common/Screen.js';
import { ScreenHeader } from '../components/common/ScreenHeader.js';
import { ScrollContent } from '../components/common/ScrollContent.js';
import { CodeStep } from '../components/settings/CodeStep.js';
import { SignInForm } from '../components/settings/SignInForm.js';
import { useServices } from '../contexts/ServicesContext.js';

export function SignInScreen({ navigation }) {
  const { account } = useServices();
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });

  async function requestCode(emailText) {
    setStep({ email: await account.requestCode(emailText), isCodeSent: true });
  }

  function leaveScreen() {
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <ScreenHeader title="Sign in" />
      <ScrollContent>
        {isCodeSent ? (
          <CodeStep
            email={email}
            onChangeEmail={() => setStep({ email, isCodeSent: false })}
            onSignedIn={leaveScreen}
          />
        ) : (
          <SignInForm
            title="No password needed"
            message="We will email you a code. Your first sign-in creates your account."
            label="Email"
            initialText={email}
            inputMode="email"
            autoComplete="email"
            submitLabel="Send code"
            onSubmit={requestCode}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
