import { useState, type ReactElement } from 'react';

import { CodeStep } from '@/components/auth/CodeStep';
import { EmailStep } from '@/components/auth/EmailStep';

export function SignInScreen(): ReactElement {
  const [{ step, email }, setState] = useState<{ step: 'email' | 'code'; email: string }>({ step: 'email', email: '' });

  if (step === 'code') return <CodeStep email={email} onChangeEmail={() => setState({ step: 'email', email })} />;
  return <EmailStep initialEmail={email} onCodeSent={(address) => setState({ step: 'code', email: address })} />;
}
