import { BLOCK_FRAME_COUNT, SEARCH_FRAME_INTERVAL_MS } from './blockCorrelation';

const MAX_SPEED_ERROR = 0.02;
/** Neighbouring speed hypotheses diverge by this many frames over the longest possible overlap. */
const SPEED_STEP_FRAMES = 2;
/** Most players run at the right speed, so another speed has to score higher by this much. */
const SPEED_ERROR_PENALTY = 1.5;
/** A block extends a match only when its score exceeds this value, so talk before and after the music is left out. */
const BLOCK_SCORE_THRESHOLD = 0.7;
const MAX_CANDIDATE_COUNT = 12;
/** Peaks closer than this many frames are the same candidate. */
const PEAK_RADIUS_FRAMES = 3;
/** A peak below this fraction of the highest one cannot win after refinement. */
const MIN_RELATIVE_PEAK_HEIGHT = 0.6;

export interface Candidate {
  /** The reference time that plays at the center of the matched range. */
  anchorMs: number;
  speedRatio: number;
}

export interface SearchResult {
  /** The range of the rehearsal that holds the music. It may extend beyond the recording. */
  startMs: number;
  endMs: number;
  /** The highest correlation peaks for that range. */
  candidates: Candidate[];
}

interface BlockRun {
  score: number;
  startBlock: number;
  endBlock: number;
  speedRatio: number;
}

function getColumnShift(blockDistance: number, speedRatio: number): number {
  return Math.round(blockDistance * BLOCK_FRAME_COUNT * speedRatio);
}

/** Finds the run of consecutive blocks with the highest total score at one speed (Kadane's algorithm on all offsets). */
function findBestRun(rows: Float32Array[], columnCount: number, speedRatio: number): BlockRun {
  const maxShift = getColumnShift(rows.length, speedRatio);
  const runScores = new Float32Array(columnCount + maxShift);
  const runLengths = new Int32Array(columnCount + maxShift);
  const bestRun = { score: 0, startBlock: 0, endBlock: rows.length, speedRatio };

  for (const [blockIndex, row] of rows.entries()) {
    const firstOffsetIndex = maxShift - getColumnShift(blockIndex, speedRatio);
    for (let column = 0; column < columnCount; column++) {
      const offsetIndex = firstOffsetIndex + column;
      const score = runScores[offsetIndex]! + row[column]! - BLOCK_SCORE_THRESHOLD;
      const runLength = runLengths[offsetIndex]! + 1;
      // A run ends when its score is not positive. That is unpredictable, so a product is faster than a branch.
      const continuationFactor = Number(score > 0);
      runScores[offsetIndex] = continuationFactor * score;
      runLengths[offsetIndex] = continuationFactor * runLength;
      if (score > bestRun.score) {
        bestRun.score = score;
        bestRun.startBlock = blockIndex + 1 - runLength;
        bestRun.endBlock = blockIndex + 1;
      }
    }
  }
  return speedRatio === 1 ? bestRun : { ...bestRun, score: bestRun.score - SPEED_ERROR_PENALTY };
}

function listSpeedRatios(overlapFrameCount: number): number[] {
  const stepCount = Math.ceil((MAX_SPEED_ERROR * overlapFrameCount) / SPEED_STEP_FRAMES);
  return Array.from(
    { length: 2 * stepCount + 1 },
    (_, index) => 1 + (MAX_SPEED_ERROR * (index - stepCount)) / stepCount,
  );
}

/** Sums `rows` along every line of slope `speedRatio`. An index of the result is the column in the last row. */
function sumAlongLines(rows: Float32Array[], columnCount: number, speedRatio: number): Float32Array {
  const sums = new Float32Array(columnCount + getColumnShift(rows.length - 1, speedRatio));
  for (const [blockIndex, row] of rows.entries()) {
    const shift = getColumnShift(rows.length - 1 - blockIndex, speedRatio);
    for (let column = 0; column < columnCount; column++) sums[shift + column]! += row[column]!;
  }
  return sums;
}

/** Returns the indexes of the highest local maxima, highest first. The runner-up is included at any height. */
function findPeakIndexes(scores: Float32Array): number[] {
  const isPeak = (index: number): boolean =>
    scores
      .subarray(Math.max(0, index - PEAK_RADIUS_FRAMES), index + PEAK_RADIUS_FRAMES + 1)
      .every((score) => score <= scores[index]!);
  const peakIndexes = [...scores.keys()].filter(isPeak).sort((left, right) => scores[right]! - scores[left]!);
  const minScore = MIN_RELATIVE_PEAK_HEIGHT * scores[peakIndexes[0]!]!;
  return peakIndexes.slice(0, MAX_CANDIDATE_COUNT).filter((index, rank) => rank < 2 || scores[index]! >= minScore);
}

/** Searches the non-empty result of `correlateBlocks` over offset, speed and the range that holds the music. */
export function searchCandidates(rows: Float32Array[]): SearchResult {
  const columnCount = rows[0]!.length;
  const { startBlock, endBlock, speedRatio } = listSpeedRatios(Math.min(columnCount, rows.length * BLOCK_FRAME_COUNT))
    .map((ratio) => findBestRun(rows, columnCount, ratio))
    .reduce((best, run) => (run.score > best.score ? run : best));

  const scores = sumAlongLines(rows.slice(startBlock, endBlock), columnCount, speedRatio);
  const lastBlockToCenterFrames = (BLOCK_FRAME_COUNT * (1 + (endBlock - startBlock - 1) * speedRatio)) / 2;
  return {
    // The music can start or end inside a neighbouring block that scored too low to join the run.
    startMs: (startBlock - 1) * BLOCK_FRAME_COUNT * SEARCH_FRAME_INTERVAL_MS,
    endMs: (endBlock + 1) * BLOCK_FRAME_COUNT * SEARCH_FRAME_INTERVAL_MS,
    candidates: findPeakIndexes(scores).map((index) => ({
      anchorMs: (index - lastBlockToCenterFrames) * SEARCH_FRAME_INTERVAL_MS,
      speedRatio,
    })),
  };
}
