import { GlobalFonts } from '@napi-rs/canvas';

import { createArtwork, drawText, fitParagraph, measureTextWidth, type TextStyle } from './drawing';

const STYLE: TextStyle = { weight: 'black', sizePx: 32, color: '#FFFFFF' };

function drawSample(text: string): Buffer {
  const { pixels } = createArtwork({ width: 48, height: 48 }, (context) =>
    drawText(context, text, { x: 4, y: 36 }, STYLE),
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
  ['Arabic', 'ع', 'م'],
  ['Armenian', 'Ա', 'ջ'],
  ['Devanagari', 'क', 'म'],
  ['Georgian', 'ა', 'ქ'],
  ['Hebrew', 'א', 'ש'],
  ['Thai', 'ก', 'ฉ'],
  ['kana', 'ア', 'ク'],
  ['kanji', '羽', '生'],
  ['simplified Chinese', '这', '们'],
  ['Hangul', '연', '아'],
  ['emoji', '🥇', '🥈'],
])('has glyphs for %s', (_script, firstCharacter, secondCharacter) => {
  expect(drawSample(firstCharacter).equals(drawSample(secondCharacter))).toBe(false);
});

test('does not space joined letters apart', () => {
  expect(measureTextWidth('प्रिया', { ...STYLE, letterSpacingEm: 0.5 })).toBe(measureTextWidth('प्रिया', STYLE));
});

test('shrinks a paragraph to keep a long word whole', () => {
  const { lines } = fitParagraph('Regional Championships', { ...STYLE, sizePx: 136 }, { width: 912, height: 480 });

  expect(lines).toEqual(['Regional', 'Championships']);
});

test('does not leave a final emoji alone on a line', () => {
  const { lines } = fitParagraph('Regional Championships 🥇', { ...STYLE, sizePx: 136 }, { width: 912, height: 480 });

  expect(lines).toEqual(['Regional', 'Championships 🥇']);
});
