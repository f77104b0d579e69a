import { GlobalFonts } from '@napi-rs/canvas';

import { findWhitePixels } from '@/dev/testing/generatedMedia';
import { MAX_TITLE_LENGTH } from '@/domain/limits';

import { createArtwork, drawText, SAFE_MARGINS } from './drawing';
import { drawTitleCard } from './titleCard';

function drawSample(text: string): Buffer {
  const style = { weight: 'black', sizePx: 32, color: '#FFFFFF' } as const;
  const { pixels } = createArtwork({ width: 48, height: 48 }, (context) =>
    drawText(context, text, { x: 4, y: 36 }, style),
  );
  return Buffer.from(pixels);
}

// Without the machine's fonts, only those that deploy with the function can supply a glyph.
beforeAll(() => GlobalFonts.removeAll());

// Two characters that both lack a glyph would draw the same placeholder.
test.each([
  ['punctuation', '%', '\\'],
  ['accents', 'ë', 'ř'],
  ['Cyrillic', 'Ж', 'я'],
  ['kana', 'ア', 'ク'],
  ['kanji', '羽', '生'],
  ['simplified Chinese', '这', '们'],
  ['Hangul', '연', '아'],
  ['emoji', '🥇', '🥈'],
])('has glyphs for %s', (_script, firstCharacter, secondCharacter) => {
  expect(drawSample(firstCharacter).equals(drawSample(secondCharacter))).toBe(false);
});

test('keeps the longest title inside the side margins', () => {
  const content = {
    title: 'W'.repeat(MAX_TITLE_LENGTH),
    skaterName: null,
    dateFrom: '2027-01-02',
    dateTo: '2027-01-09',
  };

  const { pixels, width } = drawTitleCard(content, 'vertical');

  const rightmostColumn = findWhitePixels(pixels, 4).reduce(
    (column, isWhite, index) => (isWhite ? Math.max(column, index % width) : column),
    0,
  );
  expect(rightmostColumn).toBeGreaterThan(width / 2);
  expect(rightmostColumn).toBeLessThanOrEqual(width - SAFE_MARGINS.vertical.side);
});
