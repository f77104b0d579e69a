import { writeFileSync } from 'node:fs';

import { type Font, openSync } from 'fontkit';

import { FALLBACK_FONT_FILES, PRIMARY_FONT_FILES } from '@/functions/src/studio/artwork/fonts';

const OUTPUT_PATH = 'domain/studio/fontCoverage.json';
const MAX_CODE_POINT = 0x10ffff;
const INVISIBLE_PATTERN = /[\s\p{Control}\p{Default_Ignorable_Code_Point}]/u;
/** A font's glyph for one of these differs from the one that the user's keyboard showed. */
const PRIVATE_USE_PATTERN = /\p{Private_Use}/u;

function listFontCodePoints(file: string): number[] {
  const font = openSync(require.resolve(file)) as Font;
  return font.characterSet.filter((codePoint) => font.hasGlyphForCodePoint(codePoint));
}

/** Returns the body of a regular expression's character class: every character that has a glyph or needs none. */
export function buildDrawableCharacterClass(): string {
  const fontCodePoints = new Set([PRIMARY_FONT_FILES.black, ...FALLBACK_FONT_FILES].flatMap(listFontCodePoints));
  const ranges: [first: number, last: number][] = [];
  for (let codePoint = 0; codePoint <= MAX_CODE_POINT; codePoint++) {
    const character = String.fromCodePoint(codePoint);
    const hasGlyph = fontCodePoints.has(codePoint) && !PRIVATE_USE_PATTERN.test(character);
    if (!hasGlyph && !INVISIBLE_PATTERN.test(character)) continue;
    const lastRange = ranges.at(-1);
    if (lastRange?.[1] === codePoint - 1) lastRange[1] = codePoint;
    else ranges.push([codePoint, codePoint]);
  }
  return ranges
    .map((range) => [...new Set(range)].map((codePoint) => `\\u{${codePoint.toString(16)}}`).join('-'))
    .join('');
}

if (require.main === module) {
  writeFileSync(OUTPUT_PATH, `${JSON.stringify({ characterClass: buildDrawableCharacterClass() }, null, 2)}\n`);
}
