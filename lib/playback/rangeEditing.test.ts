import { createRangeAround, moveRangeEdge, parseRangeText, setRangeEdge } from './rangeEditing';

const DURATION_MS = 10_000;

test.each([
  ['5', '4', 'endMs', 'The end must come after the start.'],
  ['5', '5', 'endMs', 'The end must come after the start.'],
  ['5', '5.299', 'endMs', 'Make it at least 0.3 s long.'],
  ['5', '10.001', 'endMs', 'The video ends at 0:10.000. Choose an earlier end.'],
  ['', '4', 'startMs', 'Enter the start like 5.4 or 1:05.4.'],
  ['1', 'end', 'endMs', 'Enter the end like 5.4 or 1:05.4.'],
])('refuses the range from "%s" to "%s"', (startMs, endMs, edge, message) => {
  expect(parseRangeText({ startMs, endMs }, DURATION_MS).error).toEqual({ edge, message });
});

test('accepts the minimum length at the end of the video', () => {
  expect(parseRangeText({ startMs: '9.7', endMs: '10' }, DURATION_MS).range).toEqual({ startMs: 9700, endMs: 10_000 });
});

test.each([
  ['startMs', -500, { startMs: 0, endMs: 4000 }],
  ['startMs', 9000, { startMs: 3700, endMs: 4000 }],
  ['endMs', 0, { startMs: 2000, endMs: 2300 }],
  ['endMs', 12_000, { startMs: 2000, endMs: 10_000 }],
] as const)('keeps the range valid when %s is dragged to %s', (edge, timeMs, expectedRange) => {
  expect(moveRangeEdge({ startMs: 2000, endMs: 4000 }, edge, timeMs, DURATION_MS)).toEqual(expectedRange);
});

test.each([
  ['startMs', 3000, { startMs: 3000, endMs: 4000 }],
  ['startMs', 6000, { startMs: 6000, endMs: 8000 }],
  ['startMs', 9900, { startMs: 9700, endMs: 10_000 }],
  ['endMs', 1000, { startMs: 0, endMs: 1000 }],
] as const)('keeps the range valid when %s is set to a playhead at %s', (edge, positionMs, expectedRange) => {
  expect(setRangeEdge({ startMs: 2000, endMs: 4000 }, edge, positionMs, DURATION_MS)).toEqual(expectedRange);
});

test('keeps a new range inside a short video', () => {
  expect(createRangeAround(500.4, 1200)).toEqual({ startMs: 0, endMs: 1200 });
});
