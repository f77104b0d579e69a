import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useLog } from '@/hooks/session/useLog';
import { type Attempt, listAttempts } from '@/lib/progress/attempts';

/** Returns the skater's attempts, newest first. */
export function useAttempts(skaterId: string): readonly Attempt[] {
  const log = useLog(useShallow(({ activities, media, segments }) => ({ activities, media, segments })));
  return useMemo(() => listAttempts(log, skaterId), [log, skaterId]);
}
