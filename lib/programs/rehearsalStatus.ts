import type { Rehearsal, UnmatchedReason } from '@/domain/records/programs';
import type { UploadStatus } from '@/lib/uploads/uploadStatus';

import { describeMapping, getMusicMapping } from './musicMapping';

const UNMATCHED_MESSAGES: Record<UnmatchedReason, string> = {
  noAudioTrack: 'This video was saved without sound, so there is no music to match.',
  silence: 'This video is silent, so there is no music to match.',
  otherMusic: 'This doesn’t sound like the program’s music, or the music is too faint.',
  repeatedMusic: 'This is the program’s music, but the part in this video comes more than once. Check our best guess.',
  referenceNoAudioTrack: 'The reference video was saved without sound. Replace it from the program’s menu.',
  referenceSilence: 'The reference video is silent. Replace it from the program’s menu.',
  referenceDeleted: 'The reference video was deleted before its music was read. Replace it from the program’s menu.',
  analysisFailed: 'We couldn’t listen to this video just now.',
};

export interface RehearsalStatus {
  kind: 'aligned' | 'matching' | 'waiting' | 'uploadFailed' | 'offline' | 'unmatched';
  label: string;
  message: string;
}

function describeUploadWait(status: UploadStatus): string {
  if (status.state === 'failed') return `Matching needs both videos backed up. ${status.message}`;
  const reason = status.state === 'pending' ? status.reason : null;
  if (reason === 'wifi') return 'Uploads are waiting for Wi-Fi. Matching starts by itself after that.';
  if (reason === 'otherDevice') return 'Open Rinkreel on the phone that filmed the video, so that it can upload.';
  return 'Matching starts by itself once both videos are uploaded. Keep Rinkreel open.';
}

/** `uploadStatus` covers the rehearsal's video and the reference. */
export function getRehearsalStatus(
  rehearsal: Rehearsal,
  uploadStatus: UploadStatus,
  isOnline: boolean,
): RehearsalStatus {
  const mapping = getMusicMapping(rehearsal);
  if (mapping) {
    const label = rehearsal.manualOffsetMs === null ? 'Matched' : 'Set by hand';
    return { kind: 'aligned', label, message: describeMapping(mapping) };
  }
  if (rehearsal.state !== 'queued') {
    const message = UNMATCHED_MESSAGES[rehearsal.unmatchedReason ?? 'otherMusic'];
    return { kind: 'unmatched', label: 'Not matched', message };
  }
  if (!isOnline) {
    return { kind: 'offline', label: 'Offline', message: 'Matching starts by itself when you have a connection.' };
  }
  if (uploadStatus.state === 'uploaded') {
    return { kind: 'matching', label: 'Matching…', message: 'We’re listening for the program’s music.' };
  }
  const message = describeUploadWait(uploadStatus);
  if (uploadStatus.state === 'failed') return { kind: 'uploadFailed', label: 'Not uploaded', message };
  if (uploadStatus.state === 'pending') return { kind: 'waiting', label: 'Waiting for upload', message };
  const percent = Math.floor((100 * uploadStatus.sentBytes) / uploadStatus.totalBytes);
  return { kind: 'waiting', label: `Uploading ${percent}%`, message };
}
