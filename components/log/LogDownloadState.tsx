import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { getMessageForCode } from '@/domain/errors';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useSession } from '@/hooks/session/useSession';

/** Replaces a tab's empty state until this device has downloaded the whole log once. */
export function LogDownloadState(): ReactElement {
  const { syncStatus, reconnect } = useSession();
  const errorCode = useStore(syncStatus, (status) => status.errorCode);
  const isOnline = useIsOnline();

  if (!isOnline) {
    return <EmptyState icon="cloud-offline" title="Connect to get your log" message="It's safe in the cloud." />;
  }
  if (errorCode === null) return <LoadingState label="Getting your log…" />;
  return (
    <EmptyState icon="alert-circle" title="Couldn't get your log" message={getMessageForCode(errorCode)}>
      <Button label="Try again" variant="secondary" onPress={reconnect} />
    </EmptyState>
  );
}
