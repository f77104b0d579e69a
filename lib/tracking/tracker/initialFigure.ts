import { clamp, type Point } from '@/domain/tracking/geometry';
import type { TrackerFrame } from '@/lib/tracking/trackerFrame';

import type { ContrastStrip } from './contrast';
import { scoreFigure, scoreTap, type Figure } from './figureScore';
import type { SearchWindow } from './searchWindow';
import { measureSilhouette, type Silhouette } from './silhouette';

export interface ScoredFigure {
  figure: Figure;
  score: number;
}

export const MIN_FIGURE_HEIGHT = 10;
/** As fractions of the height. */
export const MIN_FIGURE_WIDTH = 0.18;
const MAX_INITIAL_WIDTH = 0.7;
const TYPICAL_WIDTH = 0.35;

const SMALLEST_CANDIDATE_HEIGHT = 16;
const CANDIDATE_HEIGHT_RATIO = 1.45;
const MAX_CANDIDATE_FRAME_FRACTION = 0.8;
const REFINEMENT_COUNT = 4;
const MAX_REFINEMENT_CHANGE = 0.3;

function refineFigure(figure: Figure, silhouette: Silhouette, window: SearchWindow): Figure {
  const growth = clamp(silhouette.rowCount / window.heightInRows, 1 - MAX_REFINEMENT_CHANGE, 1 + MAX_REFINEMENT_CHANGE);
  const height = Math.max(MIN_FIGURE_HEIGHT, figure.height * growth);
  const width = clamp(silhouette.columnCount * window.cellWidth, height * MIN_FIGURE_WIDTH, height * MAX_INITIAL_WIDTH);
  return { ...window.getFramePoint(silhouette.centerColumn, silhouette.centerRow), width, height };
}

/** Finds the person at or near `tap` by fitting a silhouette at each scale. It overwrites `window` and `strip`. */
export function findInitialFigure(
  frame: TrackerFrame,
  tap: Point,
  slope: number,
  window: SearchWindow,
  strip: ContrastStrip,
): ScoredFigure {
  const createFigure = (height: number): Figure => ({ ...tap, width: height * TYPICAL_WIDTH, height });
  let best = { figure: createFigure(SMALLEST_CANDIDATE_HEIGHT), score: -Infinity };
  const maxHeight = frame.height * MAX_CANDIDATE_FRAME_FRACTION;
  for (let startHeight = SMALLEST_CANDIDATE_HEIGHT; startHeight < maxHeight; startHeight *= CANDIDATE_HEIGHT_RATIO) {
    let figure = createFigure(startHeight);
    for (let refinementIndex = 0; refinementIndex < REFINEMENT_COUNT; refinementIndex++) {
      window.sample(frame, figure, figure.height, slope);
      strip.measure(window, window.centerColumn, figure.width / window.cellWidth, null);
      const silhouette = measureSilhouette(window, strip, null);
      figure = refineFigure(figure, silhouette, window);
      // The first fit is measured in a window that is not yet centered on the figure.
      if (refinementIndex === 0) continue;
      const score = scoreFigure(figure, silhouette, window, strip, frame.height) + scoreTap(figure, tap);
      if (score > best.score) best = { figure, score };
    }
  }
  return best;
}
