import { correlateBlocks, SEARCH_FRAME_INTERVAL_MS } from './blockCorrelation';
import { REHEARSAL_FRAME_INTERVAL_MS, refineCandidate } from './candidateRefinement';
import { searchCandidates } from './candidateSearch';
import { decodeFingerprint } from './fingerprint';
import { computeMarginZScore, computeMatchZScore } from './significance';
import { computeSpectralFeatures, decimateFrames, FRAME_INTERVAL_MS } from './spectralFeatures';

/** Confidence is 0.5 where the weaker of the two z-scores equals its threshold. */
const MATCH_Z_THRESHOLD = 6.5;
const MARGIN_Z_THRESHOLD = 2;
const TIE_Z_THRESHOLD = 1;
const LOG_ODDS_PER_Z = 1.5;
/** Above this z-score the music is the program's, even when the position in it is uncertain. */
const RECOGNIZED_MUSIC_Z = 9;
/** Candidates whose anchors are at most this far apart are the same match. */
const SAME_MATCH_DISTANCE_MS = 200;

export interface AudioAlignment {
  /** Rehearsal time minus reference time, at reference time `anchorMs`. */
  offsetMs: number;
  anchorMs: number;
  speedRatio: number;
  /** From 0 to 1. Below 0.5, `offsetMs` is only a guess. */
  matchConfidence: number;
  isMusicRecognized: boolean;
}

/**
 * Locates a rehearsal in a reference. `fingerprint` comes from `createFingerprint`; `samples` are mono at
 * SAMPLE_RATE_HZ and at least one frame long.
 */
export function alignAudio(fingerprint: Uint8Array, samples: Float32Array): AudioAlignment {
  const reference = decodeFingerprint(fingerprint);
  const rehearsal = computeSpectralFeatures(samples, REHEARSAL_FRAME_INTERVAL_MS);
  const { startMs, endMs, candidates } = searchCandidates(
    correlateBlocks(
      decimateFrames(reference, SEARCH_FRAME_INTERVAL_MS / FRAME_INTERVAL_MS),
      decimateFrames(rehearsal, SEARCH_FRAME_INTERVAL_MS / REHEARSAL_FRAME_INTERVAL_MS),
    ),
  );

  const range = { reference, rehearsal, startMs, endMs };
  const refinedCandidates = candidates.map((candidate) => refineCandidate(range, candidate));
  const best = refinedCandidates.reduce((leader, rival) =>
    computeMarginZScore(range, leader, rival) < 0 ? rival : leader,
  );
  const rivals = refinedCandidates
    .filter(({ anchorMs }) => Math.abs(anchorMs - best.anchorMs) > SAME_MATCH_DISTANCE_MS)
    .map((rival) => ({ ...rival, marginZScore: computeMarginZScore(range, best, rival) }));

  const matchZScore = computeMatchZScore(best);
  const marginZScore = Math.min(...rivals.map((rival) => rival.marginZScore));
  const logOdds = LOG_ODDS_PER_Z * Math.min(matchZScore - MATCH_Z_THRESHOLD, marginZScore - MARGIN_Z_THRESHOLD);
  // Among repeats that the audio cannot tell apart, the first is the best guess: a run starts at the beginning.
  const { anchorMs, speedRatio } = rivals
    .filter((rival) => rival.marginZScore < TIE_Z_THRESHOLD)
    .reduce((earliest, rival) => (rival.anchorMs < earliest.anchorMs ? rival : earliest), best);
  return {
    offsetMs: Math.round((startMs + endMs) / 2 - anchorMs),
    anchorMs: Math.round(anchorMs),
    speedRatio,
    matchConfidence: 1 / (1 + Math.exp(-logOdds)),
    isMusicRecognized: matchZScore > RECOGNIZED_MUSIC_Z,
  };
}
