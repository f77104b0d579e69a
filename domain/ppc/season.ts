import type { JumpType } from '@/domain/elements/element';
import type { ElementLevel, IsuCategory, ProgramType } from '@/domain/records/programs';

import { SEASON_2026_27 } from './season2026';

/** One element that a program has to contain. */
export interface RequiredElement {
  /** Completes the sentence "The program needs ...". */
  description: string;
  /** The codes that qualify. When several are in the program, the first one fills this requirement. */
  codes: readonly string[];
}

export interface ProgramRules {
  /** The prescribed length, whose half is the start of the bonus. */
  durationMs: number;
  jumpElementCount: number;
  /** Combinations and sequences. */
  maxMultiJumpCount: number;
  spinCount: number;
  stepSequenceCount: number;
  choreoSequenceCount: number;
  requiredElements: readonly RequiredElement[];
}

export interface RepetitionLimits {
  /** How many different jumps of three or more rotations may be done twice. */
  repeatedTripleCount: number;
  /** How many of those may have four or more rotations. */
  repeatedQuadCount: number;
  /** How often one take-off type may appear, over all rotation counts. */
  takeoffTypeCount: number;
}

/** The ISU's values and limits for one season. Values are in hundredths of a point. */
export interface Season {
  name: string;
  /** Indexed by rotation count minus one. */
  jumpValues: Record<JumpType, readonly number[]>;
  /** The value of any downgraded jump of five rotations. */
  downgradedQuintValue: number;
  leveledValues: Record<string, Record<ElementLevel, number>>;
  fixedValues: Record<string, number>;
  /** The share of the value that remains after one and after both of the marks "<" and "e". */
  oneJumpErrorPercent: number;
  twoJumpErrorsPercent: number;
  spinFaultPercent: number;
  repeatPercent: number;
  bonusPercent: number;
  /** How many of the last jump elements in the second half get the bonus. */
  bonusElementCount: Record<ProgramType, number>;
  repetitionLimits: RepetitionLimits;
  programRules: Record<IsuCategory, Record<ProgramType, ProgramRules>>;
}

export const SEASONS = { '2026-27': SEASON_2026_27 } satisfies Record<string, Season>;
export const CURRENT_SEASON: Season = SEASONS['2026-27'];
