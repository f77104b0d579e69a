import { BUILT_IN_ELEMENTS } from './catalog';
import { splitWords } from './searchText';

function normalizeName(name: string): string {
  return splitWords(name).join('') || name.trim();
}

/** Returns the element of `candidates` whose name equals `name` apart from case, accents and spacing. */
export function findElementByName<Candidate extends { name: string }>(
  name: string,
  candidates: readonly Candidate[],
): Candidate | undefined {
  const normalizedName = normalizeName(name);
  return candidates.find((candidate) => normalizeName(candidate.name) === normalizedName);
}

/** Two elements with one name would split a skater's attempts between them. */
export function isElementNameTaken(name: string, otherCustomElements: readonly { name: string }[]): boolean {
  return findElementByName(name, [...BUILT_IN_ELEMENTS, ...otherCustomElements]) !== undefined;
}
