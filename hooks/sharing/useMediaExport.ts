import type { Media } from '@/domain/records/log';
import { useSession } from '@/hooks/session/useSession';

import { useFileExport, type FileExport } from './useFileExport';

/** Saves or shares the original of `media`, after downloading it if it is not on the phone. */
export function useMediaExport(media: Media): FileExport {
  const { mediaFiles } = useSession();
  return useFileExport(() => mediaFiles.getLocalUri(media.id), media.contentType);
}
