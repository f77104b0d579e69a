import type { Segment } from '@/domain/records/log';
import type { LogCollections } from '@/lib/log/logState';
import {
  selectActivitiesOfSkater,
  selectMediaOfActivity,
  selectSegmentsOfMedia,
  selectSkaters,
} from '@/lib/log/selectors';

export interface OtherAttempt {
  segment: Segment;
  date: string;
  /** Null for the same skater. */
  otherSkaterName: string | null;
}

/** Returns every segment of the account except `firstSegment`: the same skater's first, each skater's newest first. */
export function listOtherAttempts(log: LogCollections, firstSegment: Segment): OtherAttempt[] {
  const ownSkaterId = log.activities.get(log.media.get(firstSegment.mediaId)?.activityId ?? '')?.skaterId;
  const skaters = [...selectSkaters(log)].sort(
    (first, second) => Number(second.id === ownSkaterId) - Number(first.id === ownSkaterId),
  );
  return skaters.flatMap(({ id: skaterId, name }) =>
    selectActivitiesOfSkater(log, skaterId).flatMap(({ id: activityId, date }) =>
      selectMediaOfActivity(log, activityId)
        .flatMap((media) => selectSegmentsOfMedia(log, media.id))
        .filter((segment) => segment.id !== firstSegment.id)
        .reverse()
        .map((segment) => ({ segment, date, otherSkaterName: skaterId === ownSkaterId ? null : name })),
    ),
  );
}
