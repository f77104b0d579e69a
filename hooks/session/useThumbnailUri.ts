import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useIsOnline } from './useIsOnline';
import { useLog } from './useLog';
import { useSession } from './useSession';

/** The local URI of a Media's poster picture. It is null while loading and when no picture is available. */
export function useThumbnailUri(mediaId: string | null): string | null {
  const { mediaFiles, thumbnailUris } = useSession();
  const isOnline = useIsOnline();
  const thumbKey = useLog((log) => log.media.get(mediaId ?? '')?.thumbKey);
  const uri = useStore(thumbnailUris, (urisByMediaId) => urisByMediaId[mediaId ?? ''] ?? null);

  useEffect(() => {
    if (mediaId === null || uri !== null) return;
    // After a failure the caller keeps its placeholder, and a change of `isOnline` or `thumbKey` retries.
    void Promise.allSettled([mediaFiles.getThumbnailUri(mediaId)]).then(([result]) => {
      if (result.status === 'fulfilled' && result.value !== null) thumbnailUris.setState({ [mediaId]: result.value });
    });
  }, [mediaFiles, thumbnailUris, mediaId, uri, isOnline, thumbKey]);

  return uri;
}
