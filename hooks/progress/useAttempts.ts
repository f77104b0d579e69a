import { useDeferredValue, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useLog } from '@/hooks/session/useLog';
import { type Attempt, listAttempts } from '@/lib/progress/attempts';

/** Returns the skater's attempts, newest first. They follow an edit in a deferred render, so that it paints first. */
export function useAttempts(skaterId: string): readonly Attempt[] {
  const currentLog = useLog(useShallow(({ activities, media, segments }) => ({ activities, media, segments })));
  const log = useDeferredValue(currentLog);
  return useMemo(() => listAttempts(log, skaterId), [log, skaterId]);
}
