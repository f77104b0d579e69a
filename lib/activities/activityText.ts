import { format } from 'date-fns/format';

import { formatCount } from '@/domain/formatting';
import type { Activity, Media, Segment } from '@/domain/records/log';

export const DEFAULT_ACTIVITY_TITLE = 'Practice';

export function getActivityTitle(activity: Pick<Activity, 'title'>): string {
  return activity.title.trim() || DEFAULT_ACTIVITY_TITLE;
}

/** Returns, for example, "2 clips" or "1 clip, 3 photos". */
export function formatMediaCount(mediaList: readonly Pick<Media, 'kind'>[]): string {
  const photoCount = mediaList.filter((media) => media.kind === 'photo').length;
  const clipCount = mediaList.length - photoCount;
  if (photoCount === 0) return formatCount(clipCount, 'clip');
  if (clipCount === 0) return formatCount(photoCount, 'photo');
  return `${formatCount(clipCount, 'clip')}, ${formatCount(photoCount, 'photo')}`;
}

/** Returns, for example, "3 attempts" or "10 attempts · 7 clean". Only a labelled segment is an attempt. */
export function summarizeAttempts(segments: readonly Segment[]): string {
  const attempts = segments.filter(({ elementId }) => elementId !== null);
  if (attempts.length === 0) return 'Not labelled yet';
  const cleanCount = attempts.filter(({ outcome }) => outcome === 'clean').length;
  return formatCount(attempts.length, 'attempt') + (cleanCount > 0 ? ` · ${cleanCount} clean` : '');
}

/** Names a clip for the user: by its file name if it was imported, otherwise by when it was filmed. */
export function describeMedia({ fileName, capturedAt }: Pick<Media, 'fileName' | 'capturedAt'>): string {
  return fileName ?? `Filmed ${format(capturedAt, 'MMM d, h:mm a')}`;
}
