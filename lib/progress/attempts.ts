import type { Media, Segment } from '@/domain/records/log';
import type { LogCollections } from '@/lib/log/logState';
import { selectActivitiesOfSkater, selectMediaOfActivity, selectSegmentsOfMedia } from '@/lib/log/selectors';

/** A segment that is labelled with an element. */
export interface Attempt {
  elementId: string;
  /** The date of the activity, which the user can edit. */
  date: string;
  segment: Segment;
  media: Media;
}

/** Returns the skater's attempts, newest first: by the activity's date, then by capture time and position in the clip. */
export function listAttempts(
  log: Pick<LogCollections, 'activities' | 'media' | 'segments'>,
  skaterId: string,
): Attempt[] {
  const attempts: Attempt[] = [];
  for (const { id: activityId, date } of [...selectActivitiesOfSkater(log, skaterId)].reverse()) {
    for (const media of selectMediaOfActivity(log, activityId)) {
      for (const segment of selectSegmentsOfMedia(log, media.id)) {
        if (segment.elementId !== null) attempts.push({ elementId: segment.elementId, date, segment, media });
      }
    }
  }
  return attempts.reverse();
}

/** Keeps the order of `attempts`, both within a group and among the groups' first attempts. */
export function groupAttempts<Field extends 'elementId' | 'date', Item extends Pick<Attempt, Field>>(
  attempts: readonly Item[],
  field: Field,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const attempt of attempts) {
    const group = groups.get(attempt[field]);
    if (group) group.push(attempt);
    else groups.set(attempt[field], [attempt]);
  }
  return groups;
}

export function countSessions(attempts: readonly Attempt[]): number {
  return new Set(attempts.map((attempt) => attempt.media.activityId)).size;
}
