import { useEffect } from 'react';

import { formatCount } from '@/domain/formatting';
import { useSession } from '@/hooks/session/useSession';
import { useServices } from '@/hooks/useServices';
import { showErrorToast, showToast } from '@/hooks/useToast';
import { recoverRecordings, type RecoveryResult } from '@/lib/recording/recovery';

function showRecoveryResult({ recoveredMedia, unplayableCount }: RecoveryResult): void {
  const sentences = [
    recoveredMedia.length > 0 && `Recovered ${formatCount(recoveredMedia.length, 'clip')} from last time.`,
    unplayableCount > 0 && `${formatCount(unplayableCount, 'unfinished clip')} couldn't be recovered.`,
  ].filter(Boolean);
  if (sentences.length > 0) showToast({ message: sentences.join(' '), isError: unplayableCount > 0 });
}

/** Adds to the log, once per session, the recordings that a crash left in the camera's cache. */
export function useRecordingRecovery(): void {
  const session = useSession();
  const { camera, fileStore } = useServices();
  useEffect(() => {
    recoverRecordings({ session, fileStore }, camera).then(showRecoveryResult, showErrorToast);
  }, [camera, fileStore, session]);
}
