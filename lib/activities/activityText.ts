import { format } from 'date-fns/format';

import { formatCount } from '@/domain/formatting';
import type { Activity, Media } from '@/domain/records/log';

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

/** Names a clip for the user: by its file name if it was imported, otherwise by when it was filmed. */
export function describeMedia({ fileName, capturedAt }: Pick<Media, 'fileName' | 'capturedAt'>): string {
  return fileName ?? `Filmed ${format(capturedAt, 'MMM d, h:mm a')}`;
}
