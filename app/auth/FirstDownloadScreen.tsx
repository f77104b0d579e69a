import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getMessageForCode, type ErrorCode } from '@/domain/errors';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useSession } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/hooks/useToast';

function describeFailure(errorCode: ErrorCode): string {
  if (errorCode === 'offline') return "You're offline. It opens as soon as you have a connection.";
  if (errorCode === 'unauthenticated') return getMessageForCode(errorCode);
  return "Rinkreel couldn't get it just now, and keeps trying.";
}

/** Shown after a sign-in, until the device knows the account's skaters. */
export function FirstDownloadScreen(): ReactElement {
  const { auth } = useServices();
  const isOnline = useIsOnline();
  const syncErrorCode = useStore(useSession().syncStatus, (status) => status.errorCode);
  const errorCode = isOnline ? syncErrorCode : 'offline';

  return (
    <Screen>
      {errorCode ? (
        <EmptyState icon="cloud-offline" title="Your log isn't on this phone yet" message={describeFailure(errorCode)}>
          <Button label="Sign out" variant="secondary" onPress={() => auth.signOut().catch(showErrorToast)} />
        </EmptyState>
      ) : (
        <LoadingState label="Getting your log…" />
      )}
    </Screen>
  );
}
