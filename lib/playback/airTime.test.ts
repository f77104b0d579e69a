import { findBuiltInElement } from '@/domain/elements/catalog';
import type { Outcome } from '@/domain/records/log';

import { computeAirTime } from './airTime';

const timing = { durationMs: 10_000, frameRate: 30 };

function measureJump(airTimeMs: number, elementId = '', outcome: Outcome | null = null) {
  const marks = { takeoffMs: 2000, landingMs: 2000 + airTimeMs, outcome };
  return computeAirTime(marks, timing, findBuiltInElement(elementId));
}

test('estimates 31 cm for half a second', () => {
  expect(measureJump(500)?.heightCm).toBeCloseTo(30.7, 1);
});

test('gives the effect of one frame as the uncertainty', () => {
  expect(measureJump(500)).toMatchObject({
    uncertaintyMs: expect.closeTo(33.3, 1),
    heightUncertaintyCm: expect.closeTo(4.1, 1),
  });
});

test('uses the times of the marked frames, which a variable frame rate takes off the nominal ones', () => {
  expect(measureJump(458)?.airTimeMs).toBe(458);
});

test.each([
  [67, '', 'tooShort'],
  [1200, '', 'tooLong'],
  [800, '', 'plausible'],
  [800, '1A', 'tooLong'],
  [300, '3Lz', 'tooShort'],
  [600, '1A', 'plausible'],
])('rates %s ms for the element "%s" as %s', (airTimeMs, elementId, plausibility) => {
  expect(measureJump(airTimeMs, elementId)?.plausibility).toBe(plausibility);
});

test('accepts a short air time for a popped triple', () => {
  expect(measureJump(300, '3Lz', 'popped')?.plausibility).toBe('plausible');
});

test.each([0, -200])('has no air time when the landing is %s ms after the take-off', (airTimeMs) => {
  expect(measureJump(airTimeMs)).toBeNull();
});
