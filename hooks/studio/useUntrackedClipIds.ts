import { useCallback } from 'react';

import type { StudioClip } from '@/domain/studio/studioClip';
import { isSkaterTracked } from '@/domain/studio/videoLayout';
import { decodeTrackingPath } from '@/domain/tracking/trackingPath';
import { useAsyncValue } from '@/hooks/session/useAsyncValue';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useSession } from '@/hooks/session/useSession';

/** The ids of the memoized `clips` in which the renderer will not follow the skater. Empty until their paths have loaded. */
export function useUntrackedClipIds(clips: readonly StudioClip[]): string[] {
  const { mediaFiles } = useSession();
  const isOnline = useIsOnline();
  const loadIds = useCallback(async () => {
    const ids: string[] = [];
    for (const clip of clips) {
      const encodedSamples = clip.media.trackingPathRevision && (await mediaFiles.loadTrackingPath(clip.media.id));
      const samples = encodedSamples ? decodeTrackingPath(encodedSamples) : null;
      if (!isSkaterTracked(samples ?? [], clip)) ids.push(clip.id);
    }
    return ids;
  }, [clips, mediaFiles]);
  const result = useAsyncValue('untrackedClipIds', `${isOnline}`, loadIds);
  return result.state === 'ready' ? result.value : [];
}
