import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { SkaterTap } from '@/domain/api/segmentation';
import { useSession } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { type AutoSegmentRun, getRunStore, runAutoSegment } from '@/lib/segmentation/autoSegmentRuns';

export interface AutoSegment {
  run: AutoSegmentRun | undefined;
  startRun: (tap: SkaterTap | null) => void;
}

/** Returns the video's latest run since the app started. */
export function useAutoSegmentRun(mediaId: string): AutoSegmentRun | undefined {
  return useStore(getRunStore(useSession()), (runs) => runs[mediaId]);
}

/** `onSegmentsFound` is called when a run adds segments while the caller is mounted. */
export function useAutoSegment(mediaId: string, onSegmentsFound?: (firstSegmentId: string) => void): AutoSegment {
  const session = useSession();
  const { callFunction } = useServices();
  const store = getRunStore(session);
  const run = useAutoSegmentRun(mediaId);
  const notifySegmentsFound = useEffectEvent((firstSegmentId: string) => onSegmentsFound?.(firstSegmentId));

  useEffect(
    () =>
      store.subscribe(({ [mediaId]: currentRun }, { [mediaId]: previousRun }) => {
        if (currentRun === previousRun || currentRun?.state !== 'finished') return;
        const [firstSegmentId] = currentRun.segmentIds;
        if (firstSegmentId !== undefined) notifySegmentsFound(firstSegmentId);
      }),
    [mediaId, store],
  );

  return {
    run,
    startRun: (tap) => void runAutoSegment(session, callFunction, mediaId, tap),
  };
}
