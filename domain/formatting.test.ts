import { formatBytes, formatCount } from './formatting';
import { BYTES_PER_GB, BYTES_PER_MB, FEEDBACK_BONUS_BYTES, FREE_QUOTA_BYTES } from './limits';

test.each([
  [0, '0 MB'],
  [1, '0.1 MB'],
  [12.34 * BYTES_PER_MB, '12.3 MB'],
  [FREE_QUOTA_BYTES, '500 MB'],
  [1010 * BYTES_PER_MB, '1 GB'],
  [FREE_QUOTA_BYTES + FEEDBACK_BONUS_BYTES, '1.5 GB'],
  [20 * BYTES_PER_GB, '20 GB'],
])('formats %d bytes as %s', (byteCount, expectedText) => {
  expect(formatBytes(byteCount)).toBe(expectedText);
});

test.each([
  [0, '0 clips'],
  [1, '1 clip'],
  [2, '2 clips'],
])('formats a count of %d as %s', (count, expectedText) => {
  expect(formatCount(count, 'clip')).toBe(expectedText);
});
