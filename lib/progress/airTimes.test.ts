import { buildAttempt } from '@/dev/testing/attemptFactories';
import { findBuiltInElement } from '@/domain/elements/catalog';

import { summarizeAirTimes } from './airTimes';

const AXEL = findBuiltInElement('1A')!;

const buildJump = (airTimeMs: number, fields: Parameters<typeof buildAttempt>[0] = {}) =>
  buildAttempt({ takeoffMs: 2_000, landingMs: 2_000 + airTimeMs, ...fields });

test('gives the mean of each day, oldest first', () => {
  const attempts = [buildJump(500, { date: '2026-10-07' }), buildJump(300), buildJump(400)];

  expect(summarizeAirTimes(attempts, AXEL)?.dailyMeans).toEqual([
    { date: '2026-10-05', value: 350 },
    { date: '2026-10-07', value: 500 },
  ]);
});

test('does not take an implausible air time as the best', () => {
  expect(summarizeAirTimes([buildJump(1_500), buildJump(400)], AXEL)?.bestMs).toBe(400);
});

test("does not take auto-segment's estimate as the best", () => {
  expect(summarizeAirTimes([buildJump(500, { isAirTimeEstimated: true }), buildJump(400)], AXEL)?.bestMs).toBe(400);
});

test('ignores the marks of a jump that was relabelled as a spin', () => {
  expect(summarizeAirTimes([buildJump(400)], findBuiltInElement('SSp')!)).toBeNull();
});
