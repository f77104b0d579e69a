import { formatCount } from '@/domain/formatting';
import { formatPoints } from '@/domain/ppc/baseValue';
import type { PlannedContent, SheetEntry } from '@/domain/ppc/sheet';
import { elementCategorySchema, type ElementCategory } from '@/domain/records/log';
import type { IsuCategory, Program, ProgramType } from '@/domain/records/programs';

export const PROGRAM_TYPE_LABELS: Record<ProgramType, string> = { short: 'Short program', free: 'Free program' };

export const ISU_CATEGORY_LABELS: Record<IsuCategory, string> = {
  juniorWomen: 'Junior women',
  juniorMen: 'Junior men',
  seniorWomen: 'Senior women',
  seniorMen: 'Senior men',
};

const GROUP_TITLES: Record<ElementCategory, string> = {
  jump: 'Jumps',
  spin: 'Spins',
  step: 'Steps',
  choreo: 'Choreography',
  other: 'Other moves',
};

export type SheetLayout = 'category' | 'skatingOrder';

export interface SheetLine {
  entry: SheetEntry;
  /** The one-based position in the program or on the form; null for a move that the form leaves out. */
  position: number | null;
  code: string;
}

export interface SheetGroup {
  title: string;
  lines: SheetLine[];
}

function groupByCategory(entries: readonly SheetEntry[]): SheetGroup[] {
  const lines = entries.map((entry, index) => ({ entry, position: index + 1, code: entry.protocolCode }));
  return elementCategorySchema.options.map((category) => ({
    title: GROUP_TITLES[category],
    lines: lines.filter(({ entry }) => entry.category === category),
  }));
}

function groupForEntryForm(entries: readonly SheetEntry[]): SheetGroup[] {
  const formLines = entries.flatMap((entry) => (entry.formCode === null ? [] : [{ entry, code: entry.formCode }]));
  const otherEntries = entries.filter((entry) => entry.formCode === null);
  return [
    { title: 'For the entry form', lines: formLines.map((line, index) => ({ ...line, position: index + 1 })) },
    { title: 'Without an ISU code', lines: otherEntries.map((entry) => ({ entry, position: null, code: '' })) },
  ];
}

/** Returns the non-empty groups of the sheet. Each is in program order. */
export function groupEntries(entries: readonly SheetEntry[], layout: SheetLayout): SheetGroup[] {
  const groups = layout === 'category' ? groupByCategory(entries) : groupForEntryForm(entries);
  return groups.filter((group) => group.lines.length > 0);
}

/** Explains how the entry's value differs from the plain table value. It is empty when it does not. */
export function describeValue({ isBaseLevelAssumed, isRepeat, hasBonus }: SheetEntry): string {
  return [
    isBaseLevelAssumed && 'Counted at base level',
    isRepeat && 'Repeated solo jump',
    hasBonus && 'Second-half bonus',
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeCounts({ jumpCount, spinCount }: PlannedContent): string {
  return `${formatCount(jumpCount, 'jump')} · ${formatCount(spinCount, 'spin')}`;
}

export function describeProgram({ type, category }: Program, skaterName: string): string {
  return [skaterName, PROGRAM_TYPE_LABELS[type], category && ISU_CATEGORY_LABELS[category]].filter(Boolean).join(' · ');
}

function formatLine({ entry, position, code }: SheetLine, layout: SheetLayout): string {
  const label = `${position === null ? '-' : `${position}.`} ${code ? `${code}: ` : ''}${entry.element.name}`;
  if (layout === 'skatingOrder' || entry.baseValue === null) return label;
  const remark = describeValue(entry);
  return `${label}, ${formatPoints(entry.baseValue)}${remark && ` (${remark})`}`;
}

/** Returns the sheet as plain text for a message or an e-mail. */
export function formatSheet(
  content: PlannedContent,
  layout: SheetLayout,
  program: Program,
  skaterName: string,
): string {
  const paragraphs = [
    [`${program.name}: planned content`, describeProgram(program, skaterName)],
    ...groupEntries(content.entries, layout).map(({ title, lines }) => [
      title,
      ...lines.map((line) => formatLine(line, layout)),
    ]),
    [
      describeCounts(content),
      `Base value ${formatPoints(content.totalBaseValue)} (ISU ${content.seasonName})`,
      ...content.warnings.map((warning) => warning.message),
    ],
  ];
  return paragraphs.map((lines) => lines.join('\n')).join('\n\n');
}
