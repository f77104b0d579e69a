import { alignAttempts, computeSharedRange } from './comparison';

const timing = { durationMs: 10_000, frameRate: 25 };

test('aligns two attempts at their take-offs', () => {
  const first = { timing, segment: { startMs: 1000, takeoffMs: 2000 } };
  const second = { timing, segment: { startMs: 4000, takeoffMs: 7000 } };

  expect(alignAttempts(first, second)).toEqual({ offsetMs: 5000, anchor: 'takeoff' });
});

test('aligns at the starts when one take-off is not marked', () => {
  const first = { timing, segment: { startMs: 1000, takeoffMs: 2000 } };
  const second = { timing, segment: { startMs: 4000, takeoffMs: null } };

  expect(alignAttempts(first, second)).toEqual({ offsetMs: 3000, anchor: 'start' });
});

test('covers the ranges of both clips', () => {
  const leader = { timing, range: { startMs: 2000, endMs: 4000 } };
  const follower = { timing, range: { startMs: 4000, endMs: 6000 } };

  expect(computeSharedRange(leader, follower, 3000)).toEqual({ startMs: 1000, endMs: 4000 });
});

test('leaves out the time for which the follower has no footage', () => {
  const leader = { timing, range: { startMs: 2000, endMs: 6000 } };
  const follower = { timing, range: { startMs: 0, endMs: 2000 } };

  expect(computeSharedRange(leader, follower, -3000)).toEqual({ startMs: 3000, endMs: 6000 });
});

test('has no shared range when the offset exceeds the clips', () => {
  const clip = { timing, range: { startMs: 0, endMs: 10_000 } };

  expect(computeSharedRange(clip, clip, 12_000)).toBeNull();
});
