import { JUMP_TYPES, type JumpType } from '@/domain/elements/element';
import type { ElementLevel } from '@/domain/records/programs';

export interface ParsedJump {
  /** The code without judges' marks, such as "3Lz". */
  code: string;
  type: JumpType;
  /** 0 when the code has no number, as in "Lz". */
  rotationCount: number;
  hasWrongEdge: boolean;
  isUnderRotated: boolean;
  isDowngraded: boolean;
  /** Marked with "*". */
  isInvalid: boolean;
}

export interface ParsedJumpElement {
  kind: 'jump';
  /** The code without judges' marks, such as "3Lz+Eu+3S" or "3T+2A+SEQ". */
  code: string;
  /** The listed jumps in skating order. An Euler is not one. */
  jumps: ParsedJump[];
  eulerCount: number;
  isSolo: boolean;
  isSequence: boolean;
  /** Marked with "+REP". */
  isRepeat: boolean;
}

export interface ParsedNonJumpElement {
  kind: 'spin' | 'stepSequence' | 'choreoSequence';
  /** The code without level and marks, such as "CCoSp". */
  code: string;
  level: ElementLevel | null;
  /** Marked with "V". */
  hasFault: boolean;
  isInvalid: boolean;
}

export type ParsedElement = ParsedJumpElement | ParsedNonJumpElement;

export const EULER_CODE = 'Eu';
export const CHOREO_SPIN_CODE = 'ChSp';

/** The 20 spins that have levels: optionally flying, optionally with a change of foot, in one of five positions. */
export const LEVELED_SPIN_CODES = ['', 'C', 'F', 'FC'].flatMap((prefix) =>
  ['U', 'L', 'C', 'S', 'Co'].map((position) => `${prefix}${position}Sp`),
);

const NON_JUMP_CODES = [...LEVELED_SPIN_CODES, CHOREO_SPIN_CODE, 'StSq', 'ChSq'];
const JUMP_SUFFIXES = ['SEQ', 'COMBO', 'REP'];

// All patterns match upper-case text. "B" after a jump is the novice bonus marker, which changes no value.
const JUMP_PATTERN = /^([1-5]?)(LZ|LO|T|S|F|A)([E!]?(?:Q|<<?)?|(?:Q|<<?)[E!])B?(\*?)$/;
const EULER_PATTERN = /^1?EU(?:Q|<<?)?\*?$/;
const NON_JUMP_PATTERN = /^([A-Z]+S[PQ])([B1-4]?)(V?)(\*?)$/;

function findByUpperCase<Code extends string>(codes: readonly Code[], upperCaseCode?: string): Code | undefined {
  return codes.find((code) => code.toUpperCase() === upperCaseCode);
}

function parseJump(text: string): ParsedJump | null {
  const [, rotationDigit = '', typeText, marks = '', asterisk] = JUMP_PATTERN.exec(text) ?? [];
  const type = findByUpperCase(JUMP_TYPES, typeText);
  if (!type) return null;

  const code = `${rotationDigit}${type}`;
  const hasImpossibleEdgeMark = /[E!]/.test(marks) && type !== 'F' && type !== 'Lz';
  if (code === '5A' || hasImpossibleEdgeMark) return null;

  const isDowngraded = marks.includes('<<');
  return {
    code,
    type,
    rotationCount: Number(rotationDigit),
    hasWrongEdge: marks.includes('E'),
    isUnderRotated: marks.includes('<') && !isDowngraded,
    isDowngraded,
    isInvalid: asterisk === '*',
  };
}

function parseJumpElement(text: string): ParsedJumpElement | null {
  const parts = text.split('+');
  if (JUMP_SUFFIXES.includes(parts[0]!)) return null;

  const jumps: ParsedJump[] = [];
  const partCodes: string[] = [];
  for (const part of parts.filter((candidate) => !JUMP_SUFFIXES.includes(candidate))) {
    const jump = parseJump(part);
    if (!jump && !EULER_PATTERN.test(part)) return null;
    if (jump) jumps.push(jump);
    partCodes.push(jump?.code ?? EULER_CODE);
  }

  const isSequence = parts.includes('SEQ');
  return {
    kind: 'jump',
    code: partCodes.join('+') + (isSequence ? '+SEQ' : ''),
    jumps,
    eulerCount: partCodes.length - jumps.length,
    isSolo: partCodes.length === 1 && !isSequence && !parts.includes('COMBO'),
    isSequence,
    isRepeat: parts.includes('REP'),
  };
}

function parseNonJumpElement(text: string): ParsedNonJumpElement | null {
  const [, codeText, levelText, faultMark, asterisk] = NON_JUMP_PATTERN.exec(text) ?? [];
  const code = findByUpperCase(NON_JUMP_CODES, codeText);
  if (!code) return null;

  const level = (levelText || null) as ElementLevel | null;
  const hasFault = faultMark === 'V';
  if (code.startsWith('Ch') && level !== null && level !== '1') return null;
  if (hasFault && !LEVELED_SPIN_CODES.includes(code)) return null;

  const kind = code === 'StSq' ? 'stepSequence' : code === 'ChSq' ? 'choreoSequence' : 'spin';
  return { kind, code, level, hasFault, isInvalid: asterisk === '*' };
}

/**
 * Parses one ISU singles code as a protocol prints it, such as "3Lz!<+2T" or "CCoSp3V". Case, spaces and full-width
 * characters make no difference. Returns null for any other text.
 */
export function parseElementCode(text: string): ParsedElement | null {
  const normalizedText = text.normalize('NFKC').replace(/\s/g, '').toUpperCase();
  return parseNonJumpElement(normalizedText) ?? parseJumpElement(normalizedText);
}

/** Returns whether the value of `element` depends on a level. */
export function hasLevels(element: ParsedElement): boolean {
  return element.kind === 'stepSequence' || LEVELED_SPIN_CODES.includes(element.code);
}
