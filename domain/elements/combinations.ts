import { EULER_ID, findBuiltInElement, WALTZ_JUMP_ID } from './catalog';
import { getShortLabel, type SkatingElement } from './element';

/** Three listed jumps and an Euler, which is not counted as a jump. */
export const MAX_COMBINATION_PART_COUNT = 4;

const PART_SEPARATOR = '+';

function hasForwardTakeoff(jump: SkatingElement): boolean {
  return jump.listedJump?.type === 'A' || jump.id === WALTZ_JUMP_ID;
}

/** A later jump with a forward take-off needs a step, which makes the element a sequence. */
function isJumpSequence(parts: readonly SkatingElement[]): boolean {
  return parts.slice(1).some(hasForwardTakeoff);
}

/**
 * Returns the element made of the built-in jumps `parts`; one part returns that jump.
 * The id derives from the parts' ids alone, so every device computes the same element and no record is stored.
 */
export function createCombination(parts: readonly SkatingElement[]): SkatingElement {
  const [firstPart] = parts;
  if (!firstPart || parts.length > MAX_COMBINATION_PART_COUNT) {
    throw new RangeError(`parts must hold 1 to ${MAX_COMBINATION_PART_COUNT} jumps, received ${parts.length}`);
  }
  if (parts.length === 1) return firstPart;

  const isSequence = isJumpSequence(parts);
  const partNames = parts.map((part) => (part.id === EULER_ID ? 'Euler' : part.name));
  return {
    id: parts.map((part) => part.id).join(PART_SEPARATOR),
    code: parts.map(getShortLabel).join(PART_SEPARATOR) + (isSequence ? '+SEQ' : ''),
    name: partNames.join(' + ') + (isSequence ? ' sequence' : ''),
    category: 'jump',
    isCustom: false,
    hasIsuCode: parts.every((part) => part.hasIsuCode),
  };
}

/** Returns the jumps of the combination `elementId` in skating order, or [] when the id is not a combination's. */
export function getCombinationParts(elementId: string): SkatingElement[] {
  const parts = elementId.split(PART_SEPARATOR).map(findBuiltInElement);
  const isValidLength = parts.length >= 2 && parts.length <= MAX_COMBINATION_PART_COUNT;
  return isValidLength && parts.every((part): part is SkatingElement => part?.category === 'jump') ? parts : [];
}
