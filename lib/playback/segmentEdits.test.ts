import { buildSegment } from '@/dev/testing/factories';
import type { SkatingElement } from '@/domain/elements/element';
import { resolveElement } from '@/domain/elements/resolveElement';

import { buildLabelChanges, buildMarkChanges, buildRangeChanges } from './segmentEdits';

const markedSegment = buildSegment({ startMs: 1000, endMs: 4000, takeoffMs: 2000, landingMs: 2500 });

test.each([
  ['2S', 'popped'],
  ['SSp', null],
])('relabelling a popped jump as %s gives the outcome %s', (elementId, expectedOutcome) => {
  const element = resolveElement(elementId, []) as SkatingElement;

  expect(buildLabelChanges({ outcome: 'popped' }, element).outcome).toBe(expectedOutcome);
});

test('keeps the marks that a new range still holds', () => {
  expect(buildRangeChanges(markedSegment, { startMs: 1500, endMs: 3000 })).toEqual({ startMs: 1500, endMs: 3000 });
});

test('clears the marks when a new range leaves one out', () => {
  expect(buildRangeChanges(markedSegment, { startMs: 2200, endMs: 4000 })).toMatchObject({
    takeoffMs: null,
    landingMs: null,
  });
});

test('keeps the landing when the take-off is corrected', () => {
  expect(buildMarkChanges(markedSegment, 'takeoffMs', 2033.3)).toMatchObject({ takeoffMs: 2033, landingMs: 2500 });
});

test('clears a landing that precedes the new take-off', () => {
  expect(buildMarkChanges(markedSegment, 'takeoffMs', 3000)).toMatchObject({ takeoffMs: 3000, landingMs: null });
});

test('clears an estimated landing when the take-off is marked', () => {
  const changes = buildMarkChanges({ ...markedSegment, isAirTimeEstimated: true }, 'takeoffMs', 2033);

  expect(changes).toMatchObject({ landingMs: null, isAirTimeEstimated: false });
});

test('widens the segment to hold a landing after its end', () => {
  expect(buildMarkChanges(markedSegment, 'landingMs', 4200)).toMatchObject({ startMs: 1000, endMs: 4200 });
});
