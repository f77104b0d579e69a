import { useEffect, useReducer } from 'react';

import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useSession } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { FrameThumbnails } from '@/lib/playback/frameThumbnails';
import type { AppServices } from '@/lib/services';
import type { AccountSession } from '@/lib/session/accountSession';

const thumbnailsBySession = new WeakMap<AccountSession, FrameThumbnails>();

function getFrameThumbnails(session: AccountSession, services: AppServices): FrameThumbnails {
  const thumbnails =
    thumbnailsBySession.get(session) ?? new FrameThumbnails(session.accountId, session.mediaFiles, services);
  thumbnailsBySession.set(session, thumbnails);
  return thumbnails;
}

/** Returns a picture of a video near `timeMs`, or undefined while it loads, without a time, and when it fails. */
export function useFrameThumbnailUri(mediaId: string, timeMs: number | undefined): string | undefined {
  const thumbnails = getFrameThumbnails(useSession(), useServices());
  const isOnline = useIsOnline();
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const uri = timeMs === undefined ? undefined : thumbnails.findUri(mediaId, timeMs);

  useEffect(() => {
    if (timeMs === undefined || uri !== undefined) return;
    const controller = new AbortController();
    // After a failure the caller keeps the poster, and a change of connection retries.
    void Promise.allSettled([thumbnails.loadThumbnail(mediaId, timeMs, controller.signal)]).then(([result]) => {
      if (result.status === 'fulfilled' && !controller.signal.aborted) requestRender();
    });
    return () => controller.abort();
  }, [thumbnails, mediaId, timeMs, uri, isOnline]);

  return uri;
}
