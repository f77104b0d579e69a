import { useCallback } from 'react';

import { decodeTrackingPath, type TrackingSample } from '@/domain/tracking/trackingPath';

import { useAsyncValue } from './useAsyncValue';
import { useIsOnline } from './useIsOnline';
import { useLog } from './useLog';
import { useSession } from './useSession';

/** The skater's path through a video. It is null while loading, without a path, and offline before the first load. */
export function useTrackingPath(mediaId: string | null): readonly TrackingSample[] | null {
  const { mediaFiles } = useSession();
  const isOnline = useIsOnline();
  const revision = useLog((log) => log.media.get(mediaId ?? '')?.trackingPathRevision ?? null);
  const loadSamples = useCallback(async () => {
    const encodedSamples = mediaId === null || revision === null ? null : await mediaFiles.loadTrackingPath(mediaId);
    return encodedSamples === null ? null : decodeTrackingPath(encodedSamples);
  }, [mediaFiles, mediaId, revision]);
  const path = useAsyncValue(`${mediaId} ${revision}`, String(isOnline), loadSamples);
  return path.state === 'ready' ? path.value : null;
}
