import { clamp, type Point } from '@/domain/tracking/geometry';
import type { TrackerFrame } from '@/lib/tracking/trackerFrame';

import { COLOR_BIN_COUNT, getBinTable } from './colorBins';

export const COLUMN_COUNT = 60;
export const ROW_COUNT = 30;
export const CELL_COUNT = COLUMN_COUNT * ROW_COUNT;
/** A band is a row with the rows above and below it. */
export const BAND_CELL_COUNT = 3 * COLUMN_COUNT;

/** How many cells the skater's height spans, across and down, unless the frame is too small or too coarse for that. */
const COLUMNS_PER_HEIGHT = 24;
const ROWS_PER_HEIGHT = 16;
/** From the figure's center, in figure heights. */
const GROUND_DISTANCE = 0.75;
const GROUND_CELL_COUNT = 12;
const MAX_EDGE_SLOPE = 0.6;
/** Keeps the slope of a window without edges at zero. */
const SLOPE_REGULARIZATION = 8000;

/** Adds `increment` to `counts` for the bin of each cell of `row` from `startColumn` up to `endColumn`. */
export function countBins(
  counts: Int16Array,
  bins: Uint16Array,
  row: number,
  [startColumn, endColumn]: readonly [number, number],
  increment: number,
): void {
  if (row < 0 || row >= ROW_COUNT) return;
  const endIndex = row * COLUMN_COUNT + endColumn;
  for (let index = row * COLUMN_COUNT + startColumn; index < endIndex; index++) counts[bins[index]!]! += increment;
}

const ALL_COLUMNS = [0, COLUMN_COUNT] as const;

/**
 * A fixed grid of samples around the skater, so that the cost of a frame does not depend on the skater's size. Its rows
 * follow the slope of the boards: a rink is then a stack of bands, each with few colors, that the skater cuts across.
 */
export class SearchWindow {
  /** Little-endian RGBA. */
  readonly colors = new Int32Array(CELL_COUNT);
  readonly bins = new Uint16Array(CELL_COUNT);
  /** For each cell, the number of cells in its band that have its bin. */
  readonly bandCounts = new Int16Array(CELL_COUNT);
  /** For each bin, the number of cells in the window that have it. */
  readonly binCounts = new Int16Array(COLOR_BIN_COUNT);
  /** The requested center, in cells. */
  centerColumn = 0;
  centerRow = 0;
  /** The requested height, in cells across and in cells down. */
  heightInColumns = 0;
  heightInRows = 0;
  /** In frame pixels. */
  cellWidth = 1;
  cellHeight = 1;
  private left = 0;
  private top = 0;
  private slope = 0;
  private readonly runningCounts = new Int16Array(COLOR_BIN_COUNT);

  /** Samples `frame` around a skater of `height` pixels. The window is moved as needed to lie inside the frame. */
  sample(frame: TrackerFrame, center: Point, height: number, slope: number): void {
    this.cellWidth = clamp(height / COLUMNS_PER_HEIGHT, 1, frame.width / COLUMN_COUNT);
    this.cellHeight = clamp(height / ROWS_PER_HEIGHT, 1, frame.height / ROW_COUNT);
    const windowWidth = COLUMN_COUNT * this.cellWidth;
    const windowHeight = ROW_COUNT * this.cellHeight;
    this.left = clamp(center.x - windowWidth / 2, 0, frame.width - windowWidth);
    this.top = clamp(center.y - windowHeight / 2, 0, frame.height - windowHeight);
    this.slope = slope;
    this.centerColumn = (center.x - this.left) / this.cellWidth;
    this.centerRow = (center.y - this.top) / this.cellHeight;
    this.heightInColumns = height / this.cellWidth;
    this.heightInRows = height / this.cellHeight;
    this.readCells(frame);
    this.countBands();
  }

  /** Converts a position in cells to frame pixels. */
  getFramePoint(column: number, row: number): Point {
    const shear = this.slope * (column - this.centerColumn) * this.cellWidth;
    return { x: this.left + column * this.cellWidth, y: this.top + row * this.cellHeight + shear };
  }

