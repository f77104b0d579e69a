import { JUMP_TYPES, type CatalogEntry, type JumpType } from './element';

const ROTATIONS = [
  // A jump without a number is a single.
  { rotationCount: 1, name: 'Single', spellings: ['', '1', 'single', 'sgl'] },
  { rotationCount: 2, name: 'Double', spellings: ['2', 'double', 'dbl', 'dub'] },
  { rotationCount: 3, name: 'Triple', spellings: ['3', 'triple', 'trip', 'tpl'] },
  { rotationCount: 4, name: 'Quad', spellings: ['4', 'quad', 'quadruple'] },
  { rotationCount: 5, name: 'Quint', spellings: ['5', 'quint', 'quintuple'] },
];

const TYPES: Record<JumpType, { name: string; spellings: string[]; maxRotationCount: number }> = {
  T: { name: 'toe loop', spellings: ['t', 'toe', 'toe loop', 'cherry', 'cherry flip'], maxRotationCount: 5 },
  S: { name: 'Salchow', spellings: ['s', 'salchow', 'sal', 'sow', 'salcow', 'sowcow'], maxRotationCount: 5 },
  Lo: { name: 'loop', spellings: ['lo', 'loop', 'rittberger', 'lp', 'r'], maxRotationCount: 5 },
  F: { name: 'flip', spellings: ['f', 'flip', 'lip'], maxRotationCount: 5 },
  Lz: { name: 'Lutz', spellings: ['lz', 'lutz', 'luts', 'flutz'], maxRotationCount: 5 },
  A: { name: 'Axel', spellings: ['a', 'axel', 'axle'], maxRotationCount: 4 },
};

/** The six ISU jumps at every rotation count, from 1T to 5Lz. Each id equals the code. */
export const LISTED_JUMP_ENTRIES: readonly CatalogEntry[] = ROTATIONS.flatMap(({ rotationCount, name, spellings }) =>
  JUMP_TYPES.filter((type) => rotationCount <= TYPES[type].maxRotationCount).map((type) => ({
    element: {
      id: `${rotationCount}${type}`,
      code: `${rotationCount}${type}`,
      name: `${name} ${TYPES[type].name}`,
      category: 'jump',
      isCustom: false,
      hasIsuCode: true,
      listedJump: { type, rotationCount },
    },
    aliases: spellings.flatMap((rotation) => TYPES[type].spellings.map((spelling) => `${rotation} ${spelling}`)),
  })),
);
