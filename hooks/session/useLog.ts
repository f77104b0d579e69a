import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { LogState } from '@/lib/log/logState';

import { useSession } from './useSession';

/** Replaces the session's log store in a part of the tree. */
export const LogStoreContext = createContext<StoreApi<LogState> | null>(null);

/**
 * Subscribes to a part of the log. `selector` must return a stable value: a map, a record, a primitive or the result
 * of a selector in `lib/log/selectors`. Derive anything else with `useMemo`, or wrap `selector` in `useShallow`.
 */
export function useLog<Selection>(selector: (log: LogState) => Selection): Selection {
  const { log } = useSession();
  return useStore(useContext(LogStoreContext) ?? log, selector);
}
