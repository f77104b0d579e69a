import { computeSum } from '@/domain/statistics';
import { clamp, interpolate } from '@/domain/tracking/geometry';

import {
  CELL_DURATION_MS,
  CELLS_PER_ROW,
  getReferenceFrame,
  type MatchedRange,
  type ScoredCandidate,
} from './candidateRefinement';
import { FINGERPRINT_VARIANCE, FRAME_INTERVAL_MS } from './fingerprint';
import { BAND_COUNT, type Spectrogram } from './spectrogram';

const WINDOW_DURATION_MS = 2000;
const CELLS_PER_WINDOW = (WINDOW_DURATION_MS / CELL_DURATION_MS) * CELLS_PER_ROW;
/** The typical correlation between two repeats of the same loop in a reference that was filmed at a rink. */
const LOOP_SIMILARITY = 0.55;
const MIN_WINDOW_WEIGHT = 0.3;
/** Two repeats of a loop score differently by up to this fraction, because the reference's noise differs. */
const LOOP_SCORE_SPREAD = 0.06;

/** Returns how far the correlation of `candidate` lies above that of unrelated audio, in standard deviations. */
export function computeMatchZScore({ score, cellScores }: ScoredCandidate): number {
  return score / (Math.sqrt(cellScores.reduce((sum, cellScore) => sum + cellScore ** 2, 0)) || 1);
}

/** Returns the correlation between the windows of `reference` that start at `leftFrame` and `rightFrame`. */
function correlateWindows({ values }: Spectrogram, leftFrame: number, rightFrame: number): number {
  const leftStart = leftFrame * BAND_COUNT;
  const rightStart = rightFrame * BAND_COUNT;
  const windowLength = (WINDOW_DURATION_MS / FRAME_INTERVAL_MS) * BAND_COUNT;
  const endIndex = Math.min(windowLength, values.length - Math.max(leftStart, rightStart));

  let product = 0;
  for (let index = Math.max(0, -leftStart, -rightStart); index < endIndex; index++) {
    product += values[leftStart + index]! * values[rightStart + index]!;
  }
  return product / (windowLength * FINGERPRINT_VARIANCE);
}

/** Takes fractional frames, because a loop's length is rarely a whole number of them. */
function computeSelfSimilarity(reference: Spectrogram, leftFrame: number, rightFrame: number): number {
  const startFrame = Math.round(leftFrame);
  const wholeLag = Math.floor(rightFrame - leftFrame);
  const lagFraction = rightFrame - leftFrame - wholeLag;
  const correlateAt = (lag: number): number => correlateWindows(reference, startFrame, startFrame + lag);
  // Interpolating between two frames reduces their standard deviation by the divisor.
  return (
    interpolate(correlateAt(wholeLag), correlateAt(wholeLag + 1), lagFraction) /
    Math.hypot(lagFraction, 1 - lagFraction)
  );
}

interface WindowComparison {
  bestScore: number;
  rivalScore: number;
  /** The variance of the difference between the two scores. */
  variance: number;
  /** Between the two passages of the reference at which the candidates point. */
  similarity: number;
}

function compareWindows(range: MatchedRange, best: ScoredCandidate, rival: ScoredCandidate): WindowComparison[] {
  return Array.from({ length: Math.ceil(best.cellScores.length / CELLS_PER_WINDOW) }, (_, windowIndex) => {
    const listCellScores = ({ cellScores }: ScoredCandidate): number[] =>
      Array.from(cellScores.subarray(windowIndex * CELLS_PER_WINDOW, (windowIndex + 1) * CELLS_PER_WINDOW));
    const getStartFrame = (candidate: ScoredCandidate): number =>
      getReferenceFrame(range, candidate, windowIndex * WINDOW_DURATION_MS);
    const [bestScores, rivalScores] = [listCellScores(best), listCellScores(rival)];
    return {
      bestScore: computeSum(bestScores),
      rivalScore: computeSum(rivalScores),
      variance: computeSum(bestScores.map((score, index) => (score - rivalScores[index]!) ** 2)),
      similarity: computeSelfSimilarity(range.reference, getStartFrame(best), getStartFrame(rival)),
    };
  });
}

/**
 * Returns the paired z-score of `best` over `rival`. A window in which both point at the same loop of the music has
 * little weight, so a few seconds that differ can decide between two repeats, and an exact repeat stays undecided.
 */
export function computeMarginZScore(range: MatchedRange, best: ScoredCandidate, rival: ScoredCandidate): number {
  const windows = compareWindows(range, best, rival);
  const peakSimilarity = Math.max(...windows.map(({ similarity }) => similarity));
  let differenceSum = 0;
  let varianceSum = 0;
  let sharedScore = 0;
  for (const { bestScore, rivalScore, variance, similarity } of windows) {
    // Talk over one repeat lowers the similarity, but the rival still scores, which it would not with other music.
    const loopSimilarity = interpolate(similarity, peakSimilarity, clamp(rivalScore / Math.max(1, bestScore), 0, 1));
    const sharedFraction = loopSimilarity / LOOP_SIMILARITY;
    const weight = Math.max(MIN_WINDOW_WEIGHT, 1 - sharedFraction);
    differenceSum += weight * (bestScore - rivalScore);
    varianceSum += weight ** 2 * variance;
    sharedScore += weight * sharedFraction * bestScore;
  }
  return differenceSum / (Math.sqrt(varianceSum + (LOOP_SCORE_SPREAD * sharedScore) ** 2) || 1);
}
