import { clamp } from '@/domain/tracking/geometry';

const LUMA_LEVEL_COUNT = 8;
const CHROMA_LEVEL_COUNT = 7;
/** Exponents below 1 give dark and nearly gray colors finer bins, which most practice clothes and rinks need. */
const LUMA_EXPONENT = 0.7;
const CHROMA_EXPONENT = 0.6;
const CHROMA_STEP = 24;

export const COLOR_BIN_COUNT = LUMA_LEVEL_COUNT * CHROMA_LEVEL_COUNT ** 2;

let binTable: Uint16Array | undefined;

function quantizeChroma(difference: number): number {
  const level = Math.sign(difference) * Math.abs(difference / CHROMA_STEP) ** CHROMA_EXPONENT;
  return clamp(Math.round((CHROMA_LEVEL_COUNT - 1) / 2 + level), 0, CHROMA_LEVEL_COUNT - 1);
}

function createBinTable(): Uint16Array {
  const lumaLevels = Array.from({ length: 94 }, (_, sum) =>
    Math.floor(((sum + 1.5) / 96) ** LUMA_EXPONENT * LUMA_LEVEL_COUNT),
  );
  // Indexed by twice the difference of 5-bit values, plus 62.
  const chromaLevels = Array.from({ length: 125 }, (_, index) => quantizeChroma((index - 62) * 4));
  const table = new Uint16Array(1 << 15);
  for (let color = 0; color < table.length; color++) {
    const red = color & 31;
    const green = (color >> 5) & 31;
    const blue = color >> 10;
    const lumaLevel = lumaLevels[red + green + blue]!;
    const redLevel = chromaLevels[2 * (red - green) + 62]!;
    const blueLevel = chromaLevels[2 * blue - red - green + 62]!;
    table[color] = (lumaLevel * CHROMA_LEVEL_COUNT + redLevel) * CHROMA_LEVEL_COUNT + blueLevel;
  }
  return table;
}

/** Returns the table from a 15-bit color (5 bits a channel, red lowest) to its histogram bin. */
export function getBinTable(): Uint16Array {
  return (binTable ??= createBinTable());
}
