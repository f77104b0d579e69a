import { useState, type ReactElement } from 'react';

import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';
import { useAndroidBack } from '@/hooks/useAndroidBack';

export function SignInScreen(): ReactElement {
  const [{ step, email }, setState] = useState<{ step: 'email' | 'code'; email: string }>({ step: 'email', email: '' });
  const showEmailStep = (): void => setState({ step: 'email', email });
  useAndroidBack(step === 'code', showEmailStep);

  if (step === 'code') return <CodeStep email={email} onChangeEmail={showEmailStep} />;
  return <EmailStep initialEmail={email} onCodeSent={(address) => setState({ step: 'code', email: address })} />;
}
