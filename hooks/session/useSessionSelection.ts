import { useCallback, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { AccountSession } from '@/lib/session/accountSession';

import { useSession } from './useSession';

/** Subscribes to a value that is computed from the log, the outbox, the local files and the uploads together. */
export function useSessionSelection<Selection>(selector: (session: AccountSession) => Selection): Selection {
  const session = useSession();
  const selectStableValue = useShallow(selector);
  const subscribe = useCallback(
    (listener: () => void) => {
      const stores = [session.log, session.outbox, session.localFiles, session.uploads, session.unreadableCounts];
      const unsubscribeFunctions = stores.map((store) => store.subscribe(listener));
      return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    },
    [session],
  );
  return useSyncExternalStore(subscribe, () => selectStableValue(session));
}
