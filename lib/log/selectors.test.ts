import { buildActivity, buildSegment, TEST_MEDIA_ID, TEST_SKATER_ID } from '@/dev/testing/factories';

import { selectActivitiesOfSkater, selectSegmentsOfMedia } from './selectors';

function indexById<Item extends { id: string }>(...records: Item[]) {
  return new Map(records.map((record) => [record.id, record]));
}

test("lists a skater's activities with the latest date first", () => {
  const later = buildActivity({ date: '2026-10-07' });
  const earlier = buildActivity({ date: '2026-10-06' });
  const activities = indexById(earlier, buildActivity({ skaterId: 'other-skater' }), later);

  expect(selectActivitiesOfSkater({ activities }, TEST_SKATER_ID)).toEqual([later, earlier]);
});

test("lists a video's segments by start time", () => {
  const second = buildSegment({ startMs: 2_000 });
  const first = buildSegment({ startMs: 500 });

  expect(selectSegmentsOfMedia({ segments: indexById(second, first) }, TEST_MEDIA_ID)).toEqual([first, second]);
});

test('returns the same array while only other groups change', () => {
  const segment = buildSegment();
  const before = selectSegmentsOfMedia({ segments: indexById(segment) }, TEST_MEDIA_ID);

  const after = selectSegmentsOfMedia(
    { segments: indexById(segment, buildSegment({ mediaId: 'other' })) },
    TEST_MEDIA_ID,
  );

  expect(after).toBe(before);
});

test('moves a record to its new group', () => {
  const activity = buildActivity();
  selectActivitiesOfSkater({ activities: indexById(activity) }, TEST_SKATER_ID);

  const activities = indexById({ ...activity, skaterId: 'other-skater' });

  expect(selectActivitiesOfSkater({ activities }, TEST_SKATER_ID)).toEqual([]);
  expect(selectActivitiesOfSkater({ activities }, 'other-skater')).toHaveLength(1);
});
