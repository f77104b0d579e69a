import { CATALOG_ENTRIES } from './catalog';
import { createCombination, MAX_COMBINATION_PART_COUNT } from './combinations';
import type { SkatingElement } from './element';
import { JUMP_SEPARATOR, splitWords } from './searchText';

/** Words and judges' marks that may follow a jump without changing which element is meant. */
const FILLERS = [JUMP_SEPARATOR, ...'jump combination combo sequence seq rep into to and plus q e b x'.split(' ')];

/** A spelling shorter than this must be a whole word, so that "axels" is not an Axel followed by a Salchow. */
const MIN_EMBEDDED_SPELLING_LENGTH = 3;

const MAX_READING_COUNT = 12;

/** Maps each spelling, without spaces, to its jump. */
const JUMPS_BY_SPELLING = new Map(
  CATALOG_ENTRIES.filter(({ element }) => element.category === 'jump').flatMap(({ element, aliases }) =>
    [element.name, element.code, ...aliases]
      .filter(Boolean)
      .map((spelling) => [splitWords(spelling).join(''), element] as const),
  ),
);

interface Reading {
  parts: SkatingElement[];
  /** True when the last part was only begun, as in "3Lz 3". */
  isCompletion: boolean;
}

function listWordBoundaries(words: readonly string[]): Set<number> {
  let offset = 0;
  return new Set([0, ...words.map((word) => (offset += word.length))]);
}

function listCompletions(prefix: string): SkatingElement[] {
  const jumps = new Set<SkatingElement>();
  JUMPS_BY_SPELLING.forEach((jump, spelling) => {
    if (spelling.startsWith(prefix)) jumps.add(jump);
  });
  return [...jumps];
}

/** Splits `words` into jumps in every possible way, whatever their spacing, longest spelling first. */
function listReadings(words: readonly string[]): Reading[] {
  const text = words.join('');
  const boundaries = listWordBoundaries(words);
  const readings: Reading[] = [];

  function readFrom(start: number, parts: SkatingElement[]): void {
    if (start === text.length) {
      readings.push({ parts, isCompletion: false });
      return;
    }
    if (parts.length < MAX_COMBINATION_PART_COUNT) {
      for (let end = text.length; end > start; end--) {
        const spelling = text.slice(start, end);
        const jump = JUMPS_BY_SPELLING.get(spelling);
        const isWholeWord = boundaries.has(start) && boundaries.has(end);
        const isDistinctive = spelling.length >= MIN_EMBEDDED_SPELLING_LENGTH || /^\d/.test(spelling);
        if (jump && (isWholeWord || isDistinctive)) readFrom(end, [...parts, jump]);
      }
      if (parts.length > 0 && boundaries.has(start)) {
        for (const jump of listCompletions(text.slice(start))) {
          readings.push({ parts: [...parts, jump], isCompletion: true });
        }
      }
    }
    const filler = FILLERS.find((word) => text.startsWith(word, start) && boundaries.has(start + word.length));
    if (filler && parts.length > 0) readFrom(start + filler.length, parts);
  }

  readFrom(0, []);
  return readings;
}

/**
 * Reads `words` as one jump or as a combination. `exact` holds the readings of the whole text, fewest parts first, and
 * `completions` those whose last jump is still being typed.
 */
export function parseJumps(words: readonly string[]): { exact: SkatingElement[]; completions: SkatingElement[] } {
  const readings = listReadings(words).sort((first, second) => first.parts.length - second.parts.length);
  const selectElements = (isCompletion: boolean): SkatingElement[] =>
    readings
      .filter((reading) => reading.isCompletion === isCompletion)
      .slice(0, MAX_READING_COUNT)
      .map((reading) => createCombination(reading.parts));
  return { exact: selectElements(false), completions: selectElements(true) };
}
