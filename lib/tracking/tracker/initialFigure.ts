import { clamp, type Point } from '@/domain/tracking/geometry';
import type { TrackerFrame } from '@/lib/tracking/trackerFrame';

import type { ContrastStrip } from './contrast';
import type { SearchWindow } from './searchWindow';
import { measureSilhouette, type Silhouette } from './silhouette';

/** In frame pixels. `x` and `y` are the center. */
export interface Figure extends Point {
  width: number;
  height: number;
}

export const MIN_FIGURE_HEIGHT = 10;
/** As fractions of the height. */
export const MIN_FIGURE_WIDTH = 0.18;
const MAX_INITIAL_WIDTH = 0.7;
const TYPICAL_WIDTH = 0.35;

const SMALLEST_CANDIDATE_HEIGHT = 16;
const CANDIDATE_HEIGHT_RATIO = 1.45;
const MAX_CANDIDATE_FRAME_FRACTION = 0.8;
const REFINEMENT_COUNT = 3;
const MAX_REFINEMENT_CHANGE = 0.3;
/** A row of a person is at least this wide, as a fraction of the height. Wider rows are no better evidence. */
const LIMB_WIDTH = 0.1;
/** The width above which a candidate looks less and less like one upright person. */
const UPRIGHT_WIDTH = 0.3;
const WIDTH_PENALTY = 0.8;
/** A large figure has more points that a tap could hit, so each of them is less likely. */
const HEIGHT_PRIOR_EXPONENT = -0.15;
/** In pixels. A smaller figure is more often a hand or a boot than a skater across the rink. */
const MIN_LIKELY_HEIGHT = 14;
/**
 * How far from a figure's center a tap is free of penalty, and the further distance that halves the score. A tap on a
 * dark top against dark stands lies above the visible figure.
 */
const TAP_RADIUS = { beside: 0.1, above: 0.6, below: 0.3 };
const TAP_FALLOFF = 0.2;
/** A skater has ice below, unlike a spectator or an advertisement. */
const MIN_ICE_BRIGHTNESS = 160;

/** A person fills every row of the figure, and ends above and below it. */
function scoreFigure(figure: Figure, silhouette: Silhouette, window: SearchWindow, tap: Point): number {
  const rowCount = figure.height / window.cellHeight;
  const evidence = silhouette.rowWidths.reduce((sum, width, row) => {
    const distance = Math.abs(row + 0.5 - silhouette.centerRow) / rowCount;
    return sum + Math.min(width, LIMB_WIDTH) * (distance < 0.5 ? 1 : distance < 0.8 ? -1 : 0);
  }, 0);
  const shapePrior = 1 - WIDTH_PENALTY * Math.max(0, figure.width / figure.height - UPRIGHT_WIDTH);
  const missX = Math.max(0, Math.abs(tap.x - figure.x) / figure.height - TAP_RADIUS.beside) / TAP_FALLOFF;
  const missY =
    Math.max(0, Math.abs(tap.y - figure.y) / figure.height - (tap.y < figure.y ? TAP_RADIUS.above : TAP_RADIUS.below)) /
    TAP_FALLOFF;
  const tapPrior =
    (figure.height ** HEIGHT_PRIOR_EXPONENT * Math.min(1, figure.height / MIN_LIKELY_HEIGHT)) /
    (1 + missX * missX + missY * missY);
  const groundBrightness = window.measureGroundBrightness(silhouette.centerColumn, silhouette.centerRow, rowCount);
  const icePrior = Math.min(1, groundBrightness / MIN_ICE_BRIGHTNESS);
  return (evidence / rowCount) * shapePrior * tapPrior * icePrior;
}

/** Finds the person at or near `tap` by fitting a silhouette at each scale. It overwrites `window` and `strip`. */
export function findInitialFigure(
  frame: TrackerFrame,
  tap: Point,
  slope: number,
  window: SearchWindow,
  strip: ContrastStrip,
): Figure {
  let bestFigure = { ...tap, width: SMALLEST_CANDIDATE_HEIGHT * TYPICAL_WIDTH, height: SMALLEST_CANDIDATE_HEIGHT };
  let bestScore = 0;
  const maxHeight = frame.height * MAX_CANDIDATE_FRAME_FRACTION;
  for (let startHeight = SMALLEST_CANDIDATE_HEIGHT; startHeight < maxHeight; startHeight *= CANDIDATE_HEIGHT_RATIO) {
    let figure: Figure = { ...tap, width: startHeight * TYPICAL_WIDTH, height: startHeight };
    let score = 0;
    for (let refinement = 0; refinement < REFINEMENT_COUNT; refinement++) {
      window.sample(frame, figure, figure.height, slope);
      strip.measure(window, window.centerColumn, figure.width / window.cellWidth, null);
      const silhouette = measureSilhouette(window, strip, null);
      const growth = clamp(
        silhouette.rowCount / window.heightInRows,
        1 - MAX_REFINEMENT_CHANGE,
        1 + MAX_REFINEMENT_CHANGE,
      );
      const height = Math.max(MIN_FIGURE_HEIGHT, figure.height * growth);
      const width = clamp(
        silhouette.columnCount * window.cellWidth,
        height * MIN_FIGURE_WIDTH,
        height * MAX_INITIAL_WIDTH,
      );
      figure = { ...window.getFramePoint(silhouette.centerColumn, silhouette.centerRow), width, height };
      score = scoreFigure(figure, silhouette, window, tap);
    }
    if (score <= bestScore) continue;
    bestScore = score;
    bestFigure = figure;
  }
  return bestFigure;
}
