import fc from 'fast-check';

import { getInitialSequenceRange, selectSequenceFrames } from './sequenceFrames';

const timing = { durationMs: 10_000, frameRate: 30 };

test('spreads the frames from the first to the last frame of the range', () => {
  expect(selectSequenceFrames({ startMs: 2167, endMs: 2667 }, 6, timing)).toEqual([65, 68, 71, 74, 77, 80]);
});

test('ends on the last frame of the video when the range reaches its end', () => {
  expect(selectSequenceFrames({ startMs: 9000, endMs: 10_000 }, 3, timing)?.at(-1)).toBe(299);
});

test('selects nothing from a range with too few frames', () => {
  expect(selectSequenceFrames({ startMs: 0, endMs: 300 }, 12, timing)).toBeNull();
});

test.each([
  [5000, { startMs: 4000, endMs: 6000 }],
  [9900, { startMs: 8000, endMs: 10_000 }],
])('offers two seconds around a playhead at %s ms when there is no segment', (positionMs, expectedRange) => {
  expect(getInitialSequenceRange(undefined, positionMs, timing.durationMs)).toEqual(expectedRange);
});

test.each([2, 13])('refuses a frame count of %s', (frameCount) => {
  expect(() => selectSequenceFrames({ startMs: 0, endMs: 5000 }, frameCount, timing)).toThrow(RangeError);
});

test('selects distinct frames whose gaps differ by at most one frame', () => {
  const lengthArbitrary = fc.integer({ min: 500, max: 5000 });
  const frameRateArbitrary = fc.constantFrom(24, 29.97, 60, 240);
  fc.assert(
    fc.property(
      fc.nat(5000),
      lengthArbitrary,
      fc.integer({ min: 3, max: 12 }),
      frameRateArbitrary,
      (startMs, lengthMs, frameCount, frameRate) => {
        const range = { startMs, endMs: startMs + lengthMs };
        const indexes = selectSequenceFrames(range, frameCount, { ...timing, frameRate }) ?? [];
        const gaps = indexes.slice(1).map((frameIndex, index) => frameIndex - indexes[index]);

        expect(new Set(indexes).size).toBe(frameCount);
        expect(Math.max(...gaps) - Math.min(...gaps)).toBeLessThanOrEqual(1);
      },
    ),
    { seed: 2026 },
  );
});