  /** Returns the mean brightness, from 0 to 255, below a figure that is centered on the given cell and `rowCount` tall. */
  measureGroundBrightness(column: number, row: number, rowCount: number): number {
    const rowIndex = clamp(Math.floor(row + GROUND_DISTANCE * rowCount), 0, ROW_COUNT - 1) * COLUMN_COUNT;
    const startIndex =
      rowIndex + clamp(Math.floor(column - GROUND_CELL_COUNT / 2), 0, COLUMN_COUNT - GROUND_CELL_COUNT);
    let sum = 0;
    for (let offset = 0; offset < GROUND_CELL_COUNT; offset++) sum += (this.colors[startIndex + offset]! >> 8) & 255;
    return sum / GROUND_CELL_COUNT;
  }

  /** Returns the slope of the nearly horizontal edges that the window's own slope has not removed. */
  measureResidualSlope(): number {
    const { colors } = this;
    let covariance = 0;
    let variance = SLOPE_REGULARIZATION;
    for (let row = 1; row < ROW_COUNT - 1; row++) {
      const endIndex = (row + 1) * COLUMN_COUNT - 2;
      for (let index = row * COLUMN_COUNT + 2 + (row % 2); index < endIndex; index += 3) {
        const down = ((colors[index + COLUMN_COUNT]! >> 8) & 255) - ((colors[index - COLUMN_COUNT]! >> 8) & 255);
        const across = ((colors[index + 1]! >> 8) & 255) - ((colors[index - 1]! >> 8) & 255);
        if (across * across >= down * down * MAX_EDGE_SLOPE * MAX_EDGE_SLOPE) continue;
        covariance += across * down;
        variance += down * down;
      }
    }
    return (-covariance / variance) * (this.cellHeight / this.cellWidth);
  }

  private readCells({ pixels, width, height }: TrackerFrame): void {
    const frameColors = new Int32Array(pixels.buffer, pixels.byteOffset, width * height);
    const { colors, bins, binCounts, cellHeight } = this;
    const binTable = getBinTable();
    const lastY = height - 1;
    binCounts.fill(0);
    for (let column = 0; column < COLUMN_COUNT; column++) {
      const start = this.getFramePoint(column + 0.5, 0.5);
      const x = start.x | 0;
      for (let index = column, y = start.y; index < CELL_COUNT; index += COLUMN_COUNT, y += cellHeight) {
        const color = frameColors[(y < 0 ? 0 : y > lastY ? lastY : y | 0) * width + x]!;
        const bin = binTable[((color >> 3) & 0x1f) | ((color >> 6) & 0x3e0) | ((color >> 9) & 0x7c00)]!;
        colors[index] = color;
        bins[index] = bin;
        binCounts[bin]!++;
      }
    }
  }

  private countBands(): void {
    const { bins, bandCounts, runningCounts } = this;
    runningCounts.fill(0);
    countBins(runningCounts, bins, 0, ALL_COLUMNS, 1);
    for (let row = 0; row < ROW_COUNT; row++) {
      countBins(runningCounts, bins, row + 1, ALL_COLUMNS, 1);
      countBins(runningCounts, bins, row - 2, ALL_COLUMNS, -1);
      const endIndex = (row + 1) * COLUMN_COUNT;
      for (let index = row * COLUMN_COUNT; index < endIndex; index++) bandCounts[index] = runningCounts[bins[index]!]!;
    }
  }
}

/** Returns the start and the exclusive end of the rows that a figure of `rowCount` rows covers. */
export function getRowRange(centerRow: number, rowCount: number): [number, number] {
  const startRow = clamp(Math.round(centerRow - rowCount / 2), 0, ROW_COUNT - 1);
  return [startRow, clamp(Math.round(centerRow + rowCount / 2), startRow + 1, ROW_COUNT)];
}
