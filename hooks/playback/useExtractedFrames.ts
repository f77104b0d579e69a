import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { FrameImage, FrameRequest } from '@/lib/playback/frameExtractor';

/** Each extraction opens a decoder, so a request waits until the user has stopped changing it. */
const DEBOUNCE_DELAY_MS = 250;

export type ExtractedFrames = { state: 'loading' | 'failed' } | { state: 'ready'; images: FrameImage[] };

/** Extracts the frames of `request`. It is loading while `request` is null, and starts again when it is set. */
export function useExtractedFrames(request: FrameRequest | null): ExtractedFrames {
  const { frameExtractor } = useServices();
  const requestKey = JSON.stringify(request);
  const [result, setResult] = useState<{ requestKey: string; frames: ExtractedFrames } | null>(null);
  const getRequest = useEffectEvent(() => request);

  useEffect(() => {
    const currentRequest = getRequest();
    if (!currentRequest) return;
    let isCurrent = true;
    const publishFrames = (frames: ExtractedFrames): unknown => isCurrent && setResult({ requestKey, frames });
    const timeout = setTimeout(() => {
      frameExtractor.extractFrames(currentRequest).then(
        (images) => publishFrames({ state: 'ready', images }),
        () => publishFrames({ state: 'failed' }),
      );
    }, DEBOUNCE_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeout);
      setResult(null);
    };
  }, [frameExtractor, requestKey]);

  return result?.requestKey === requestKey ? result.frames : { state: 'loading' };
}
