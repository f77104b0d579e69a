import {
  buildActivity,
  buildSegment,
  buildVideo,
  TEST_ACTIVITY_ID,
  TEST_MEDIA_ID,
  TEST_SKATER_ID,
} from '@/dev/testing/factories';
import type { Activity, Media, Segment } from '@/domain/records/log';

import { listAttempts } from './attempts';

const indexById = <Item extends { id: string }>(records: Item[]) =>
  new Map(records.map((record) => [record.id, record]));

function listAttemptIds(
  segments: Segment[],
  media: Media[] = [buildVideo({ id: TEST_MEDIA_ID })],
  activities: Activity[] = [buildActivity({ id: TEST_ACTIVITY_ID })],
): string[] {
  const log = { segments: indexById(segments), media: indexById(media), activities: indexById(activities) };
  return listAttempts(log, TEST_SKATER_ID).map((attempt) => attempt.segment.id);
}

test("orders by the activity's date, not by when the attempt was labelled", () => {
  const activities = [
    buildActivity({ id: 'october', date: '2026-10-05' }),
    buildActivity({ id: 'june', date: '2026-06-01' }),
  ];
  const media = activities.map(({ id }) => buildVideo({ id, activityId: id }));
  const segments = media.map(({ id }) => buildSegment({ id, mediaId: id, elementId: '1A' }));

  expect(listAttemptIds(segments, media, activities)).toEqual(['october', 'june']);
});

test('puts the later attempt of one clip first', () => {
  const segments = [
    buildSegment({ id: 'early', startMs: 0, elementId: '1A' }),
    buildSegment({ id: 'late', startMs: 2_000, elementId: '1A' }),
  ];

  expect(listAttemptIds(segments)).toEqual(['late', 'early']);
});

test('leaves out a segment without an element', () => {
  expect(listAttemptIds([buildSegment({ id: 'labelled', elementId: '1A' }), buildSegment()])).toEqual(['labelled']);
});

test("leaves out another skater's attempts", () => {
  const activities = [buildActivity({ id: TEST_ACTIVITY_ID, skaterId: 'skater-2' })];

  expect(listAttemptIds([buildSegment({ elementId: '1A' })], undefined, activities)).toEqual([]);
});
