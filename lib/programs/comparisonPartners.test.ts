import { computePartnerOffsetMs } from './comparisonPartners';
import { createConstantMapping } from './musicMapping';

test('the offset between two rehearsals is the difference of their offsets', () => {
  const range = { startMs: 20_000, endMs: 24_000 };

  expect(computePartnerOffsetMs(createConstantMapping(5_000), createConstantMapping(-2_000), range)).toBe(7_000);
});

test('the offset at an element includes the drift of faster music', () => {
  const fastMapping = { offsetMs: 0, anchorMs: 0, speedRatio: 1.01 };

  expect(computePartnerOffsetMs(fastMapping, createConstantMapping(0), { startMs: 99_000, endMs: 101_000 })).toBe(
    -1_000,
  );
});
