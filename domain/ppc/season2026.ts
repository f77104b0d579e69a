import { JUMP_TYPES } from '@/domain/elements/element';

import { CHOREO_SPIN_CODE, LEVELED_SPIN_CODES } from './elementCode';
import type { ProgramRules, RequiredElement, Season } from './season';

function listJumpCodes(...rotationCounts: number[]): string[] {
  return rotationCounts.flatMap((rotationCount) => JUMP_TYPES.map((type) => `${rotationCount}${type}`));
}

/** Returns every two-jump combination with the given pairs of rotation counts, in either order. */
function listCombinationCodes(...rotationPairs: [number, number][]): string[] {
  return rotationPairs.flatMap(([firstCount, secondCount]) =>
    listJumpCodes(firstCount).flatMap((first) =>
      listJumpCodes(secondCount).flatMap((second) => [`${first}+${second}`, `${second}+${first}`]),
    ),
  );
}

const DOUBLE_OR_TRIPLE_AXEL = { description: 'a solo double or triple Axel', codes: ['2A', '3A'] };
const JUNIOR_SOLO_JUMP = { description: 'a solo double or triple Lutz', codes: ['2Lz', '3Lz'] };
const TRIPLE_COMBINATION = {
  description: 'a triple-double or triple-triple combination',
  codes: listCombinationCodes([3, 2], [3, 3]),
};
const FLYING_SPIN = { description: 'a flying spin in one position', codes: ['FUSp', 'FLSp', 'FCSp', 'FSSp'] };
const FLYING_CAMEL_SPIN = { description: 'a flying camel spin', codes: ['FCSp'] };

function createShortProgramRules(...requiredElements: RequiredElement[]): ProgramRules {
  return {
    durationMs: 160_000,
    jumpElementCount: 3,
    maxMultiJumpCount: 1,
    spinCount: 3,
    stepSequenceCount: 1,
    choreoSequenceCount: 0,
    requiredElements: [...requiredElements, { description: 'a change-foot combination spin', codes: ['CCoSp'] }],
  };
}

const SENIOR_FREE_PROGRAM: ProgramRules = {
  durationMs: 240_000,
  jumpElementCount: 6,
  maxMultiJumpCount: 2,
  spinCount: 3,
  stepSequenceCount: 1,
  choreoSequenceCount: 1,
  requiredElements: [
    { description: 'a combination spin', codes: LEVELED_SPIN_CODES.filter((code) => code.endsWith('CoSp')) },
    { description: 'a flying spin', codes: LEVELED_SPIN_CODES.filter((code) => code.startsWith('F')) },
    { description: 'a choreographic spin', codes: [CHOREO_SPIN_CODE] },
  ],
};
const JUNIOR_FREE_PROGRAM: ProgramRules = { ...SENIOR_FREE_PROGRAM, durationMs: 210_000, stepSequenceCount: 0 };

