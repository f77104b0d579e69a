import type { Candidate } from './candidateSearch';
import { FRAME_INTERVAL_MS } from './fingerprint';
import { BAND_COUNT, type Spectrogram } from './spectrogram';

export const REHEARSAL_FRAME_INTERVAL_MS = 25;

/** Scores are summed in cells of 0.4 s by 8 bands, which are close to statistically independent. */
export const CELL_DURATION_MS = 400;
const CELL_BAND_COUNT = 8;
export const CELLS_PER_ROW = BAND_COUNT / CELL_BAND_COUNT;

/** Refinement moves the anchor, and then the ends of the range, by each of these. */
const TRIAL_SHIFTS_MS = [-100, -75, -50, -25, 0, 25, 50, 75, 100];
/** A trial scores at most this many frames of the range. */
const MAX_TRIAL_FRAME_COUNT = 800;

export interface MatchedRange {
  /** One frame every FRAME_INTERVAL_MS. */
  reference: Spectrogram;
  /** One frame every REHEARSAL_FRAME_INTERVAL_MS. */
  rehearsal: Spectrogram;
  startMs: number;
  endMs: number;
}

export interface ScoredCandidate extends Candidate {
  score: number;
  /** Rows of CELLS_PER_ROW scores, one row per CELL_DURATION_MS of the range. */
  cellScores: Float64Array;
}

/** Returns the fractional reference frame that plays `elapsedMs` after the start of `range`. */
export function getReferenceFrame(range: MatchedRange, candidate: Candidate, elapsedMs: number): number {
  const halfDurationMs = (range.endMs - range.startMs) / 2;
  return (candidate.anchorMs + (elapsedMs - halfDurationMs) * candidate.speedRatio) / FRAME_INTERVAL_MS;
}

/** Correlates the range under `candidate`, using every `frameStride`-th reference frame. */
function scoreCandidate(range: MatchedRange, candidate: Candidate, frameStride: number): ScoredCandidate {
  const { reference, rehearsal, startMs, endMs } = range;
  const cellScores = new Float64Array(Math.ceil((endMs - startMs) / CELL_DURATION_MS) * CELLS_PER_ROW);
  const startFrame = getReferenceFrame(range, candidate, 0);
  const endFrame = Math.min(reference.frameCount, getReferenceFrame(range, candidate, endMs - startMs));

  let score = 0;
  const firstFrame = Math.ceil(Math.max(0, startFrame) / frameStride) * frameStride;
  for (let frame = firstFrame; frame < endFrame; frame += frameStride) {
    const elapsedMs = ((frame - startFrame) * FRAME_INTERVAL_MS) / candidate.speedRatio;
    const rehearsalFrame = Math.round((startMs + elapsedMs) / REHEARSAL_FRAME_INTERVAL_MS);
    if (rehearsalFrame < 0 || rehearsalFrame >= rehearsal.frameCount) continue;
    const firstCellIndex = Math.floor(elapsedMs / CELL_DURATION_MS) * CELLS_PER_ROW;
    const referenceRowStart = frame * BAND_COUNT;
    const rehearsalRowStart = rehearsalFrame * BAND_COUNT;
    for (let cell = 0; cell < CELLS_PER_ROW; cell++) {
      let product = 0;
      for (let band = cell * CELL_BAND_COUNT; band < (cell + 1) * CELL_BAND_COUNT; band++) {
        product += reference.values[referenceRowStart + band]! * rehearsal.values[rehearsalRowStart + band]!;
      }
      cellScores[firstCellIndex + cell]! += product;
      score += product;
    }
  }
  return { anchorMs: candidate.anchorMs, speedRatio: candidate.speedRatio, score, cellScores };
}

function selectBestTrial(range: MatchedRange, createTrial: (shiftMs: number) => Candidate): Candidate {
  const frameStride = Math.ceil((range.endMs - range.startMs) / FRAME_INTERVAL_MS / MAX_TRIAL_FRAME_COUNT);
  return TRIAL_SHIFTS_MS.map((shiftMs) => scoreCandidate(range, createTrial(shiftMs), frameStride)).reduce(
    (best, trial) => (trial.score > best.score ? trial : best),
  );
}

/** Refines the anchor of `candidate`, and its speed if the search found a speed error, then scores the whole range. */
export function refineCandidate(range: MatchedRange, { anchorMs, speedRatio }: Candidate): ScoredCandidate {
  const halfDurationMs = (range.endMs - range.startMs) / 2;
  const shifted = selectBestTrial(range, (shiftMs) => ({ anchorMs: anchorMs + shiftMs, speedRatio }));
  const stretched =
    speedRatio === 1
      ? shifted
      : selectBestTrial(range, (shiftMs) => ({ ...shifted, speedRatio: speedRatio + shiftMs / halfDurationMs }));
  return scoreCandidate(range, stretched, 1);
}
