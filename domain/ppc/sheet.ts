import type { SkatingElement } from '@/domain/elements/element';
import type { ElementCategory } from '@/domain/records/log';
import type { ElementLevel, Program } from '@/domain/records/programs';

import { listAdvice } from './advice';
import { applyPercent, computeBaseValue } from './baseValue';
import { hasLevels, type ParsedElement } from './elementCode';
import { getIsuContent } from './isuContent';
import { countOccurrences, type SheetNote } from './notes';
import { CURRENT_SEASON, type Season } from './season';

const MAX_JUMP_OCCURRENCE_COUNT = 2;
/** Only jumps with at least this many rotations lose value when they are repeated solo. */
const MIN_REPEAT_ROTATION_COUNT = 3;

export interface PlannedElement {
  id: string;
  element: SkatingElement;
  level: ElementLevel | null;
  /** Time since the start of the program. */
  startMs: number;
}

export interface SheetEntry extends PlannedElement {
  /** The element's category, except that the choreographic spin is a spin. */
  category: ElementCategory;
  /** The code as a protocol prints it, with level and "+REP"; "" when the element has no code. */
  protocolCode: string;
  /** The code without level, as entry forms ask for it; null for a move that they leave out. */
  formCode: string | null;
  /** In hundredths, with "+REP" and the bonus; null for a move without an ISU value. */
  baseValue: number | null;
  isBaseLevelAssumed: boolean;
  isRepeat: boolean;
  hasBonus: boolean;
}

export interface PlannedContent {
  seasonName: string;
  /** In program order. */
  entries: SheetEntry[];
  /** A combination or sequence counts once. */
  jumpCount: number;
  spinCount: number;
  /** In hundredths. */
  totalBaseValue: number;
  halfTimeMs: number;
  warnings: SheetNote[];
  /** Empty without a category. */
  advice: SheetNote[];
}

type SheetProgram = Pick<Program, 'type' | 'category'>;

function findRepeatedJumps(jumpLabels: readonly string[]): SheetNote[] {
  return countOccurrences(jumpLabels)
    .filter(([, count]) => count > MAX_JUMP_OCCURRENCE_COUNT)
    .map(([label, count]) => ({
      rule: 'repeatedJump',
      message: `${label} appears ${count} times. The same jump usually counts only twice.`,
    }));
}

/** Returns whether `element` repeats a triple or higher whose earlier executions were all solo jumps. */
function isSoloRepeat(element: ParsedElement, earlierElements: readonly (ParsedElement | null)[]): boolean {
  if (element.kind !== 'jump' || !element.isSolo) return false;
  if ((element.jumps[0]?.rotationCount ?? 0) < MIN_REPEAT_ROTATION_COUNT) return false;

  const earlierExecutions = earlierElements
    .filter((earlier) => earlier?.kind === 'jump')
    .filter(({ jumps }) => jumps.some((jump) => jump.code === element.code));
  return earlierExecutions.length > 0 && earlierExecutions.every((earlier) => earlier.isSolo);
}

/** Returns the ISU content of each planned element, with its planned level and "+REP" applied. */
function listScoredElements(planned: readonly PlannedElement[], program: SheetProgram): (ParsedElement | null)[] {
  const parsedElements = planned.map(({ element }) => getIsuContent(element).parsed);
  return parsedElements.map((parsed, index) => {
    if (!parsed) return null;
    if (parsed.kind !== 'jump')
      return { ...parsed, level: (hasLevels(parsed) && planned[index]!.level) || parsed.level };
    const isRepeat = program.type === 'free' && isSoloRepeat(parsed, parsedElements.slice(0, index));
    return { ...parsed, isRepeat: parsed.isRepeat || isRepeat };
  });
}

function createEntry(
  planned: PlannedElement,
  scored: ParsedElement | null,
  hasBonus: boolean,
  season: Season,
): SheetEntry {
  const { element } = planned;
  const isRepeat = scored?.kind === 'jump' && scored.isRepeat;
  const isLeveled = scored !== null && scored.kind !== 'jump' && hasLevels(scored);
  const level = isLeveled ? scored.level : null;
  // The element's own code keeps the jumps that the ISU does not list, such as the waltz jump in "1W+1T".
  const code = scored && element.isCustom ? scored.code : element.code;
  return {
    ...planned,
    level,
    category: scored?.kind === 'spin' ? 'spin' : element.category,
    protocolCode: `${code}${level ?? ''}${isRepeat ? '+REP' : ''}`,
    formCode: scored && code,
    baseValue: scored && applyPercent(computeBaseValue(scored, season), hasBonus ? season.bonusPercent : 100),
    isBaseLevelAssumed: isLeveled && level === null,
    isRepeat,
    hasBonus,
  };
}

/** Computes the sheet of `planned`, which is in program order. Without a category, half-time is the seniors'. */
export function computePlannedContent(
  planned: readonly PlannedElement[],
  program: SheetProgram,
  season: Season = CURRENT_SEASON,
): PlannedContent {
  const { type, category } = program;
  const scoredElements = listScoredElements(planned, program);
  const halfTimeMs = season.programRules[category ?? 'seniorWomen'][type].durationMs / 2;
  const bonusElements = planned
    .filter(({ startMs }, index) => {
      const scored = scoredElements[index];
      return scored?.kind === 'jump' && scored.jumps.length > 0 && startMs >= halfTimeMs;
    })
    .slice(-season.bonusElementCount[type]);

  const entries = planned.map((item, index) =>
    createEntry(item, scoredElements[index] ?? null, bonusElements.includes(item), season),
  );
  const isuElements = scoredElements.filter((scored) => scored !== null);
  return {
    seasonName: season.name,
    entries,
    jumpCount: entries.filter((entry) => entry.category === 'jump').length,
    spinCount: entries.filter((entry) => entry.category === 'spin').length,
    totalBaseValue: entries.reduce((sum, entry) => sum + (entry.baseValue ?? 0), 0),
    halfTimeMs,
    warnings: findRepeatedJumps(planned.flatMap(({ element }) => getIsuContent(element).jumpLabels)),
    advice: category ? listAdvice(isuElements, type, category, season) : [],
  };
}
