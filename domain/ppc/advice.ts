import type { JumpType } from '@/domain/elements/element';
import { formatCount } from '@/domain/formatting';
import type { IsuCategory, ProgramType } from '@/domain/records/programs';

import { EULER_CODE, type ParsedElement, type ParsedJumpElement } from './elementCode';
import { countOccurrences, type SheetNote } from './notes';
import type { ProgramRules, RepetitionLimits, Season } from './season';

const TAKEOFF_NAMES: Record<JumpType, string> = {
  T: 'toe loops',
  S: 'Salchows',
  Lo: 'loops',
  F: 'flips',
  Lz: 'Lutzes',
  A: 'Axels',
};

/** Returns a list with the note when `isViolated`, and an empty list otherwise. */
function reportWhen(isViolated: boolean, rule: string, message: string): SheetNote[] {
  return isViolated ? [{ rule, message }] : [];
}

function checkElementCounts(elements: readonly ParsedElement[], rules: ProgramRules): SheetNote[] {
  const expectations = [
    { kind: 'jump', noun: 'jump element', expectedCount: rules.jumpElementCount },
    { kind: 'spin', noun: 'spin', expectedCount: rules.spinCount },
    { kind: 'stepSequence', noun: 'step sequence', expectedCount: rules.stepSequenceCount },
    { kind: 'choreoSequence', noun: 'choreographic sequence', expectedCount: rules.choreoSequenceCount },
  ];
  return expectations.flatMap(({ kind, noun, expectedCount }) => {
    const count = elements.filter((element) => element.kind === kind).length;
    const message =
      count > expectedCount
        ? `${formatCount(count, noun)} planned; this category allows ${expectedCount || 'none'}.`
        : `There is room for ${formatCount(expectedCount - count, count === 0 ? noun : `more ${noun}`)}.`;
    return reportWhen(count !== expectedCount, `${kind}Count`, message);
  });
}

/** Each element fills at most one requirement. */
function checkRequiredElements(elements: readonly ParsedElement[], rules: ProgramRules): SheetNote[] {
  const unusedCodes = elements.map((element) => element.code);
  return rules.requiredElements.flatMap(({ description, codes }) => {
    const code = codes.find((candidate) => unusedCodes.includes(candidate));
    if (code) unusedCodes.splice(unusedCodes.indexOf(code), 1);
    return reportWhen(!code, 'requiredElement', `The program needs ${description}.`);
  });
}

function checkCombinations(jumpElements: readonly ParsedJumpElement[], rules: ProgramRules): SheetNote[] {
  const multiJumps = jumpElements.filter((element) => !element.isSolo);
  const sequenceCount = multiJumps.filter((element) => element.isSequence).length;
  return [
    ...reportWhen(
      multiJumps.length > rules.maxMultiJumpCount,
      'combinationCount',
      `${multiJumps.length} combinations or sequences planned; this category allows ${rules.maxMultiJumpCount}.`,
    ),
    ...reportWhen(sequenceCount > 1, 'sequenceCount', 'Only one jump sequence is allowed.'),
    ...reportWhen(
      multiJumps.some(({ jumps }) => jumps.length > 3) || multiJumps.filter(({ jumps }) => jumps.length > 2).length > 1,
      'combinationLength',
      'One combination or sequence may have three jumps, and the others two.',
    ),
    ...reportWhen(
      multiJumps.some(({ jumps }) => jumps.some((jump) => jump.rotationCount === 5)),
      'quintInCombination',
      'A quint may only be a solo jump.',
    ),
  ];
}

function checkEulers(jumpElements: readonly ParsedJumpElement[]): SheetNote[] {
  const eulerElements = jumpElements.filter((element) => element.eulerCount > 0);
  const eulerCount = eulerElements.reduce((sum, element) => sum + element.eulerCount, 0);
  const isMisplaced = ({ code }: ParsedJumpElement): boolean =>
    code.startsWith(EULER_CODE) || code.replace('+SEQ', '').endsWith(EULER_CODE);
  return [
    ...reportWhen(eulerCount > 1, 'eulerCount', 'Only one Euler is allowed.'),
    ...reportWhen(eulerElements.some(isMisplaced), 'eulerPosition', 'An Euler has to come between two other jumps.'),
    ...reportWhen(
      jumpElements.some((element) => element.isSequence) && eulerElements.some((element) => !element.isSequence),
      'eulerWithSequence',
      'A program with a jump sequence may not have an Euler in its combination.',
    ),
  ];
}

