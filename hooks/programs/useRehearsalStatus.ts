import type { Program, Rehearsal } from '@/domain/records/programs';
import { useIsOnline } from '@/hooks/session/useIsOnline';
import { useLog } from '@/hooks/session/useLog';
import { useUploadStatus } from '@/hooks/session/useUploadStatus';
import { getRehearsalStatus, type RehearsalStatus } from '@/lib/programs/rehearsalStatus';

export function useRehearsalStatus(rehearsal: Rehearsal, { referenceMediaId }: Program): RehearsalStatus {
  // A deleted reference has no upload to wait for, because the server keeps its fingerprint.
  const hasReference = useLog((log) => log.media.has(referenceMediaId));
  const uploadStatus = useUploadStatus(hasReference ? [rehearsal.mediaId, referenceMediaId] : rehearsal.mediaId);
  return getRehearsalStatus(rehearsal, uploadStatus, useIsOnline());
}
