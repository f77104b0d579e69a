import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState, LoadingState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { getMessageForCode } from '@/domain/errors';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useSession } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/hooks/useToast';

/** Shown after a sign-in, until the device knows the account's skaters. */
export function FirstDownloadScreen(): ReactElement {
  const { auth } = useServices();
  const isOnline = useIsOnline();
  const syncErrorCode = useStore(useSession().syncStatus, (status) => status.errorCode);
  const errorCode = isOnline ? syncErrorCode : 'offline';

  return (
    <Screen>
      {errorCode ? (
        <EmptyState
          icon="cloud-offline"
          title="Your log isn't on this phone yet"
          message={`${getMessageForCode(errorCode)} Rinkreel keeps trying by itself.`}
        >
          <Button label="Sign out" variant="secondary" onPress={() => auth.signOut().catch(showErrorToast)} />
        </EmptyState>
      ) : (
        <LoadingState label="Getting your log…" />
      )}
    </Screen>
  );
}
