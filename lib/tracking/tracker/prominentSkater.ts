import type { Point } from '@/domain/tracking/geometry';
import type { TrackerFrame } from '@/lib/tracking/trackerFrame';

import { ContrastStrip } from './contrast';
import { findInitialFigure, type ScoredFigure } from './initialFigure';
import { findBestBlock } from './peakSearch';
import { CELL_COUNT, COLUMN_COUNT, SearchWindow } from './searchWindow';

const CANDIDATE_COUNT = 3;
/** In cells of a window that covers the frame. */
const BLOCK_ROW_COUNT = 4;
const MIN_CANDIDATE_COLUMN_DISTANCE = 4;
/** A cell that is less than this much darker than its row is a shadow or a line on the ice. */
const MIN_DARKNESS = 50;
/** Added to a figure's score per unit of the logarithm of its height, and per frame width from the center. */
const HEIGHT_WEIGHT = 2;
const CENTER_DISTANCE_WEIGHT = -6;

/** Returns how much darker each cell is than the median of its row. */
function computeDarkness({ colors }: SearchWindow): Float32Array {
  const darkness = new Float32Array(CELL_COUNT);
  for (let startIndex = 0; startIndex < CELL_COUNT; startIndex += COLUMN_COUNT) {
    const brightnesses = colors.slice(startIndex, startIndex + COLUMN_COUNT).map((color) => (color >> 8) & 255);
    const median = brightnesses.slice().sort()[COLUMN_COUNT / 2]!;
    darkness.set(
      brightnesses.map((brightness) => Math.max(0, median - brightness - MIN_DARKNESS)),
      startIndex,
    );
  }
  return darkness;
}

/** Returns the normalized center of the largest skater near the middle of `frame`, or null when the ice is empty. */
export function findProminentSkater(frame: TrackerFrame): Point | null {
  const window = new SearchWindow();
  window.sample(frame, { x: 0, y: 0 }, Infinity, 0);
  const darkness = computeDarkness(window);

  const blocks: { column: number; row: number }[] = [];
  const isNewColumn = (column: number): boolean =>
    blocks.every((block) => Math.abs(block.column - column) >= MIN_CANDIDATE_COLUMN_DISTANCE);
  while (blocks.length < CANDIDATE_COUNT) {
    const block = findBestBlock(darkness, BLOCK_ROW_COUNT, isNewColumn);
    if (!block) break;
    blocks.push(block);
  }

  const computeProminence = ({ figure, score }: ScoredFigure): number =>
    score + HEIGHT_WEIGHT * Math.log(figure.height) + CENTER_DISTANCE_WEIGHT * Math.abs(figure.x / frame.width - 0.5);
  const points = blocks.map(({ column, row }) => window.getFramePoint(column, row));
  const [best] = points
    .map((point) => findInitialFigure(frame, point, 0, window, new ContrastStrip()))
    .sort((first, second) => computeProminence(second) - computeProminence(first));
  return best ? { x: best.figure.x / frame.width, y: best.figure.y / frame.height } : null;
}
