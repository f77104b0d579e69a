type MeasureWidth = (text: string) => number;

const ELLIPSIS = '…';
const BALANCING_WIDTH_FRACTIONS = [0.55, 0.6, 0.65, 0.7, 0.75, 0.8, 0.85, 0.9, 0.95];
const graphemeSegmenter = new Intl.Segmenter(undefined, { granularity: 'grapheme' });
const wordSegmenter = new Intl.Segmenter(undefined, { granularity: 'word' });
const UNSPACED_SCRIPT_START = /^[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\p{Script=Thai}]/u;

function splitGraphemes(text: string): string[] {
  return Array.from(graphemeSegmenter.segment(text), ({ segment }) => segment);
}

/**
 * Splits `text` where a line may break: after a space, and before a word of a script that has no spaces. A final emoji or
 * punctuation mark stays with the word before it.
 */
function splitAtBreakOpportunities(text: string): string[] {
  const pieces: string[] = [];
  for (const { segment, index, isWordLike } of wordSegmenter.segment(text)) {
    const isFinalSymbol = !isWordLike && index + segment.length === text.length;
    const startsPiece = !isFinalSymbol && (pieces.at(-1)?.endsWith(' ') || UNSPACED_SCRIPT_START.test(segment));
    pieces.push((startsPiece ? '' : (pieces.pop() ?? '')) + segment);
  }
  return pieces;
}

/** Returns whether `wrapText` would have to break inside a word. */
export function hasOverlongWord(text: string, maxWidth: number, measureWidth: MeasureWidth): boolean {
  return splitAtBreakOpportunities(text).some((piece) => measureWidth(piece.trimEnd()) > maxWidth);
}

/** Composes accents, and replaces each run of white space and control characters with one space. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function packLines(pieces: readonly string[], maxWidth: number, measureWidth: MeasureWidth): string[] {
  const lines: string[] = [];
  for (const piece of pieces) {
    const lastLine = lines.at(-1);
    const isFitting = lastLine !== undefined && measureWidth((lastLine + piece).trimEnd()) <= maxWidth;
    lines.push((isFitting ? lines.pop() : '') + piece);
  }
  return lines.map((line) => line.trimEnd());
}

/**
 * Breaks `text` into the fewest lines of at most `maxWidth`, with similar widths so that no word is left alone on the
 * last line. A word that is wider than `maxWidth` breaks between graphemes.
 */
export function wrapText(text: string, maxWidth: number, measureWidth: MeasureWidth): string[] {
  const pieces = splitAtBreakOpportunities(text).flatMap((piece) =>
    measureWidth(piece.trimEnd()) <= maxWidth ? piece : splitGraphemes(piece),
  );
  const lines = packLines(pieces, maxWidth, measureWidth);
  if (lines.length <= 1) return lines;
  for (const fraction of BALANCING_WIDTH_FRACTIONS) {
    const narrowerLines = packLines(pieces, fraction * maxWidth, measureWidth);
    if (narrowerLines.length === lines.length) return narrowerLines;
  }
  return lines;
}

/** Shortens `text` to `maxWidth`, with an ellipsis. */
export function truncateText(text: string, maxWidth: number, measureWidth: MeasureWidth): string {
  if (measureWidth(text) <= maxWidth) return text;
  const graphemes = splitGraphemes(text);
  while (graphemes.length > 0 && measureWidth(graphemes.join('') + ELLIPSIS) > maxWidth) graphemes.pop();
  return graphemes.join('').trimEnd() + ELLIPSIS;
}
