import { useMemo } from 'react';

import type { StudioClip } from '@/domain/studio/studioClip';
import { useLog } from '@/hooks/session/useLog';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';
import { selectActivitiesOfSkater } from '@/lib/log/selectors';
import { listStudioClips } from '@/lib/studio/clipLibrary';

/** The selected skater's clips, latest first, from at most `maxActivityCount` activities. */
export function useStudioClips(maxActivityCount = Infinity): StudioClip[] {
  const skaterId = useSelectedSkater().id;
  const activities = useLog((log) => selectActivitiesOfSkater(log, skaterId));
  const media = useLog((log) => log.media);
  const segments = useLog((log) => log.segments);
  const elements = useLog((log) => log.elements);
  return useMemo(
    () => listStudioClips({ media, segments, elements }, activities.slice(0, maxActivityCount)),
    [activities, elements, maxActivityCount, media, segments],
  );
}
