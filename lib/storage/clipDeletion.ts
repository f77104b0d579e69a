import type { Media } from '@/domain/records/log';
import { describeMediaDeletion } from '@/lib/activities/describeDeletion';
import type { LogCollections } from '@/lib/log/logState';
import { selectMediaOfActivity } from '@/lib/log/selectors';
import type { AccountSession } from '@/lib/session/accountSession';

/** Counts the Activities that have no Media besides those in `mediaList`. */
function countEmptiedActivities(log: LogCollections, mediaList: readonly Media[]): number {
  const mediaIds = new Set(mediaList.map(({ id }) => id));
  const activityIds = new Set(mediaList.map(({ activityId }) => activityId));
  const isEmptied = (activityId: string): boolean =>
    selectMediaOfActivity(log, activityId).every(({ id }) => mediaIds.has(id));
  return [...activityIds].filter(isEmptied).length;
}

export function isOnlyMediaOfActivity(log: LogCollections, media: Media): boolean {
  return countEmptiedActivities(log, [media]) === 1;
}

/** Returns the confirmation text for calling `deleteClip` on each of `mediaList`. */
export function describeClipDeletion(log: LogCollections, mediaList: readonly Media[]): string {
  const mediaText = describeMediaDeletion(log, mediaList);
  const activityCount = countEmptiedActivities(log, mediaList);
  if (activityCount === 0) return mediaText;
  const activityText =
    activityCount === 1
      ? '1 session has no other clip, so it is deleted too, with its notes.'
      : `${activityCount} sessions have no other clip, so they are deleted too, with their notes.`;
  return `${mediaText}\n\n${activityText}`;
}

/** Deletes `media`, or its Activity when that has no other Media. */
export function deleteClip(session: AccountSession, media: Media): Promise<void> {
  return isOnlyMediaOfActivity(session.log.getState(), media)
    ? session.deleteRecord('activities', media.activityId)
    : session.deleteRecord('media', media.id);
}
