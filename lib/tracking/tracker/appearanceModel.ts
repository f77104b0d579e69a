import { clamp } from '@/domain/tracking/geometry';

import { COLOR_BIN_COUNT } from './colorBins';
import type { ContrastStrip } from './contrast';
import { BAND_CELL_COUNT, CELL_COUNT, COLUMN_COUNT, getRowRange, ROW_COUNT, type SearchWindow } from './searchWindow';

/** Head and chest, hips, and legs each have a histogram. */
const PART_COUNT = 3;
/** A color also counts this much for the other parts, because a spin or a spiral moves the parts around. */
const OTHER_PART_WEIGHT = 0.35;
/** A color is as likely skater as background when it is this many times more frequent on the skater. */
const BACKGROUND_ODDS = 3;
/** The share of the background model that comes from the whole window and not from the cell's band. */
const WINDOW_SHARE = 0.1;
/** The least frequency in a histogram at which a color counts as one of the skater's. */
const MIN_SKATER_FREQUENCY = 0.02;
const MAX_DARK_BRIGHTNESS = 128;

function getPartOffset(row: number, centerRow: number, rowCount: number): number {
  return (
    clamp(Math.floor(((row + 0.5 - centerRow) / rowCount + 0.5) * PART_COUNT), 0, PART_COUNT - 1) * COLOR_BIN_COUNT
  );
}

/** The skater's colors. */
export class AppearanceModel {
  /** For each cell of the last evaluated window, the probability that it shows the skater. */
  readonly likelihoods = new Float32Array(CELL_COUNT);
  private readonly histograms = new Float32Array(PART_COUNT * COLOR_BIN_COUNT);
  private readonly observed = new Float32Array(PART_COUNT * COLOR_BIN_COUNT);

  /** Updates `likelihoods`. A color that is common in its band counts little, even if the skater wears it. */
  evaluate({ bins, bandCounts, binCounts, centerRow, heightInRows }: SearchWindow): void {
    const { likelihoods, histograms } = this;
    const bandWeight = (BACKGROUND_ODDS * (1 - WINDOW_SHARE)) / BAND_CELL_COUNT;
    const windowWeight = (BACKGROUND_ODDS * WINDOW_SHARE) / CELL_COUNT;
    for (let row = 0; row < ROW_COUNT; row++) {
      const partOffset = getPartOffset(row, centerRow, heightInRows);
      const endIndex = (row + 1) * COLUMN_COUNT;
      for (let index = row * COLUMN_COUNT; index < endIndex; index++) {
        const bin = bins[index]!;
        const frequency = histograms[partOffset + bin]!;
        likelihoods[index] = frequency / (frequency + bandWeight * bandCounts[index]! + windowWeight * binCounts[bin]!);
      }
    }
  }

  /** Moves the histograms by `rate` toward the colors that stand out in the strip. Known colors count double. */
  learn({ bins, heightInRows }: SearchWindow, strip: ContrastStrip, centerRow: number, rate: number): void {
    const { histograms, observed, likelihoods } = this;
    const { contrasts, centerColumn, halfWidth, startColumn, endColumn } = strip;
    const [startRow, endRow] = getRowRange(centerRow, heightInRows);
    const partTotals = [0, 0, 0];
    observed.fill(0);
    for (let row = startRow; row < endRow; row++) {
      const partOffset = getPartOffset(row, centerRow, heightInRows);
      let rowTotal = 0;
      for (let column = startColumn, index = row * COLUMN_COUNT + column; column < endColumn; column++, index++) {
        const offset = (column + 0.5 - centerColumn) / halfWidth;
        const taper = 1 - offset * offset;
        const weight = contrasts[index]! * taper * taper * (1 + likelihoods[index]!);
        observed[partOffset + bins[index]!]! += weight;
        rowTotal += weight;
      }
      partTotals[partOffset / COLOR_BIN_COUNT]! += rowTotal;
    }

    const total = partTotals[0]! + partTotals[1]! + partTotals[2]!;
    if (total === 0) return;
    const ownWeight = 1 - OTHER_PART_WEIGHT;
    const scales = partTotals.map((partTotal) => 1 / (ownWeight * partTotal + OTHER_PART_WEIGHT * total));
    const binCount = COLOR_BIN_COUNT;
    for (let bin = 0; bin < binCount; bin++) {
      const shared = OTHER_PART_WEIGHT * (observed[bin]! + observed[bin + binCount]! + observed[bin + 2 * binCount]!);
      if (shared === 0 && histograms[bin] === 0) continue;
      for (let part = 0, index = bin; part < PART_COUNT; part++, index += binCount) {
        histograms[index]! += rate * ((ownWeight * observed[index]! + shared) * scales[part]! - histograms[index]!);
      }
    }
  }

  /** Returns the share of the cells of three columns around `column`, in `rowRange`, that have a dark top's color. */
  measureTopColorShare({ bins, colors }: SearchWindow, column: number, [startRow, endRow]: [number, number]): number {
    const startColumn = clamp(Math.floor(column) - 1, 0, COLUMN_COUNT - 3);
    let matchCount = 0;
    for (let row = startRow; row < endRow; row++) {
      for (let index = row * COLUMN_COUNT + startColumn, endIndex = index + 3; index < endIndex; index++) {
        const isDark = ((colors[index]! >> 8) & 255) < MAX_DARK_BRIGHTNESS;
        if (isDark && this.histograms[bins[index]!]! > MIN_SKATER_FREQUENCY) matchCount++;
      }
    }
    return matchCount / (3 * (endRow - startRow));
  }
}
