import { CATALOG_ENTRIES } from './catalog';
import type { CatalogEntry, SkatingElement } from './element';
import { parseJumps } from './jumpParser';
import { JUMP_SEPARATOR, listCorrections, splitWords } from './searchText';

const MAX_RESULT_COUNT = 40;
const MAX_QUERY_WORD_COUNT = 24;
const MIN_CORRECTED_PHRASE_LENGTH = 9;

/** Kinds of match, best first. */
enum MatchRank {
  Exact,
  JumpReading,
  WholeWords,
  Prefix,
  WordPrefixes,
  JumpCompletion,
}

interface Phrase {
  element: SkatingElement;
  words: string[];
  /** The words without spaces, which makes matching independent of spacing. */
  compactText: string;
}

interface Match {
  element: SkatingElement;
  rank: MatchRank;
  /** Word count of the matched phrase: within a rank, a shorter phrase is a closer match. */
  wordCount: number;
}

export interface SearchContext {
  customElements: readonly SkatingElement[];
  /** Most recent first. They win ties, and the combinations among them are found by any of their words. */
  recentElements: readonly SkatingElement[];
}

function createPhrases({ element, aliases }: CatalogEntry): Phrase[] {
  return [element.name, element.code, ...aliases]
    .map(splitWords)
    .filter((words) => words.length > 0)
    .map((words) => ({ element, words, compactText: words.join('') }));
}

const CATALOG_PHRASES = CATALOG_ENTRIES.flatMap(createPhrases);

function rankPhrase(phrase: Phrase, words: readonly string[], compactText: string): MatchRank | undefined {
  if (phrase.compactText === compactText) return MatchRank.Exact;
  const hasWordPrefixes = words.every((word) => phrase.words.some((phraseWord) => phraseWord.startsWith(word)));
  // A repeated word, as in "loop loop", needs as many words in the phrase.
  const hasAllWords = hasWordPrefixes && words.length <= phrase.words.length;
  if (hasAllWords && words.every((word) => phrase.words.includes(word))) return MatchRank.WholeWords;
  if (phrase.compactText.startsWith(compactText)) return MatchRank.Prefix;
  return hasAllWords ? MatchRank.WordPrefixes : undefined;
}

function findMatches(words: readonly string[], phrases: readonly Phrase[]): Match[] {
  const { exact, completions } = parseJumps(words);
  const matches: Match[] = [
    ...exact.map((element) => ({ element, rank: MatchRank.JumpReading, wordCount: 0 })),
    ...completions.map((element) => ({ element, rank: MatchRank.JumpCompletion, wordCount: 0 })),
  ];
  // Outside a combination the separator is plain punctuation, as in "camel/sit".
  const phraseWords = exact.length > 0 ? words : words.filter((word) => word !== JUMP_SEPARATOR);
  const compactText = phraseWords.join('');
  if (compactText === '') return matches;

  for (const phrase of phrases) {
    const rank = rankPhrase(phrase, phraseWords, compactText);
    const wordCount = rank === MatchRank.Exact ? 0 : phrase.words.length;
    if (rank !== undefined) matches.push({ element: phrase.element, rank, wordCount });
  }
  return matches;
}

/** Removes what describes one performance instead of the element: a level ("CCoSp4V") or an edge ("LFO3"). */
function removeQualifiers(words: readonly string[]): string[] {
  const text = words
    .join(' ')
    .replace(/\b(level|lvl) [b1-4]\b/, '')
    .replace(/(sp|sq|spin) ?[b1-4]? ?v?$/, '$1')
    .replace(/^[lr]?[fb][oi]$/, 'edges')
    .replace(/\b[lr]?[fb][oi] (3|three)$/, '3 turn')
    .replace(/\b([lr]?[fb][oi]|left|right|forwards?|backwards?|back|inside|outside)\b/g, '');
  return splitWords(text);
}

/** Returns the words of `phrases`, and the long phrases without spaces so that "dubleaxel" is corrected too. */
function createVocabulary(phrases: readonly Phrase[]): Set<string> {
  const compactTexts = phrases.map((phrase) => phrase.compactText);
  return new Set([
    ...phrases.flatMap((phrase) => phrase.words),
    ...compactTexts.filter((text) => text.length >= MIN_CORRECTED_PHRASE_LENGTH),
  ]);
}

/** Tries the text as typed, then without qualifiers, then with typos corrected, and returns the first hits. */
function findClosestMatches(words: readonly string[], phrases: readonly Phrase[]): Match[] {
  const literalMatches = findMatches(words, phrases);
  if (literalMatches.length > 0) return literalMatches;

  const unqualifiedMatches = findMatches(removeQualifiers(words), phrases);
  if (unqualifiedMatches.length > 0) return unqualifiedMatches;

  return listCorrections(words, createVocabulary(phrases)).flatMap((correction) => {
    const matches = findMatches(correction, phrases);
    return matches.length > 0 ? matches : findMatches(removeQualifiers(correction), phrases);
  });
}

/** Returns the elements that `text` may mean, best first. */
export function searchElements(
  text: string,
  { customElements, recentElements }: SearchContext = { customElements: [], recentElements: [] },
): SkatingElement[] {
  const words = splitWords(text);
  if (words.length === 0 || words.length > MAX_QUERY_WORD_COUNT) return [];

  const ownPhrases = [...customElements, ...recentElements].flatMap((element) =>
    createPhrases({ element, aliases: [] }),
  );
  const recencyIndexes = new Map(recentElements.map((element, index) => [element.id, index]));
  // An exact match keeps the catalog order: "loop" is the jump even when the turn was used more recently.
  const getRecencyIndex = ({ element, rank }: Match): number =>
    (rank > MatchRank.JumpReading ? recencyIndexes.get(element.id) : undefined) ?? recentElements.length;

  const matches = findClosestMatches(words, [...CATALOG_PHRASES, ...ownPhrases]).sort(
    (first, second) =>
      first.rank - second.rank ||
      getRecencyIndex(first) - getRecencyIndex(second) ||
      first.wordCount - second.wordCount,
  );
  const elementsById = new Map(matches.map(({ element }) => [element.id, element]));
  return [...elementsById.values()].slice(0, MAX_RESULT_COUNT);
}
