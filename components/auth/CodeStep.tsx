import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { colors } from '@/constants/theme';
import { RESEND_DELAY_SECONDS, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/api/auth';
import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';
import { useCountdown } from '@/hooks/auth/useCountdown';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/hooks/useToast';
import { getSignInErrorMessage, requestSignInCode, signInWithCode } from '@/lib/auth/signIn';

import { AuthLayout } from './AuthLayout';
import { CodeField } from './CodeField';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const services = useServices();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  const verifyCode = useAsyncAction(async (completeCode: string) => {
    try {
      await signInWithCode(services, email, completeCode);
    } catch (error) {
      setCode('');
      throw error;
    }
  }, getSignInErrorMessage);

  function changeCode(newCode: string): void {
    setCode(newCode);
    if (newCode.length === SIGN_IN_CODE_LENGTH) verifyCode.run(newCode);
  }

  const resendCode = useAsyncAction(async () => {
    verifyCode.clearError();
    await requestSignInCode(services, email);
    restartCountdown();
    showToast({ message: 'A new code is on its way.' });
  }, getSignInErrorMessage);

  return (
    <AuthLayout
      title="Check your e-mail"
      message={`We sent a code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
    >
      <CodeField code={code} onChange={changeCode} />
      {verifyCode.isRunning && <ActivityIndicator color={colors.accent} accessibilityLabel="Checking the code" />}
      <ErrorText message={verifyCode.errorMessage ?? resendCode.errorMessage} />
      <Button
        label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
        variant="secondary"
        isDisabled={remainingSeconds > 0}
        isBusy={resendCode.isRunning}
        onPress={resendCode.run}
      />
      <Button label="Use another address" variant="plain" shape="pill" onPress={onChangeEmail} />
    </AuthLayout>
  );
}
