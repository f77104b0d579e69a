import type { Segment } from '@/domain/records/log';
import type { Attempt } from '@/lib/progress/attempts';

import { buildActivity, buildSegment, buildVideo } from './factories';
import type { RecordLists } from './memory/memoryCloud';

type AttemptFields = Partial<Segment> & { date?: string; elementId?: string };

/** Builds a single axel unless `elementId` is given. */
export function buildAttempt({ date = '2026-10-05', elementId = '1A', ...fields }: AttemptFields = {}): Attempt {
  const media = buildVideo({ activityId: `activity-${date}` });
  return { elementId, date, media, segment: buildSegment({ ...fields, mediaId: media.id, elementId }) };
}

/** Returns the records of a log that has `attempts`, with one activity per date. */
export function buildAttemptRecords(attempts: readonly Attempt[]): RecordLists {
  const datesByActivityId = new Map(attempts.map(({ media, date }) => [media.activityId, date]));
  return {
    activities: [...datesByActivityId].map(([id, date]) => buildActivity({ id, date })),
    media: attempts.map((attempt) => attempt.media),
    segments: attempts.map((attempt) => attempt.segment),
  };
}
