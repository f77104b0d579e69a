import { buildSegment } from '@/dev/testing/factories';
import type { Segment } from '@/domain/records/log';

import { isDuplicate } from './duplicates';
import type { DetectedSegment } from './rules/detectSegments';

const DETECTED_JUMP: DetectedSegment = { startMs: 10_000, endMs: 13_600, detectedKind: 'jump', flight: null };

test.each<[string, Partial<Segment>, boolean]>([
  ['the same detection from an earlier run', { startMs: 10_100, endMs: 13_500, detectedKind: 'jump' }, true],
  ['a detection that the user trimmed', { startMs: 11_500, endMs: 12_600, detectedKind: 'jump' }, true],
  ['a manual segment around the attempt', { startMs: 9000, endMs: 14_000 }, true],
  ['the next attempt', { startMs: 12_600, endMs: 16_200, detectedKind: 'jump' }, false],
  ['a manual segment around the whole clip', { startMs: 0, endMs: 60_000 }, false],
  ['a detection of another kind', { startMs: 10_000, endMs: 13_600, detectedKind: 'other' }, false],
])('compares a detected jump with %s', (_, existing, expected) => {
  expect(isDuplicate(DETECTED_JUMP, buildSegment(existing))).toBe(expected);
});
