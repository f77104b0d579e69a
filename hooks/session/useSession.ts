import { createContext, useContext } from 'react';

import type { AccountSession } from '@/lib/session/accountSession';

export const SessionContext = createContext<AccountSession | null>(null);

export function useSession(): AccountSession {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionContext provider');
  return session;
}
