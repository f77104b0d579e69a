import { useCallback, useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { getErrorCode, getUserMessage, type ErrorCode } from '@/domain/errors';

import { useAsyncValue } from './useAsyncValue';
import { useIsOnline } from './useIsOnline';
import { useLog } from './useLog';
import { useSession } from './useSession';

export type MediaSourceState =
  | { state: 'loading' }
  | { state: 'ready'; uri: string; isLocal: boolean }
  /** `code` is `offline`, `mediaNotUploaded`, `fileMissing`, `notFound`, or the error of the URL request. */
  | { state: 'unavailable'; code: ErrorCode; message: string };

export type MediaSource = MediaSourceState & {
  /** Locates the original again. Call it after a player error, which an expired URL causes, and for Retry. */
  reload(): void;
};

interface MediaSourceOptions {
  /** False for a thumbnail or a preview, which must not postpone the cleanup of the local file. */
  isOpenedByUser?: boolean;
}

/** The URI of a Media's original: the local file, or a signed URL. A playing URL is not dropped when going offline. */
export function useMediaSource(mediaId: string, { isOpenedByUser = true }: MediaSourceOptions = {}): MediaSource {
  const { mediaFiles, localFiles } = useSession();
  const isOnline = useIsOnline();
  const uploadState = useLog((log) => log.media.get(mediaId)?.uploadState);
  const hasLocalFile = useStore(localFiles, ({ filesByMediaId }) => filesByMediaId.has(mediaId));
  const [reloadCount, setReloadCount] = useState(0);
  const reload = useCallback(() => setReloadCount((count) => count + 1), []);

  const locateOriginal = useCallback(() => mediaFiles.locateOriginal(mediaId), [mediaFiles, mediaId]);
  const revision = `${hasLocalFile} ${isOnline} ${uploadState}`;
  const location = useAsyncValue(`${mediaId} ${reloadCount}`, revision, locateOriginal);

  useEffect(() => {
    // If the time of use cannot be saved, the cleanup may remove an uploaded file early, and it then streams.
    if (isOpenedByUser) void Promise.allSettled([mediaFiles.markOpened(mediaId)]);
  }, [isOpenedByUser, mediaFiles, mediaId]);

  return useMemo(() => {
    if (location.state === 'loading') return { state: 'loading', reload };
    if (location.state === 'ready') return { state: 'ready', ...location.value, reload };
    return {
      state: 'unavailable',
      code: getErrorCode(location.error),
      message: getUserMessage(location.error),
      reload,
    };
  }, [location, reload]);
}
