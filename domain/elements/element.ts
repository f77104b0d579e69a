import type { ElementCategory } from '@/domain/records/log';

export const JUMP_TYPES = ['T', 'S', 'Lo', 'F', 'Lz', 'A'] as const;
export type JumpType = (typeof JUMP_TYPES)[number];

/** Anything that a segment or a program item can be labelled with: a built-in, a combination or a custom element. */
export interface SkatingElement {
  id: string;
  /** Short notation such as "3Lz", or "" when the element has none. Several elements can share a code. */
  code: string;
  name: string;
  category: ElementCategory;
  isCustom: boolean;
  /** Whether `code` is official ISU notation. The waltz jump's "1W" and custom codes are not. */
  hasIsuCode: boolean;
  /** Set for the six listed jumps only. */
  listedJump?: { type: JumpType; rotationCount: number };
}

/** The fields of a stored custom element that resolution and search read. */
export type CustomElementFields = Pick<SkatingElement, 'id' | 'code' | 'name' | 'category'>;

export interface CatalogEntry {
  element: SkatingElement;
  /** Spellings that find the element, besides its name and code. */
  aliases: readonly string[];
}

/** Returns the shortest text that identifies `element`: its code, or its name when it has no code. */
export function getShortLabel(element: SkatingElement): string {
  return element.code || element.name;
}
