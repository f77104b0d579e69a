import { useEffect, useState } from 'react';

import { exportDataContract, getArchiveStatusContract, type ArchiveStatus } from '@/domain/api/account';
import { getUserMessage } from '@/domain/errors';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useServices } from '@/hooks/useServices';

const POLL_INTERVAL_MS = 2000;

interface Archive {
  /** Null until the server has answered once. */
  status: ArchiveStatus | null;
  /** Set while the status cannot be read. Reading is retried. */
  errorMessage: string | null;
  requestArchive: () => Promise<void>;
  /** Returns a newly signed link, or null when the archive has expired meanwhile. */
  fetchLink: () => Promise<string | null>;
}

/** Follows the account's data archive, by polling while the server builds it. */
export function useArchiveStatus(): Archive {
  const { callFunction } = useServices();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<Pick<Archive, 'status' | 'errorMessage'>>({ status: null, errorMessage: null });

  useEffect(() => {
    const { status, errorMessage } = result;
    if (!isOnline || (status && status.state !== 'running')) return;
    let isCurrent = true;
    const readStatus = (): Promise<unknown> =>
      callFunction(getArchiveStatusContract, {}).then(
        (newStatus) => isCurrent && setResult({ status: newStatus, errorMessage: null }),
        (error: unknown) => isCurrent && setResult({ status, errorMessage: getUserMessage(error) }),
      );
    const timer = setTimeout(readStatus, status || errorMessage ? POLL_INTERVAL_MS : 0);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [callFunction, isOnline, result]);

  return {
    ...result,
    requestArchive: async () => setResult({ status: await callFunction(exportDataContract, {}), errorMessage: null }),
    fetchLink: async () => {
      const status = await callFunction(getArchiveStatusContract, {});
      setResult({ status, errorMessage: null });
      return status.state === 'done' ? status.url : null;
    },
  };
}