/** Values are from ISU Communication 2786. Limits follow published summaries of ISU Rules 353, 611 and 612. */
export const SEASON_2026_27: Season = {
  name: '2026-27',
  jumpValues: {
    T: [40, 130, 420, 950, 1400],
    S: [40, 130, 430, 970, 1400],
    Lo: [50, 170, 490, 1050, 1400],
    F: [50, 180, 530, 1100, 1400],
    Lz: [60, 210, 590, 1150, 1400],
    A: [110, 330, 800, 1250],
  },
  downgradedQuintValue: 950,
  leveledValues: {
    USp: { B: 120, 1: 140, 2: 180, 3: 230, 4: 290 },
    LSp: { B: 140, 1: 180, 2: 230, 3: 290, 4: 320 },
    CSp: { B: 130, 1: 170, 2: 220, 3: 280, 4: 310 },
    SSp: { B: 130, 1: 160, 2: 190, 3: 250, 4: 300 },
    FUSp: { B: 180, 1: 200, 2: 240, 3: 290, 4: 350 },
    FLSp: { B: 200, 1: 240, 2: 290, 3: 350, 4: 380 },
    FCSp: { B: 190, 1: 230, 2: 280, 3: 340, 4: 380 },
    FSSp: { B: 200, 1: 240, 2: 280, 3: 310, 4: 360 },
    CUSp: { B: 180, 1: 200, 2: 240, 3: 290, 4: 350 },
    FCUSp: { B: 180, 1: 200, 2: 240, 3: 290, 4: 350 },
    CLSp: { B: 200, 1: 240, 2: 290, 3: 350, 4: 380 },
    FCLSp: { B: 200, 1: 240, 2: 290, 3: 350, 4: 380 },
    CCSp: { B: 200, 1: 240, 2: 280, 3: 340, 4: 380 },
    FCCSp: { B: 200, 1: 240, 2: 280, 3: 340, 4: 380 },
    CSSp: { B: 190, 1: 230, 2: 280, 3: 310, 4: 360 },
    FCSSp: { B: 190, 1: 230, 2: 280, 3: 310, 4: 360 },
    CoSp: { B: 180, 1: 200, 2: 240, 3: 300, 4: 360 },
    FCoSp: { B: 180, 1: 200, 2: 240, 3: 300, 4: 360 },
    CCoSp: { B: 200, 1: 240, 2: 300, 3: 360, 4: 420 },
    FCCoSp: { B: 200, 1: 240, 2: 300, 3: 360, 4: 420 },
    StSq: { B: 160, 1: 190, 2: 270, 3: 350, 4: 410 },
  },
  fixedValues: { ChSq: 350, ChSp: 350 },
  oneJumpErrorPercent: 80,
  twoJumpErrorsPercent: 60,
  spinFaultPercent: 75,
  repeatPercent: 80,
  bonusPercent: 110,
  bonusElementCount: { short: 1, free: 3 },
  repetitionLimits: { repeatedTripleCount: 2, repeatedQuadCount: 1, takeoffTypeCount: 3 },
  programRules: {
    seniorMen: {
      short: createShortProgramRules(
        DOUBLE_OR_TRIPLE_AXEL,
        { description: 'a solo triple or quad besides the Axel', codes: listJumpCodes(3, 4) },
        {
          description: 'a combination of a triple or quad with a double or triple',
          codes: listCombinationCodes([3, 2], [3, 3], [4, 2], [4, 3]),
        },
        FLYING_SPIN,
        { description: 'a change-foot camel or sit spin', codes: ['CCSp', 'CSSp'] },
      ),
      free: SENIOR_FREE_PROGRAM,
    },
    seniorWomen: {
      short: createShortProgramRules(
        DOUBLE_OR_TRIPLE_AXEL,
        { description: 'a solo triple besides the Axel', codes: listJumpCodes(3) },
        TRIPLE_COMBINATION,
        FLYING_SPIN,
        { description: 'a layback, sit or camel spin on one foot', codes: ['LSp', 'SSp', 'CSp'] },
      ),
      free: SENIOR_FREE_PROGRAM,
    },
    juniorMen: {
      short: createShortProgramRules(DOUBLE_OR_TRIPLE_AXEL, JUNIOR_SOLO_JUMP, TRIPLE_COMBINATION, FLYING_CAMEL_SPIN, {
        description: 'a change-foot sit spin',
        codes: ['CSSp'],
      }),
      free: JUNIOR_FREE_PROGRAM,
    },
    juniorWomen: {
      short: createShortProgramRules(
        { description: 'a solo double Axel', codes: ['2A'] },
        JUNIOR_SOLO_JUMP,
        { description: 'a combination of two doubles or triples', codes: listCombinationCodes([2, 2], [3, 2], [3, 3]) },
        FLYING_CAMEL_SPIN,
        { description: 'a layback or sit spin on one foot', codes: ['LSp', 'SSp'] },
      ),
      free: JUNIOR_FREE_PROGRAM,
    },
  },
};
