import { buildAttempt } from '@/dev/testing/attemptFactories';

import { computeLandingRate, listDailyLandingRates } from './landingRate';

test('counts only a clean outcome as landed', () => {
  const attempts = (['clean', 'twoFooted', 'underRotated', 'fall'] as const).map((outcome) =>
    buildAttempt({ outcome }),
  );

  expect(computeLandingRate(attempts)).toEqual({ cleanCount: 1, ratedCount: 4, fraction: 0.25 });
});

test('does not count an attempt without an outcome as a miss', () => {
  expect(computeLandingRate([buildAttempt({ outcome: 'clean' }), buildAttempt()])?.fraction).toBe(1);
});

test('gives no rate when no attempt has an outcome', () => {
  expect(computeLandingRate([buildAttempt()])).toBeNull();
});

test('lists the rate of each day with an outcome, oldest first', () => {
  const attempts = [
    buildAttempt({ date: '2026-10-07', outcome: 'clean' }),
    buildAttempt({ date: '2026-10-06' }),
    buildAttempt({ date: '2026-10-05', outcome: 'clean' }),
    buildAttempt({ date: '2026-10-05', outcome: 'fall' }),
  ];

  expect(listDailyLandingRates(attempts)).toEqual([
    { date: '2026-10-05', value: 0.5 },
    { date: '2026-10-07', value: 1 },
  ]);
});
