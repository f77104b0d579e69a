import { useEffect } from 'react';

import { useServices } from '@/hooks/useServices';
import { createRetryingWorker } from '@/lib/async/retryingWorker';
import { eraseDeletedAccounts } from '@/lib/session/eraseAccountData';

import { useIsOnline } from './useIsOnline';

/** Erases the data kept for signed-out accounts once the server reports them as deleted. It needs no session. */
export function useEraseDeletedAccounts(signedInAccountId: string | null): void {
  const services = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return;
    const controller = new AbortController();
    createRetryingWorker({
      run: () => eraseDeletedAccounts(services, signedInAccountId),
      signal: controller.signal,
    }).schedule();
    return () => controller.abort();
  }, [isOnline, services, signedInAccountId]);
}
