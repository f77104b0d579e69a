import { useCallback } from 'react';

import { useAsyncValue } from './useAsyncValue';
import { useIsOnline } from './useIsOnline';
import { useLog } from './useLog';
import { useSession } from './useSession';

/** The local URI of a Media's poster picture. It is null while loading and when no picture can be had. */
export function useThumbnailUri(mediaId: string | null): string | null {
  const { mediaFiles } = useSession();
  const isOnline = useIsOnline();
  const thumbKey = useLog((log) => log.media.get(mediaId ?? '')?.thumbKey);
  const loadUri = useCallback(
    async () => (mediaId === null ? null : mediaFiles.getThumbnailUri(mediaId)),
    [mediaFiles, mediaId],
  );
  const thumbnail = useAsyncValue(mediaId ?? '', `${isOnline} ${thumbKey}`, loadUri);
  return thumbnail.state === 'ready' ? thumbnail.value : null;
}
