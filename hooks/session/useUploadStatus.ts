import { getCombinedUploadStatus, type UploadStatus } from '@/lib/uploads/uploadStatus';

import { useSessionSelection } from './useSessionSelection';

/** The upload status of one Media, or of several together, such as those of an Activity. */
export function useUploadStatus(mediaIds: string | readonly string[]): UploadStatus {
  return useSessionSelection((session) => getCombinedUploadStatus(session, [mediaIds].flat()));
}
