/** Red, green and blue. */
type Color = [number, number, number];

const TABLE_SIZE = 33;
const SDR_WHITE_NITS = 100;
const SDR_GAMMA = 2.4;
/** Light below this fraction of SDR white is unchanged. The rest is compressed, so ice stays bright and keeps its texture. */
const KNEE = 0.6;
/** ITU-R BT.2407, section 2. */
const BT2020_TO_BT709: Color[] = [
  [1.6605, -0.5876, -0.0728],
  [-0.1246, 1.1329, -0.0083],
  [-0.0182, -0.1006, 1.1187],
];

/** The HLG transfer function of ITU-R BT.2100 for a 1,000-nit display, with the system gamma applied per channel. */
function convertHlgToNits(signal: number): number {
  const sceneLight = signal <= 0.5 ? signal ** 2 / 3 : (Math.exp((signal - 0.55991073) / 0.17883277) + 0.28466892) / 12;
  return 1000 * sceneLight ** 1.2;
}

/** The PQ transfer function of ITU-R BT.2100. */
function convertPqToNits(signal: number): number {
  const root = signal ** (1 / 78.84375);
  return 10_000 * (Math.max(0, root - 0.8359375) / (18.8515625 - 18.6875 * root)) ** (1 / 0.1593017578125);
}

/** Returns the gain that brings `light`, in which SDR white is 1, below 1. Its slope is continuous at KNEE. */
function computeHighlightGain(light: number): number {
  if (light <= KNEE) return 1;
  const excess = (light - KNEE) / (1 - KNEE);
  return (KNEE + ((1 - KNEE) * excess) / (1 + excess)) / light;
}

function mapToSdr([red, green, blue]: Color): number[] {
  const channels = BT2020_TO_BT709.map((row) => Math.max(0, row[0] * red + row[1] * green + row[2] * blue));
  // One gain for all three channels preserves the hue.
  const gain = computeHighlightGain(Math.max(...channels));
  return channels.map((light) => (light * gain) ** (1 / SDR_GAMMA));
}

/**
 * Returns a table in the `.cube` format that maps BT.2020 RGB with `colorTransfer`, in ffmpeg's naming, to BT.709 RGB.
 * ffmpeg applies it faster than its `zscale` and `tonemap` filters, and needs no optional library for it.
 */
export function buildToneMappingTable(colorTransfer: string | null): string {
  const convertToNits = colorTransfer === 'smpte2084' ? convertPqToNits : convertHlgToNits;
  const levels = Array.from(
    { length: TABLE_SIZE },
    (_, index) => convertToNits(index / (TABLE_SIZE - 1)) / SDR_WHITE_NITS,
  );
  const lines = [`LUT_3D_SIZE ${TABLE_SIZE}`];
  for (const blue of levels) {
    for (const green of levels) {
      for (const red of levels) {
        const signals = mapToSdr([red, green, blue]);
        lines.push(signals.map((signal) => signal.toFixed(4)).join(' '));
      }
    }
  }
  return `${lines.join('\n')}\n`;
}
