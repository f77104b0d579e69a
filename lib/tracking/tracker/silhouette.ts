import { clamp } from '@/domain/tracking/geometry';

import type { ContrastStrip } from './contrast';
import { CELL_COUNT, COLUMN_COUNT, getRowRange, ROW_COUNT, type SearchWindow } from './searchWindow';

/** The figure in a contrast strip. All values are in cells. */
export interface Silhouette {
  centerColumn: number;
  centerRow: number;
  columnCount: number;
  rowCount: number;
  /** The figure's width in each row of the window, as a fraction of the expected height. */
  rowWidths: number[];
}

/** The contrast from which a cell with the skater's colors counts fully. */
const FULL_CONTRAST = 0.25;
/** This fraction of the mean likelihood beside the strip is subtracted from each cell, so that the stands add no rows. */
const BACKGROUND_WEIGHT = 0.4;
/** A row belongs to the figure when it is wider than this fraction of the typical row, and than MIN_ROW_WIDTH. */
const ROW_WIDTH_THRESHOLD = 0.28;
const MIN_ROW_WIDTH = 0.012;
/** One wide row, such as a line on the boards, counts at most this many thresholds. */
const MAX_ROW_EVIDENCE = 2.5;
/** The threshold rises by this factor per skater height beyond the expected extent. */
const DISTANT_ROW_PENALTY = 1.75;
/** The figure must reach to within this fraction of the height from the expected center. */
const MAX_CENTER_GAP = 0.3;
const WIDTH_PER_STANDARD_DEVIATION = 3.2;

const MIN_LIMB_LIKELIHOOD = 0.45;
/** From the center to each side, as a fraction of the height. */
const MAX_LIMB_REACH = 0.9;

const weights = new Float32Array(CELL_COUNT);

/** Returns the mean likelihood of every other cell of `row` outside the strip. */
function measureBackgroundLikelihood(
  { startColumn, endColumn }: ContrastStrip,
  likelihoods: Float32Array,
  row: number,
): number {
  const stride = COLUMN_COUNT;
  let sum = 0;
  let cellCount = 0;
  for (let column = 0; column < stride; column += 2) {
    if (column >= startColumn && column < endColumn) continue;
    sum += likelihoods[row * stride + column]!;
    cellCount++;
  }
  return sum / cellCount;
}

/** Fills `weights` inside the strip and returns their sum per row, tapered toward the strip's sides. */
function weighCells(window: SearchWindow, strip: ContrastStrip, likelihoods: Float32Array | null): number[] {
  const { contrasts, centerColumn, startColumn, endColumn } = strip;
  const taperScale = 1 / (strip.halfWidth * 1.15);
  const rowWidths: number[] = [];
  for (let row = 0; row < ROW_COUNT; row++) {
    let sum = 0;
    for (let column = startColumn, index = row * COLUMN_COUNT + column; column < endColumn; column++, index++) {
      let weight = contrasts[index]!;
      if (likelihoods) {
        const visibility = weight > FULL_CONTRAST ? 1 : weight / FULL_CONTRAST;
        const knownWeight = likelihoods[index]! * visibility;
        // Strong contrast alone suffices, so that a part whose colors are not learned yet can join the figure.
        const unknownWeight = weight * weight;
        weight = knownWeight > unknownWeight ? knownWeight : unknownWeight;
      }
      const offset = (column + 0.5 - centerColumn) * taperScale;
      weights[index] = weight;
      sum += weight * (1 - offset * offset);
    }
    const background = likelihoods ? measureBackgroundLikelihood(strip, likelihoods, row) : 0;
    rowWidths.push(
      Math.max(0, sum - BACKGROUND_WEIGHT * background * (endColumn - startColumn)) / window.heightInColumns,
    );
  }
  return rowWidths;
}

/** Finds the run of rows with the most evidence (a maximum subarray), or else returns the expected rows. */
function findRowRange(rowWidths: number[], { centerRow, heightInRows }: SearchWindow): [number, number] {
  let bestRange = getRowRange(centerRow, heightInRows);
  const expectedWidths = rowWidths.slice(...bestRange);
  // Each row is weighted by its width, so that background rows in too tall a figure do not lower the threshold.
  const totalWidth = expectedWidths.reduce((sum, width) => sum + width, 1e-6);
  const typicalWidth = expectedWidths.reduce((sum, width) => sum + width * width, 0) / totalWidth;
  const threshold = Math.max(typicalWidth * ROW_WIDTH_THRESHOLD, MIN_ROW_WIDTH);

  let bestEvidence = 0;
  let evidence = 0;
  let startRow = 0;
  for (let row = 0; row < ROW_COUNT; row++) {
    const offset = (row + 0.5 - centerRow) / heightInRows;
    if (evidence < 0 && offset <= MAX_CENTER_GAP) {
      evidence = 0;
      startRow = row;
    }
    const penalty = 1 + DISTANT_ROW_PENALTY * Math.max(0, Math.abs(offset) - 0.5);
    evidence += clamp(rowWidths[row]! / threshold, 0, MAX_ROW_EVIDENCE) - penalty;
    if (offset >= -MAX_CENTER_GAP && evidence > bestEvidence) {
      bestEvidence = evidence;
      bestRange = [startRow, row + 1];
    }
  }
  return bestRange;
}

/** Measures the figure in `strip`. `likelihoods` is null until the skater's colors are known. */
export function measureSilhouette(
  window: SearchWindow,
  strip: ContrastStrip,
  likelihoods: Float32Array | null,
): Silhouette {
  const rowWidths = weighCells(window, strip, likelihoods);
  const [startRow, endRow] = findRowRange(rowWidths, window);

  let total = 1e-6;
  let firstMoment = 0;
  let secondMoment = 0;
  const endIndex = endRow * COLUMN_COUNT;
  for (let column = strip.startColumn; column < strip.endColumn; column++) {
    let sum = 0;
    for (let index = startRow * COLUMN_COUNT + column; index < endIndex; index += COLUMN_COUNT) sum += weights[index]!;
    const offset = column + 0.5 - strip.centerColumn;
    total += sum;
    firstMoment += sum * offset;
    secondMoment += sum * offset * offset;
  }
  const meanOffset = firstMoment / total;
  const standardDeviation = Math.sqrt(Math.max(0, secondMoment / total - meanOffset * meanOffset));
  return {
    centerColumn: strip.centerColumn + meanOffset,
    centerRow: (startRow + endRow) / 2,
    columnCount: WIDTH_PER_STANDARD_DEVIATION * standardDeviation + 1,
    rowCount: endRow - startRow,
    rowWidths,
  };
}

/** Returns the width in cells of the adjoining columns around `column` that hold any of the skater, such as a free leg. */
export function measureLimbSpan(window: SearchWindow, likelihoods: Float32Array, column: number, row: number): number {
  const [startRow, endRow] = getRowRange(row, window.heightInRows);
  const stride = COLUMN_COUNT;
  const containsSkater = (other: number): boolean => {
    if (other < 0 || other >= stride) return false;
    for (let index = startRow * stride + other; index < endRow * stride; index += stride) {
      if (likelihoods[index]! > MIN_LIMB_LIKELIHOOD) return true;
    }
    return false;
  };
  const measureReach = (direction: number): number => {
    let reach = 0;
    while (
      reach < MAX_LIMB_REACH * window.heightInColumns &&
      containsSkater(Math.floor(column) + direction * (reach + 1))
    )
      reach++;
    return reach;
  };
  return measureReach(-1) + 1 + measureReach(1);
}
