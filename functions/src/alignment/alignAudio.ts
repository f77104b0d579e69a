import { correlateBlocks, SEARCH_FRAME_INTERVAL_MS } from './blockCorrelation';
import { REHEARSAL_FRAME_INTERVAL_MS, refineCandidate } from './candidateRefinement';
import { searchCandidates } from './candidateSearch';
import { decodeFingerprint, FRAME_INTERVAL_MS } from './fingerprint';
import { computeMarginZScore, computeMatchZScore } from './significance';
import { computeSpectralFeatures, decimateFrames } from './spectralFeatures';

/** Confidence is 0.5 where the weaker of the two z-scores equals its threshold. */
const MATCH_Z_THRESHOLD = 7.5;
const MARGIN_Z_THRESHOLD = 2.3;
const TIE_Z_THRESHOLD = 1;
const LOG_ODDS_PER_Z = 1.5;
/** MATCH_Z_THRESHOLD holds for a rehearsal up to this length. */
const BASE_DURATION_MS = 30_000;
/** This far above the match threshold the music is the program's, even when the position in it is uncertain. */
const RECOGNIZED_MUSIC_EXCESS_Z = 1.5;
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

/** A longer rehearsal has more passages that can resemble the reference by chance, so it has to score higher. */
function computeMatchThreshold(durationMs: number): number {
  return MATCH_Z_THRESHOLD + Math.max(0, Math.log(durationMs / BASE_DURATION_MS));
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

  const excessZScore =
    computeMatchZScore(best) - computeMatchThreshold(rehearsal.frameCount * REHEARSAL_FRAME_INTERVAL_MS);
  const marginZScore = Math.min(...rivals.map((rival) => rival.marginZScore));
  const logOdds = LOG_ODDS_PER_Z * Math.min(excessZScore, marginZScore - MARGIN_Z_THRESHOLD);
  // Among repeats that the audio cannot tell apart, the first is the best guess: a run starts at the beginning.
  const { anchorMs, speedRatio } = rivals
    .filter((rival) => rival.marginZScore < TIE_Z_THRESHOLD)
    .reduce((earliest, rival) => (rival.anchorMs < earliest.anchorMs ? rival : earliest), best);
  return {
    offsetMs: Math.round((startMs + endMs) / 2 - anchorMs),
    anchorMs: Math.round(anchorMs),
    speedRatio,
    matchConfidence: 1 / (1 + Math.exp(-logOdds)),
    isMusicRecognized: excessZScore > RECOGNIZED_MUSIC_EXCESS_Z,
  };
}
