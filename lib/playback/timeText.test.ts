import fc from 'fast-check';

import { formatTime, parseTime } from './timeText';

test.each([
  ['5', 5000],
  ['5.4', 5400],
  ['5,4', 5400],
  ['5,000', 5000],
  ['5000', 5000],
  ['5 000', 5000],
  ['5,000 ms', 5000],
  ['400ms', 400],
  ['.5', 500],
  ['5.', 5000],
  [' 5.4 s ', 5400],
  ['90', 90_000],
  ['1:05.4', 65_400],
  ['１：０５', 65_000],
])('parses "%s" as %s ms', (text, expectedMs) => {
  expect(parseTime(text)).toBe(expectedMs);
});

test.each(['', 'soon', '-1', '1:75', '1:2:3', '5..4', ':'])('does not parse "%s"', (text) => {
  expect(parseTime(text)).toBeNull();
});

test.each([
  [0, 2, '0:00.00'],
  [65_400, 2, '1:05.40'],
  [59_999, 2, '0:59.99'],
  [600_000, 0, '10:00'],
] as const)('formats %s ms with %s decimals as %s', (timeMs, decimalCount, expectedText) => {
  expect(formatTime(timeMs, decimalCount)).toBe(expectedText);
});

test('parses every time that it formats to the millisecond', () => {
  fc.assert(
    fc.property(fc.nat(7_200_000), (timeMs) => parseTime(formatTime(timeMs, 3)) === timeMs),
    { seed: 2026 },
  );
});
