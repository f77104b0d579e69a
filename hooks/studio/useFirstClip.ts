import type { StudioExport } from '@/domain/records/studio';
import type { ClipRange } from '@/domain/studio/studioClip';
import { useLog } from '@/hooks/session/useLog';

/** The clip that opens an export, or undefined once it has been deleted. */
export function useFirstClip({ segmentIds }: StudioExport): ClipRange | undefined {
  const [clipId = ''] = segmentIds;
  const segment = useLog((log) => log.segments.get(clipId));
  const media = useLog((log) => log.media.get(segment?.mediaId ?? clipId));
  return media && { media, startMs: segment?.startMs ?? 0, endMs: segment?.endMs ?? media.durationMs ?? 0 };
}
