/** Separates the jumps of a combination, so that "toe+loop" is two jumps while "toe loop" is one. */
export const JUMP_SEPARATOR = '+';

/**
 * Splits `text` into lowercase words without diacritics. Digits and jump separators are words of their own:
 * "3Lz/3T" gives ["3", "lz", "+", "3", "t"].
 */
export function splitWords(text: string): string[] {
  const plainText = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().replace(/[/,&]/g, JUMP_SEPARATOR);
  return plainText.match(/\p{L}+|\d|\+/gu) ?? [];
}

/** Returns the count of insertions, deletions, substitutions and adjacent transpositions between two strings. */
function computeEditDistance(source: string, target: string): number {
  const columnCount = target.length + 1;
  const distances: number[] = [];
  const getDistance = (row: number, column: number): number => distances[row * columnCount + column] ?? Infinity;

  for (let row = 0; row <= source.length; row++) {
    for (let column = 0; column <= target.length; column++) {
      if (row === 0 || column === 0) {
        distances.push(row + column);
        continue;
      }
      const isTransposed =
        row > 1 && column > 1 && source[row - 1] === target[column - 2] && source[row - 2] === target[column - 1];
      distances.push(
        Math.min(
          getDistance(row - 1, column) + 1,
          getDistance(row, column - 1) + 1,
          getDistance(row - 1, column - 1) + (source[row - 1] === target[column - 1] ? 0 : 1),
          isTransposed ? getDistance(row - 2, column - 2) + 1 : Infinity,
        ),
      );
    }
  }
  return getDistance(source.length, target.length);
}

function getMaxEditDistance(word: string): number {
  if (word.length < 3) return 0;
  return word.length < 6 ? 1 : 2;
}

/** Returns the words of `vocabulary` nearest to `word`, or `[word]` when none is near enough to be a typo of it. */
function findNearestWords(word: string, vocabulary: ReadonlySet<string>): string[] {
  let bestDistance = getMaxEditDistance(word);
  if (bestDistance === 0 || vocabulary.has(word)) return [word];

  let nearestWords: string[] = [];
  for (const candidate of vocabulary) {
    if (Math.abs(candidate.length - word.length) > bestDistance) continue;
    const distance = computeEditDistance(word, candidate);
    if (distance < bestDistance) {
      bestDistance = distance;
      nearestWords = [];
    }
    if (distance === bestDistance) nearestWords.push(candidate);
  }
  return nearestWords.length > 0 ? nearestWords : [word];
}

const MAX_CORRECTION_COUNT = 8;

/** Returns the readings of `words` in which each misspelled word is replaced by a nearest word of `vocabulary`. */
export function listCorrections(words: readonly string[], vocabulary: ReadonlySet<string>): string[][] {
  let corrections: string[][] = [[]];
  for (const word of words) {
    const nearestWords = findNearestWords(word, vocabulary);
    corrections = corrections
      .flatMap((correction) => nearestWords.map((nearestWord) => [...correction, nearestWord]))
      .slice(0, MAX_CORRECTION_COUNT);
  }
  return corrections;
}
