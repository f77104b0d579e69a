import { useStore } from 'zustand';

import type { LogState } from '@/lib/log/logState';

import { useSession } from './useSession';

/**
 * Subscribes to a part of the log. `selector` must return a stable value: a map, a record, a primitive or the result
 * of a selector in `lib/log/selectors`. Derive anything else with `useMemo`, or wrap `selector` in `useShallow`.
 */
export function useLog<Selection>(selector: (log: LogState) => Selection): Selection {
  return useStore(useSession().log, selector);
}
