import { useState, type ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/TextField';
import { colors } from '@/constants/theme';
import { emailSchema } from '@/domain/api/auth';
import { parseInput } from '@/domain/parseInput';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { getSignInErrorMessage, requestSignInCode } from '@/lib/auth/signIn';

import { AuthLayout } from './AuthLayout';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const services = useServices();
  const [emailText, setEmailText] = useState(initialEmail);
  const sendCode = useAsyncAction(async () => {
    const email = parseInput(emailSchema, emailText);
    await requestSignInCode(services, email);
    onCodeSent(email);
  }, getSignInErrorMessage);

  return (
    <AuthLayout title="Sign in" message="New or returning, we'll e-mail you a code. No password needed.">
      <TextField
        label="E-mail"
        placeholder="you@example.com"
        value={emailText}
        onChangeText={(text) => {
          setEmailText(text);
          sendCode.clearError();
        }}
        onSubmitEditing={() => sendCode.run()}
        errorMessage={sendCode.errorMessage}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
      />
      <Button label="Send code" isBusy={sendCode.isRunning} onPress={sendCode.run} />
      <AppText variant="secondary" color={colors.textMuted} isCentered>
        No ads. No tracking. Just your skating.
      </AppText>
    </AuthLayout>
  );
}