function checkFreeRepetitions(jumpElements: readonly ParsedJumpElement[], limits: RepetitionLimits): SheetNote[] {
  const jumps = jumpElements.flatMap((element) => element.jumps);
  const listRepeatedCodes = (minRotationCount: number): string[] =>
    countOccurrences(jumps.filter((jump) => jump.rotationCount >= minRotationCount).map((jump) => jump.code))
      .filter(([, count]) => count > 1)
      .map(([code]) => code);
  const repeatedTriples = listRepeatedCodes(3);
  const repeatedQuads = listRepeatedCodes(4);

  return [
    ...reportWhen(
      repeatedTriples.length > limits.repeatedTripleCount,
      'repeatedTriples',
      `${repeatedTriples.join(', ')} are all repeated; only ${limits.repeatedTripleCount} triples or quads may be.`,
    ),
    ...reportWhen(
      repeatedQuads.length > limits.repeatedQuadCount,
      'repeatedQuads',
      `${repeatedQuads.join(', ')} are repeated; only ${formatCount(limits.repeatedQuadCount, 'quad')} may be.`,
    ),
    ...jumpElements
      .filter((element) => element.isRepeat)
      .map(({ code }) => ({
        rule: 'soloRepeat',
        message: `${code} is repeated as a solo jump. It keeps its full value if one is in a combination or sequence.`,
      })),
    ...countOccurrences(jumps.map((jump) => jump.type)).flatMap(([type, count]) =>
      reportWhen(
        count > limits.takeoffTypeCount,
        'takeoffTypeCount',
        `${count} ${TAKEOFF_NAMES[type]} planned; one kind of jump may appear ${limits.takeoffTypeCount} times.`,
      ),
    ),
    ...reportWhen(!jumps.some((jump) => jump.type === 'A'), 'requiredElement', 'The program needs an Axel.'),
  ];
}

/** A jump may appear in one element only, so "3T+3T" is allowed. */
function checkShortRepetitions(jumpElements: readonly ParsedJumpElement[]): SheetNote[] {
  const codes = jumpElements.flatMap(({ jumps }) => [...new Set(jumps.map((jump) => jump.code))]);
  return countOccurrences(codes).flatMap(([code, count]) =>
    reportWhen(count > 1, 'shortProgramRepeat', `${code} may appear in only one element of a short program.`),
  );
}

function checkSpins(elements: readonly ParsedElement[], type: ProgramType): SheetNote[] {
  const codes = elements.filter((element) => element.kind === 'spin').map((element) => element.code);
  // The letter before "Sp" is the position; "o" ends the "Co" of a combination spin.
  const positions = [...new Set(codes)].map((code) => code.at(-3)).filter((letter) => letter !== 'o');
  return [
    ...countOccurrences(codes).flatMap(([code, count]) =>
      reportWhen(count > 1, 'repeatedSpin', `${code} is planned ${count} times; each spin has to be different.`),
    ),
    ...reportWhen(
      type === 'short' && new Set(positions).size < positions.length,
      'spinPosition',
      'The flying spin and the spin in one position need different positions.',
    ),
  ];
}

/** Returns advice on the ISU's element counts and repetition rules. It is empty for a well-balanced program. */
export function listAdvice(
  elements: readonly ParsedElement[],
  type: ProgramType,
  category: IsuCategory,
  season: Season,
): SheetNote[] {
  const rules = season.programRules[category][type];
  const jumpElements = elements.filter((element) => element.kind === 'jump');
  return [
    ...checkElementCounts(elements, rules),
    ...checkCombinations(jumpElements, rules),
    ...(type === 'free'
      ? [...checkEulers(jumpElements), ...checkFreeRepetitions(jumpElements, season.repetitionLimits)]
      : checkShortRepetitions(jumpElements)),
    ...checkSpins(elements, type),
    ...checkRequiredElements(elements, rules),
  ];
}
