import { computeAvailableBytes, computeQuotaBytes } from './quota';

test.each([
  ['free', false, 524_288_000],
  ['free', true, 1_598_029_824],
  ['plus', false, 21_474_836_480],
  ['plus', true, 22_548_578_304],
] as const)('gives plan %s with feedbackBonusGranted %s a quota of %i bytes', (plan, feedbackBonusGranted, bytes) => {
  expect(computeQuotaBytes({ plan, feedbackBonusGranted })).toBe(bytes);
});

test('subtracts used and reserved bytes from the quota', () => {
  expect(computeAvailableBytes({ quotaBytes: 100, usedBytes: 60, reservedBytes: 30 })).toBe(10);
});

test('has no available bytes after a downgrade below the used bytes', () => {
  expect(computeAvailableBytes({ quotaBytes: 100, usedBytes: 500, reservedBytes: 0 })).toBe(0);
});
