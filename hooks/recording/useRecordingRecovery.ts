import { useEffect } from 'react';

import { formatCount } from '@/domain/formatting';
import { useSession } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { showErrorToast, showToast } from '@/hooks/useToast';
import { recoverRecordings } from '@/lib/recording/recovery';

/** Adds to the log, once per session, the recordings that a crash left in the camera's cache. */
export function useRecordingRecovery(): void {
  const session = useSession();
  const { camera, fileStore } = useServices();
  useEffect(() => {
    recoverRecordings({ session, fileStore }, camera).then((media) => {
      if (media.length > 0) showToast({ message: `Recovered ${formatCount(media.length, 'clip')} from last time.` });
    }, showErrorToast);
  }, [camera, fileStore, session]);
}
