import { useRef, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';

import { Button } from '@/components/ui/Button';
import { ErrorText } from '@/components/ui/ErrorText';
import { colors, radii, sizes, typography } from '@/constants/theme';
import { RESEND_DELAY_SECONDS, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/domain/api/auth';
import { SIGN_IN_CODE_LENGTH } from '@/domain/limits';
import { useCountdown } from '@/hooks/auth/useCountdown';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/hooks/useToast';
import { getSignInErrorMessage, requestSignInCode, signInWithCode } from '@/lib/auth/signIn';

import { AuthLayout } from './AuthLayout';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps): ReactElement {
  const services = useServices();
  const codeInput = useRef<OtpInputRef>(null);
  const { remainingSeconds, restart: restartCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  const verifyCode = useAsyncAction(async (code: string) => {
    try {
      await signInWithCode(services, email, code);
    } catch (error) {
      codeInput.current?.clear();
      throw error;
    }
  }, getSignInErrorMessage);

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
      <OtpInput
        ref={codeInput}
        type="numeric"
        numberOfDigits={SIGN_IN_CODE_LENGTH}
        focusColor={colors.accent}
        onFilled={verifyCode.run}
        textInputProps={{ accessibilityLabel: 'Sign-in code', keyboardAppearance: 'dark' }}
        textProps={{ maxFontSizeMultiplier: 1.4 }}
        theme={{ pinCodeContainerStyle: styles.digitBox, pinCodeTextStyle: styles.digit }}
      />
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

const styles = StyleSheet.create({
  digitBox: {
    width: '15%',
    height: sizes.touchTargetOverVideo,
    borderRadius: radii.row,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  digit: { ...typography.title, color: colors.text },
});
