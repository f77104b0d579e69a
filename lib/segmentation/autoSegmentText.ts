import { formatCount } from '@/domain/formatting';
import type { DetectedKind, Segment } from '@/domain/records/log';
import type { UploadStatus } from '@/lib/uploads/uploadStatus';

export interface NoticeText {
  title: string;
  message: string;
}

/** Describes a finished run. `newSegments` are those that it added, of `detectedCount` that it found. */
export function describeResult(newSegments: readonly Segment[], detectedCount: number): NoticeText {
  if (detectedCount === 0) {
    return {
      title: 'Nothing found',
      message: "We couldn't see anyone skating in this clip. Show us the skater, or add segments by hand.",
    };
  }
  if (newSegments.length === 0) {
    return { title: 'Nothing new', message: 'Everything we found already has a segment.' };
  }

  const countKind = (kind: DetectedKind): number =>
    newSegments.filter(({ detectedKind }) => detectedKind === kind).length;
  const elementCounts = (['jump', 'spin'] as const)
    .filter((kind) => countKind(kind) > 0)
    .map((kind) => formatCount(countKind(kind), kind));
  if (elementCounts.length === 0) {
    return {
      title: `Split into ${formatCount(newSegments.length, 'part')}`,
      message: 'We saw no jumps or spins, so we split the clip where the skater pauses.',
    };
  }
  return { title: `Found ${elementCounts.join(' and ')}`, message: 'Label each attempt and it counts in Progress.' };
}

/** Explains why a clip that is not uploaded cannot be split yet. */
export function describeUploadWait(status: Exclude<UploadStatus, { state: 'uploaded' }>): NoticeText {
  const title = 'Not backed up yet';
  if (status.state === 'failed') {
    return { title, message: `Auto-segment needs this clip backed up first. ${status.message}` };
  }
  if (status.state === 'pending' && status.reason === 'wifi') {
    return { title, message: 'This clip is waiting for Wi-Fi. You can split it once it has uploaded.' };
  }
  if (status.state === 'pending' && status.reason === 'otherDevice') {
    return { title, message: 'Open Rinkreel on the phone that filmed this clip, so that it can upload.' };
  }
  return { title, message: 'You can split this clip as soon as it has uploaded.' };
}
