import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice, OfflineNote } from '@/components/ui/Notice';
import { getMessageForCode } from '@/domain/errors';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useSession } from '@/hooks/session/useSession';

const SAVED_ON_PHONE_MESSAGE =
  'Your changes are saved on this phone, and sync by themselves when you have a connection.';

/** Says why sync is not progressing. It renders nothing while sync works. */
export function SyncInterruptionNotice(): ReactElement | null {
  const { syncStatus, reconnect } = useSession();
  const isOnline = useIsOnline();
  const errorCode = useStore(syncStatus, (status) => status.errorCode);
  if (!isOnline) return <OfflineNote message={SAVED_ON_PHONE_MESSAGE} />;
  if (errorCode === null) return null;

  const needsUser = errorCode === 'diskFull' || errorCode === 'unauthenticated';
  return (
    <Notice
      tone="warning"
      title="Can't sync right now"
      message={needsUser ? getMessageForCode(errorCode) : SAVED_ON_PHONE_MESSAGE}
    >
      <Button label="Try now" variant="secondary" shape="pill" onPress={reconnect} />
    </Notice>
  );
}
