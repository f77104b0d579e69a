/** The first letter sets the direction of a paragraph, as in the Unicode bidirectional algorithm. */
const RIGHT_TO_LEFT_PATTERN = /^\P{Letter}*(?=\p{Letter})[\p{Script=Arabic}\p{Script=Hebrew}]/u;
const COMPLEX_SCRIPT_PATTERN = /[\p{Script=Arabic}\p{Script=Devanagari}\p{Script=Hebrew}\p{Script=Thai}]/u;

export type TextDirection = 'ltr' | 'rtl';

export function getTextDirection(text: string): TextDirection {
  return RIGHT_TO_LEFT_PATTERN.test(text) ? 'rtl' : 'ltr';
}

/** These scripts join letters or stack marks, so they need taller lines, and letter spacing would break them apart. */
export function hasComplexScript(text: string): boolean {
  return COMPLEX_SCRIPT_PATTERN.test(text);
}
