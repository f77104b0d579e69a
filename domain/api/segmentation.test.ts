import { findAutoSegmentLimitError } from './segmentation';

test('accepts 6 minutes of upright 4K', () => {
  expect(findAutoSegmentLimitError({ durationMs: 360_000, width: 2160, height: 3840 })).toBeNull();
});

test('names the limit of a longer clip', () => {
  expect(findAutoSegmentLimitError({ durationMs: 361_000, width: 1920, height: 1080 })?.userMessage).toContain(
    '6 minutes',
  );
});

test('names the limit of a clip above 4K', () => {
  expect(findAutoSegmentLimitError({ durationMs: 1000, width: 7680, height: 4320 })?.userMessage).toContain('4K');
});
