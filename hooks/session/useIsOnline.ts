import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '@/hooks/useServices';

/** It needs no session, so the sign-in screen can use it. */
export function useIsOnline(): boolean {
  const { networkMonitor } = useServices();
  const subscribe = useCallback((listener: () => void) => networkMonitor.subscribe(listener), [networkMonitor]);
  return useSyncExternalStore(subscribe, () => networkMonitor.getState().isOnline);
}
