import { MAX_TOTAL_CLIP_DURATION_MS, sumClipDurationsMs, TOTAL_DURATION_MESSAGE } from '@/domain/studio/limits';
import type { StudioClip } from '@/domain/studio/studioClip';
import type { PendingReason, UploadStatus } from '@/lib/uploads/uploadStatus';

import { formatClipNumbers, listClipNumbers } from './clipNumbers';

export interface ExportBlocker {
  title: string;
  message: string;
}

const UPLOADING_MESSAGE = 'You can export once the upload has finished.';
const PENDING_MESSAGES: Record<PendingReason, string> = {
  offline: UPLOADING_MESSAGE,
  queued: UPLOADING_MESSAGE,
  wifi: 'Uploads are waiting for Wi-Fi.',
  otherDevice: 'Open Rinkreel on the phone that filmed it.',
};

function describeUpload(uploadStatus: UploadStatus): string {
  if (uploadStatus.state === 'failed') return uploadStatus.message;
  return uploadStatus.state === 'pending' ? PENDING_MESSAGES[uploadStatus.reason] : UPLOADING_MESSAGE;
}

/** Returns why the server would refuse `clips`, whose combined upload status is `uploadStatus`, or null. */
export function findExportBlocker(clips: readonly StudioClip[], uploadStatus: UploadStatus): ExportBlocker | null {
  if (sumClipDurationsMs(clips) > MAX_TOTAL_CLIP_DURATION_MS) {
    return { title: 'Too long', message: TOTAL_DURATION_MESSAGE };
  }
  if (uploadStatus.state === 'uploaded') return null;

  const clipNumbers = listClipNumbers(clips, ({ media }) => media.uploadState !== 'uploaded');
  const verb = clipNumbers.length === 1 ? "isn't" : "aren't";
  return { title: `${formatClipNumbers(clipNumbers)} ${verb} backed up yet`, message: describeUpload(uploadStatus) };
}
