import { clamp } from '@/domain/tracking/geometry';

import { COLOR_BIN_COUNT } from './colorBins';
import { CELL_COUNT, COLUMN_COUNT, countBins, ROW_COUNT, type SearchWindow } from './searchWindow';

/** The strip's least half width, as a fraction of the skater's height. */
const MIN_STRIP_HALF_WIDTH = 0.3;
const STRIP_HALF_WIDTH_PER_WIDTH = 0.55;
/** Distances from the strip, in cells, at which the background is sampled on each side. */
const FLANK_OFFSETS = [2, 6, 11];
/** A cell beside the strip with a higher likelihood is taken for an outstretched limb and not for background. */
const MAX_FLANK_LIKELIHOOD = 0.5;
/** The RGB distance from the background at which a cell has half of the full contrast. */
const HALF_CONTRAST_DISTANCE = 70;
/** That distance grows by this fraction of the background's own variation. */
const CLUTTER_WEIGHT = 0.5;
/** Below the hips, a cell that is brighter than this and than the ice beside it is a light's reflection. */
const GLARE_BRIGHTNESS = 150;
const GLARE_WEIGHT = 0.1;
/** From the figure's center, as a fraction of its height. */
const HIP_OFFSET = 0.1;

/** Returns the mean brightness difference between consecutive `colors`. */
function measureClutter(colors: number[]): number {
  let sum = 0;
  for (let index = 1; index < colors.length; index++) {
    sum += Math.abs(((colors[index]! >> 8) & 255) - ((colors[index - 1]! >> 8) & 255));
  }
  return sum / Math.max(1, colors.length - 1);
}

/** The columns of a window that hold the skater, with the contrast of each cell. */
export class ContrastStrip {
  /** Between 0 and 1: how clearly a cell differs from what lies beside the strip. Valid only inside the strip. */
  readonly contrasts = new Float32Array(CELL_COUNT);
  centerColumn = 0;
  halfWidth = 0;
  startColumn = 0;
  endColumn = 0;
  private readonly stripCounts = new Int16Array(COLOR_BIN_COUNT);

  /** `width` is the skater's width in cells. `likelihoods` is null until the skater's colors are known. */
  measure(window: SearchWindow, centerColumn: number, width: number, likelihoods: Float32Array | null): void {
    const halfWidth = Math.max(window.heightInColumns * MIN_STRIP_HALF_WIDTH, width * STRIP_HALF_WIDTH_PER_WIDTH);
    this.centerColumn = centerColumn;
    this.halfWidth = clamp(halfWidth, 2, COLUMN_COUNT / 3);
    this.startColumn = clamp(Math.round(centerColumn - this.halfWidth), 0, COLUMN_COUNT - 1);
    this.endColumn = clamp(Math.round(centerColumn + this.halfWidth), this.startColumn + 1, COLUMN_COUNT);

    const columns = [this.startColumn, this.endColumn] as const;
    const flankColumns = FLANK_OFFSETS.flatMap((offset) => [columns[0] - offset, columns[1] - 1 + offset]).filter(
      (column) => column >= 0 && column < COLUMN_COUNT,
    );
    this.stripCounts.fill(0);
    countBins(this.stripCounts, window.bins, 0, columns, 1);
    for (let row = 0; row < ROW_COUNT; row++) {
      countBins(this.stripCounts, window.bins, row + 1, columns, 1);
      countBins(this.stripCounts, window.bins, row - 2, columns, -1);
      const flankColors: number[] = [];
      for (const column of flankColumns) {
        const index = row * COLUMN_COUNT + column;
        if (!likelihoods || likelihoods[index]! < MAX_FLANK_LIKELIHOOD) flankColors.push(window.colors[index]!);
      }
      this.measureRow(window, row, flankColors);
    }
  }

  /** A cell's contrast is the share of its color in the band that lies inside the strip, weighted by color distance. */
  private measureRow(
    { colors, bins, bandCounts, centerRow, heightInRows }: SearchWindow,
    row: number,
    flankColors: number[],
  ): void {
    const { contrasts, stripCounts } = this;
    const rowIndex = row * COLUMN_COUNT;
    const flankCount = flankColors.length;
    const isBelowHips = row + 0.5 > centerRow + HIP_OFFSET * heightInRows;
    const flankBrightness = flankColors.reduce((sum, color) => sum + ((color >> 8) & 255), 0) / (flankCount || 1);
    const glareBrightness = isBelowHips ? Math.max(GLARE_BRIGHTNESS, flankBrightness) : Infinity;
    const endIndex = rowIndex + this.endColumn;
    const halfDistanceSquared = (HALF_CONTRAST_DISTANCE + CLUTTER_WEIGHT * measureClutter(flankColors)) ** 2;
    for (let index = rowIndex + this.startColumn; index < endIndex; index++) {
      const color = colors[index]!;
      const red = color & 255;
      const green = (color >> 8) & 255;
      const blue = (color >> 16) & 255;
      let nearestSquared = 1e6;
      for (let flankIndex = 0; flankIndex < flankCount; flankIndex++) {
        const flankColor = flankColors[flankIndex]!;
        const redDifference = red - (flankColor & 255);
        const greenDifference = green - ((flankColor >> 8) & 255);
        const blueDifference = blue - ((flankColor >> 16) & 255);
        const squared =
          redDifference * redDifference + greenDifference * greenDifference + blueDifference * blueDifference;
        if (squared < nearestSquared) nearestSquared = squared;
      }
      const exclusivity = stripCounts[bins[index]!]! / bandCounts[index]!;
      const weight = (red + green + blue) / 3 > glareBrightness ? GLARE_WEIGHT : 1;
      contrasts[index] = (weight * exclusivity * nearestSquared) / (nearestSquared + halfDistanceSquared);
    }
  }
}
