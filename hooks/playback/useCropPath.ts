import { useMemo } from 'react';

import type { Media } from '@/domain/records/log';
import { createCropPath, type CropPath } from '@/domain/tracking/cropPath';
import { useTrackingPath } from '@/hooks/session/useTrackingPath';
import { getAspectRatio } from '@/lib/playback/viewport';

/** Returns the crops that follow the skater, or null unless `isEnabled` and the tracking path is loaded. */
export function useCropPath(media: Media, outputAspectRatio: number, isEnabled: boolean): CropPath | null {
  const samples = useTrackingPath(isEnabled ? media.id : null);
  const frameAspectRatio = getAspectRatio(media);
  return useMemo(
    () => samples && createCropPath(samples, { frameAspectRatio, outputAspectRatio }),
    [samples, frameAspectRatio, outputAspectRatio],
  );
}
