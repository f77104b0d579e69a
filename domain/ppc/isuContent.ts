import { getCombinationParts } from '@/domain/elements/combinations';
import { getShortLabel, type SkatingElement } from '@/domain/elements/element';

import { parseElementCode, type ParsedElement } from './elementCode';

export interface IsuContent {
  /** What the ISU scores of the element, or null when it has no ISU code. */
  parsed: ParsedElement | null;
  /** The short label of every jump in the element, whether the ISU lists it or not. An Euler is not a jump. */
  jumpLabels: string[];
}

/** A custom element counts as an ISU element when its code is one and its category agrees. */
function parseOwnCode(element: SkatingElement): ParsedElement | null {
  const parsed = parseElementCode(element.code);
  if (!parsed || !element.isCustom) return parsed;
  return (parsed.kind === 'jump') === (element.category === 'jump') ? parsed : null;
}

/** Splits `element` into its ISU content and its other jumps: "1W+1T" scores as a 1T and holds two jumps. */
export function getIsuContent(element: SkatingElement): IsuContent {
  const combinationParts = getCombinationParts(element.id);
  const parts = combinationParts.length > 0 ? combinationParts : [element];
  const listedParts = parts.filter((part) => parseOwnCode(part));
  const unlistedJumps = parts.filter((part) => part.category === 'jump' && !listedParts.includes(part));

  const parsed = parseOwnCode(element) ?? parseElementCode(listedParts.map((part) => part.code).join('+'));
  const listedJumpCodes = parsed?.kind === 'jump' ? parsed.jumps.map((jump) => jump.code) : [];
  return { parsed, jumpLabels: [...listedJumpCodes, ...unlistedJumps.map(getShortLabel)] };
}
