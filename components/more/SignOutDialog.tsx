import type { ReactElement } from 'react';

import { ConfirmDialog } from '@/components/ui/ConfirmDialog';
import { useUnsentWork } from '@/hooks/session/useUnsentWork';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useServices } from '@/hooks/useServices';
import { describeUnsentWork } from '@/lib/account/describeUnsentWork';

export function SignOutDialog({ isVisible, onClose }: { isVisible: boolean; onClose: () => void }): ReactElement {
  const { auth } = useServices();
  const unsentDescription = describeUnsentWork(useUnsentWork());
  const signOut = useAsyncAction(() => auth.signOut());
  return (
    <ConfirmDialog
      isVisible={isVisible}
      title="Sign out?"
      message={
        unsentDescription === null
          ? "Everything is backed up. You'll need a connection and an e-mailed code to sign in again."
          : `${unsentDescription} Rinkreel keeps that here and uploads it the next time you sign in to this account. Don't delete the app before then.`
      }
      confirmLabel={unsentDescription === null ? 'Yes, sign out' : 'Sign out anyway'}
      isBusy={signOut.isRunning}
      errorMessage={signOut.errorMessage}
      onConfirm={signOut.run}
      onCancel={onClose}
    />
  );
}
