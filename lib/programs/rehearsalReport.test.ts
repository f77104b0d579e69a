import { buildSegment } from '@/dev/testing/factories';
import { buildItems } from '@/dev/testing/programRecords';

import { createConstantMapping } from './musicMapping';
import {
  buildMissingSegments,
  createRehearsalReport,
  describeDelay,
  type RehearsalTimeline,
  type ReportRow,
} from './rehearsalReport';

/** By default the one item, a 2A, is due from 15 s to 18 s of the rehearsal. */
function createReport(overrides: Partial<RehearsalTimeline>): ReportRow[] {
  return createRehearsalReport({
    items: buildItems(['2A']),
    segments: [],
    mapping: createConstantMapping(10_000),
    rehearsalDurationMs: 70_000,
    referenceDurationMs: 40_000,
    isDetectable: () => true,
    ...overrides,
  });
}

test('pairs an item with the segment that overlaps it, and measures the delay', () => {
  const segment = buildSegment({ startMs: 15_800, endMs: 18_800 });

  expect(createReport({ segments: [segment] })).toMatchObject([{ status: 'skated', segment, delayMs: 800 }]);
});

test('an item and a segment that do not overlap are missing and extra', () => {
  const rows = createReport({ segments: [buildSegment({ startMs: 18_000, endMs: 20_000 })] });

  expect(rows.map((row) => row.status)).toEqual(['missing', 'extra']);
});

test('the segment with the larger overlap wins, and the other is extra', () => {
  const segments = [buildSegment({ startMs: 13_000, endMs: 15_500 }), buildSegment({ startMs: 15_500, endMs: 18_000 })];

  expect(createReport({ segments }).map((row) => row.status)).toEqual(['extra', 'skated']);
});

test("an overlapping segment with the item's label wins over a larger overlap", () => {
  const segments = [
    buildSegment({ startMs: 13_000, endMs: 15_500, elementId: '2A' }),
    buildSegment({ startMs: 15_500, endMs: 18_000 }),
  ];

  expect(createReport({ segments }).map((row) => row.status)).toEqual(['skated', 'extra']);
});

test('one long segment is paired with one item only', () => {
  const segments = [buildSegment({ startMs: 15_000, endMs: 26_000 })];

  const rows = createReport({ items: buildItems(['2A', '2F']), segments });

  expect(rows.map((row) => row.status)).toEqual(['skated', 'missing']);
});

test('an item after the end of a partial run is not filmed instead of missing', () => {
  expect(createReport({ rehearsalDurationMs: 12_000 })).toMatchObject([{ status: 'notFilmed' }]);
});

test('an item that is not planned is not missing', () => {
  const items = buildItems(['2A']).map((item) => ({ ...item, planned: false }));

  expect(createReport({ items })).toMatchObject([{ status: 'notPlanned' }]);
});

test.each([
  ['auto', 'notChecked'],
  ['manual', 'missing'],
] as const)('with %s segments, an item that auto-segment cannot find is %s', (source, expectedStatus) => {
  const segments = [buildSegment({ startMs: 30_000, endMs: 33_000, source })];

  expect(createReport({ segments, isDetectable: () => false })[0]?.status).toBe(expectedStatus);
});

test('a warm-up jump before the music is not extra', () => {
  expect(createReport({ items: [], segments: [buildSegment({ startMs: 1_000, endMs: 4_000 })] })).toEqual([]);
});

test('a created segment is labelled and ends with the video', () => {
  const rows = createReport({ items: buildItems(['2A', '2F']), rehearsalDurationMs: 17_000 });

  expect(buildMissingSegments(rows, 'run', 17_000)).toMatchObject([
    { mediaId: 'run', elementId: '2A', startMs: 15_000, endMs: 17_000 },
  ]);
});

test.each([
  [200, 'On time'],
  [800, '0.8 s late'],
  [-1_260, '1.3 s early'],
])('describes a delay of %i ms as "%s"', (delayMs, expectedText) => {
  expect(describeDelay(delayMs)).toBe(expectedText);
});
