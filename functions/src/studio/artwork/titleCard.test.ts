import { findWhitePixels } from '@/dev/testing/generatedMedia';
import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { OUTPUT_SIZES } from '@/domain/studio/videoLayout';

import { SAFE_MARGINS } from './drawing';
import { drawTitleCard, type TitleCardContent } from './titleCard';

const { width: CARD_WIDTH } = OUTPUT_SIZES.vertical;

function drawPixels(overrides: Partial<TitleCardContent>): Buffer {
  const content = { title: 'Axel', skaterName: null, dateFrom: '2027-01-09', dateTo: '2027-01-09', ...overrides };
  return Buffer.from(drawTitleCard(content, 'vertical').pixels);
}

/** Returns the horizontal extent of the white text in the card's lower half, which excludes the wordmark. */
function measureTextExtent(title: string): { left: number; right: number } {
  const pixels = drawPixels({ title });
  const whitePixels = findWhitePixels(pixels.subarray(pixels.length / 2), 4);
  const columns = new Set(whitePixels.flatMap((isWhite, index) => (isWhite ? index % CARD_WIDTH : [])));
  return { left: Math.min(...columns), right: Math.max(...columns) };
}

test('keeps the longest title inside the side margins', () => {
  const { right } = measureTextExtent('W'.repeat(MAX_TITLE_LENGTH));

  expect(right).toBeGreaterThan(CARD_WIDTH / 2);
  expect(right).toBeLessThanOrEqual(CARD_WIDTH - SAFE_MARGINS.vertical.side);
});

test('aligns a right-to-left title to the right', () => {
  expect(measureTextExtent('אקסל').right).toBeGreaterThan(0.9 * CARD_WIDTH);
});

test.each([
  ['draws', 'נועה', false],
  ['omits', 'அன்னா', true],
])('%s the skater name %s', (_action, skaterName, isOmitted) => {
  expect(drawPixels({ skaterName }).equals(drawPixels({ skaterName: null }))).toBe(isOmitted);
});
