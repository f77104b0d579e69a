import {
  CELL_DURATION_MS,
  CELLS_PER_ROW,
  getReferenceFrame,
  type MatchedRange,
  type ScoredCandidate,
} from './candidateRefinement';
import { FINGERPRINT_VARIANCE } from './fingerprint';
import { BAND_COUNT, FRAME_INTERVAL_MS } from './spectralFeatures';

const WINDOW_DURATION_MS = 2000;
const CELLS_PER_WINDOW = (WINDOW_DURATION_MS / CELL_DURATION_MS) * CELLS_PER_ROW;
/** The typical correlation between two repeats of the same loop in a reference that was filmed at a rink. */
const LOOP_SIMILARITY = 0.55;
const MIN_WINDOW_WEIGHT = 0.1;
/** Two repeats of a loop score differently by up to this fraction, because the reference's noise differs. */
const LOOP_SCORE_SPREAD = 0.06;

/** Returns how far the correlation of `candidate` lies above that of unrelated audio, in standard deviations. */
export function computeMatchZScore({ score, cellScores }: ScoredCandidate): number {
  return score / (Math.sqrt(cellScores.reduce((sum, cellScore) => sum + cellScore ** 2, 0)) || 1);
}

/** Returns the correlation between the windows of the reference that start at `leftFrame` and `rightFrame`. */
function computeSelfSimilarity({ reference }: MatchedRange, leftFrame: number, rightFrame: number): number {
  const { values } = reference;
  const leftStart = Math.round(leftFrame) * BAND_COUNT;
  const rightStart = Math.round(rightFrame) * BAND_COUNT;
  const windowLength = (WINDOW_DURATION_MS / FRAME_INTERVAL_MS) * BAND_COUNT;
  const endIndex = Math.min(windowLength, values.length - Math.max(leftStart, rightStart));

  let product = 0;
  for (let index = Math.max(0, -leftStart, -rightStart); index < endIndex; index++) {
    product += values[leftStart + index]! * values[rightStart + index]!;
  }
  return product / (windowLength * FINGERPRINT_VARIANCE);
}

/**
 * Returns the paired z-score of `best` over `rival`. A window in which both point at the same loop of the music has
 * little weight, so a few seconds that differ can decide between two repeats, and an exact repeat stays undecided.
 */
export function computeMarginZScore(range: MatchedRange, best: ScoredCandidate, rival: ScoredCandidate): number {
  let differenceSum = 0;
  let squaredDifferenceSum = 0;
  let sharedScore = 0;
  for (let windowIndex = 0; windowIndex * CELLS_PER_WINDOW < best.cellScores.length; windowIndex++) {
    const elapsedMs = windowIndex * WINDOW_DURATION_MS;
    const bestFrame = getReferenceFrame(range, best, elapsedMs);
    const rivalFrame = getReferenceFrame(range, rival, elapsedMs);
    const sharedFraction = computeSelfSimilarity(range, bestFrame, rivalFrame) / LOOP_SIMILARITY;
    const weight = Math.max(MIN_WINDOW_WEIGHT, 1 - sharedFraction);

    const endIndex = Math.min(best.cellScores.length, (windowIndex + 1) * CELLS_PER_WINDOW);
    for (let index = windowIndex * CELLS_PER_WINDOW; index < endIndex; index++) {
      const difference = weight * (best.cellScores[index]! - rival.cellScores[index]!);
      differenceSum += difference;
      squaredDifferenceSum += difference ** 2;
      sharedScore += weight * sharedFraction * best.cellScores[index]!;
    }
  }
  return differenceSum / (Math.sqrt(squaredDifferenceSum + (LOOP_SCORE_SPREAD * sharedScore) ** 2) || 1);
}
