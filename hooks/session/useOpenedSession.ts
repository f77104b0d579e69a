import { useEffect, useEffectEvent, useState } from 'react';

import { getUserMessage } from '@/domain/errors';
import { useServices } from '@/hooks/useServices';
import { openAccountSession, type AccountSession } from '@/lib/session/accountSession';

export type OpenedSession =
  | { state: 'opening' }
  | { state: 'open'; session: AccountSession }
  | { state: 'failed'; message: string; retry(): void };

/**
 * Keeps the session of `accountId` open while mounted. When the server reports the account as deleted, it erases the
 * account's data and calls `onAccountDeleted`.
 */
export function useOpenedSession(accountId: string, onAccountDeleted: () => void): OpenedSession {
  const services = useServices();
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [result, setResult] = useState<{ accountId: string; openedSession: OpenedSession } | null>(null);
  const handleAccountDeleted = useEffectEvent(onAccountDeleted);

  useEffect(() => {
    let isMounted = true;
    let openSession: AccountSession | undefined;

    function reopenSession(): void {
      setResult(null);
      setAttemptIndex(attemptIndex + 1);
    }

    function handleOpened(session: AccountSession): void {
      if (!isMounted) return void session.close();
      openSession = session;
      session.syncStatus.subscribe(({ isAccountDeleted }, previousStatus) => {
        // `eraseDeletedAccounts` repeats a failed erasure after the sign-out.
        if (isAccountDeleted && !previousStatus.isAccountDeleted) {
          session.erase().then(handleAccountDeleted, handleAccountDeleted);
        }
      });
      setResult({ accountId, openedSession: { state: 'open', session } });
    }

    openAccountSession(accountId, services).then(handleOpened, (error: unknown) => {
      if (!isMounted) return;
      setResult({
        accountId,
        openedSession: { state: 'failed', message: getUserMessage(error), retry: reopenSession },
      });
    });
    return () => {
      isMounted = false;
      void openSession?.close();
    };
  }, [accountId, services, attemptIndex]);

  return result?.accountId === accountId ? result.openedSession : { state: 'opening' };
}
