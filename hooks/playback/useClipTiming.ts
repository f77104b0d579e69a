import { useCallback, useMemo } from 'react';

import type { Media } from '@/domain/records/log';
import { useAsyncValue } from '@/hooks/session/useAsyncValue';
import type { MediaSource } from '@/hooks/session/useMediaSource';
import { useServices } from '@/hooks/useServices';
import { getClipTiming, type ClipTiming } from '@/lib/playback/frames';
import { readFrameTimesMs } from '@/lib/playback/frameTimes';

/** Returns the timing of a video, to which a file on the phone adds the time of every frame once they are read. */
export function useClipTiming({ durationMs, frameRate }: Media, source: MediaSource): ClipTiming {
  const { fileStore } = useServices();
  const localUri = source.state === 'ready' && source.isLocal ? source.uri : null;
  const loadFrameTimes = useCallback(
    async () => (localUri === null ? undefined : readFrameTimesMs(fileStore, localUri)),
    [fileStore, localUri],
  );
  const frameTimes = useAsyncValue(localUri ?? '', '', loadFrameTimes);
  const frameTimesMs = frameTimes.state === 'ready' ? frameTimes.value : undefined;

  return useMemo(
    () => ({ ...getClipTiming({ durationMs, frameRate }), frameTimesMs }),
    [durationMs, frameRate, frameTimesMs],
  );
}
