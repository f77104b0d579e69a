import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import type { StudioFormat } from '@/domain/records/studio';
import type { StudioClip } from '@/domain/studio/studioClip';
import { useUntrackedClipIds } from '@/hooks/studio/useUntrackedClipIds';
import { formatClipNumbers, listClipNumbers } from '@/lib/studio/clipNumbers';

interface FramingHintProps {
  clips: readonly StudioClip[];
  format: StudioFormat;
}

/** Says how to enlarge wide clips without a tracking path, which fill only a third of a vertical video. */
export function FramingHint({ clips, format }: FramingHintProps): ReactElement | null {
  const untrackedClipIds = useUntrackedClipIds(clips);
  const clipNumbers = listClipNumbers(
    clips,
    ({ id, media }) => media.width > media.height && untrackedClipIds.includes(id),
  );
  if (format === 'landscape' || clipNumbers.length === 0) return null;
  return (
    <Notice
      icon="scan"
      title={`${formatClipNumbers(clipNumbers)} won't fill the screen`}
      message="Choose Landscape, or run Auto-segment in the session so the video can follow the skater."
    />
  );
}
