import type { Point } from '@/domain/tracking/geometry';

import type { ContrastStrip } from './contrast';
import { COLUMN_COUNT, getRowRange, type SearchWindow } from './searchWindow';
import type { Silhouette } from './silhouette';

/** In frame pixels. `x` and `y` are the center. */
export interface Figure extends Point {
  width: number;
  height: number;
}

/** The weights of a log-linear ranking, rounded from a fit to taps on labelled clips. */
const WEIGHTS = {
  /** A person fills every row of the figure, and each third of it. */
  coverage: 3.3,
  leastThirdCoverage: 2,
  /** A person is a few cells of strong contrast. The stands are many cells of weak contrast. */
  contrast: 4,
  meanRowWidth: -2.5,
  aspectRatio: -1.2,
  /** A skater ends on bright ice, unlike a spectator, an advertisement or a part of the body. */
  groundBrightness: 2.6,
  coverageBelow: -1,
  /** The ice and the boards are brighter than most skaters. */
  brightness: -3,
  implausibleHeight: -2,
};

/** A row of a person is at least this wide, as a fraction of the height. Wider rows are no better evidence. */
const LIMB_WIDTH = 0.1;
/** From the figure's center, as a fraction of its height. */
const MAX_GROUND_DISTANCE = 0.8;
const MIN_ICE_BRIGHTNESS = 160;
const MIN_PLAUSIBLE_HEIGHT_PX = 18;
const MAX_PLAUSIBLE_FRAME_FRACTION = 0.6;

/** A finger misses a distant skater by more than a near one, in proportion. It is added to the figure's height. */
const FINGER_SIZE_PX = 20;
/** `scale` is a fraction of that sum. A tap on a dark top against dark stands lies above the visible figure. */
const TAP_ERRORS = {
  beside: { scale: 0.15, weight: -1.5 },
  above: { scale: 0.3, weight: -2.8 },
  below: { scale: 0.3, weight: -5 },
};

function measureRows(
  { rowWidths, centerRow }: Silhouette,
  rowCount: number,
): { thirdCoverages: number[]; coverageBelow: number; meanRowWidth: number } {
  const thirdCoverages = [0, 0, 0];
  let coverageBelow = 0;
  let meanRowWidth = 0;
  rowWidths.forEach((width, row) => {
    const offset = (row + 0.5 - centerRow) / rowCount;
    const rowCoverage = Math.min(1, width / LIMB_WIDTH) / rowCount;
    if (Math.abs(offset) < 0.5) {
      thirdCoverages[Math.floor(3 * (offset + 0.5))]! += 3 * rowCoverage;
      meanRowWidth += width / rowCount;
    } else if (offset > 0 && offset < MAX_GROUND_DISTANCE) {
      coverageBelow += rowCoverage;
    }
  });
  return { thirdCoverages, coverageBelow, meanRowWidth };
}

/** Returns the mean contrast and brightness, from 0 to 1, of the strip's cells in the rows, weighted by contrast. */
function measureCells(
  { colors }: SearchWindow,
  { contrasts, startColumn, endColumn }: ContrastStrip,
  [startRow, endRow]: [number, number],
): { contrast: number; brightness: number } {
  let totalWeight = 1e-6;
  let contrastSum = 0;
  let brightnessSum = 0;
  for (let row = startRow; row < endRow; row++) {
    for (let index = row * COLUMN_COUNT + startColumn; index < row * COLUMN_COUNT + endColumn; index++) {
      const weight = contrasts[index]!;
      totalWeight += weight;
      contrastSum += weight * weight;
      brightnessSum += (weight * ((colors[index]! >> 8) & 255)) / 255;
    }
  }
  return { contrast: contrastSum / totalWeight, brightness: brightnessSum / totalWeight };
}

/** Returns the log-likelihood, up to a constant, that `figure` is one whole skater. The added terms avoid log(0). */
export function scoreFigure(
  figure: Figure,
  silhouette: Silhouette,
  window: SearchWindow,
  strip: ContrastStrip,
  frameHeight: number,
): number {
  const { centerColumn, centerRow } = silhouette;
  const rowCount = figure.height / window.cellHeight;
  const { thirdCoverages, coverageBelow, meanRowWidth } = measureRows(silhouette, rowCount);
  const coverage = thirdCoverages.reduce((sum, thirdCoverage) => sum + thirdCoverage / 3, 0.02);
  const { contrast, brightness } = measureCells(window, strip, getRowRange(centerRow, rowCount));
  const groundBrightness = window.measureGroundBrightness(centerColumn, centerRow, rowCount);
  const heightError = Math.max(
    1,
    MIN_PLAUSIBLE_HEIGHT_PX / figure.height,
    figure.height / (MAX_PLAUSIBLE_FRAME_FRACTION * frameHeight),
  );
  return (
    WEIGHTS.coverage * Math.log(coverage) +
    WEIGHTS.leastThirdCoverage * Math.log(Math.min(...thirdCoverages) + 0.05) +
    WEIGHTS.contrast * Math.log(contrast + 0.01) +
    WEIGHTS.brightness * brightness +
    WEIGHTS.meanRowWidth * Math.log(meanRowWidth + 0.002) +
    WEIGHTS.aspectRatio * (figure.width / figure.height) +
    WEIGHTS.groundBrightness * Math.log(Math.min(1, groundBrightness / MIN_ICE_BRIGHTNESS) + 0.02) +
    WEIGHTS.coverageBelow * (coverageBelow / coverage) +
    WEIGHTS.implausibleHeight * Math.log(heightError)
  );
}

/** Returns the log-likelihood, up to a constant, that a user who aims at `figure` taps at `tap`. */
export function scoreTap(figure: Figure, tap: Point): number {
  const scoreError = (distance: number, { scale, weight }: { scale: number; weight: number }): number =>
    weight * Math.log(1 + (distance / (scale * (figure.height + FINGER_SIZE_PX))) ** 2);
  const verticalError = tap.y < figure.y ? TAP_ERRORS.above : TAP_ERRORS.below;
  return scoreError(tap.x - figure.x, TAP_ERRORS.beside) + scoreError(tap.y - figure.y, verticalError);
}
