import type { ParsedElement, ParsedJump, ParsedNonJumpElement } from './elementCode';
import type { Season } from './season';

/** Returns `percent` of `value`, with a half rounded up. */
export function applyPercent(value: number, percent: number): number {
  return Math.round((value * percent) / 100);
}

function computeJumpValue(jump: ParsedJump, season: Season): number {
  if (jump.isInvalid) return 0;

  const creditedRotationCount = jump.rotationCount - Number(jump.isDowngraded);
  const value =
    jump.isDowngraded && jump.rotationCount === 5
      ? season.downgradedQuintValue
      : (season.jumpValues[jump.type][creditedRotationCount - 1] ?? 0);

  if (jump.hasWrongEdge && jump.isUnderRotated) return applyPercent(value, season.twoJumpErrorsPercent);
  return jump.hasWrongEdge || jump.isUnderRotated ? applyPercent(value, season.oneJumpErrorPercent) : value;
}

function computeNonJumpValue({ code, level, hasFault, isInvalid }: ParsedNonJumpElement, season: Season): number {
  if (isInvalid) return 0;
  const value = season.leveledValues[code]?.[level ?? 'B'] ?? season.fixedValues[code] ?? 0;
  return hasFault ? applyPercent(value, season.spinFaultPercent) : value;
}

/** Returns the base value in hundredths, before the second-half bonus. A missing level counts as base level. */
export function computeBaseValue(element: ParsedElement, season: Season): number {
  if (element.kind !== 'jump') return computeNonJumpValue(element, season);
  const value = element.jumps.reduce((sum, jump) => sum + computeJumpValue(jump, season), 0);
  return element.isRepeat ? applyPercent(value, season.repeatPercent) : value;
}

/** Formats hundredths as points, such as "10.10". */
export function formatPoints(hundredths: number): string {
  return (hundredths / 100).toFixed(2);
}
