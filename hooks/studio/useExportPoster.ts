import type { Media } from '@/domain/records/log';
import type { StudioExport } from '@/domain/records/studio';
import { useLog } from '@/hooks/session/useLog';

/** The video and time of an export's opening frame. `media` is undefined once the first clip has been deleted. */
export function useExportPoster({ segmentIds }: StudioExport): {
  media: Media | undefined;
  timeMs: number | undefined;
} {
  const [clipId = ''] = segmentIds;
  const segment = useLog((log) => log.segments.get(clipId));
  const media = useLog((log) => log.media.get(segment?.mediaId ?? clipId));
  return { media, timeMs: segment?.startMs };
}
