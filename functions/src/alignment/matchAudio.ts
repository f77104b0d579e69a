import {
  MAX_REFERENCE_AUDIO_MS,
  MAX_REHEARSAL_AUDIO_MS,
  MIN_MATCH_CONFIDENCE,
  QUEUED_MATCH_RESULT,
  type MatchResult,
  type UnmatchedReason,
} from '@/domain/records/programs';

import { alignAudio } from './alignAudio';
import { decodeAudio } from './decodeAudio';
import { createFingerprint } from './fingerprint';

/** The fingerprint of a reference, or the reason why no rehearsal can match it. */
export type ReferenceMusic = { fingerprint: Uint8Array } | { unmatchedReason: UnmatchedReason };

export function createUnmatchedResult(unmatchedReason: UnmatchedReason): MatchResult {
  return { ...QUEUED_MATCH_RESULT, state: 'unmatched', matchConfidence: 0, unmatchedReason };
}

export async function analyzeReference(source: string): Promise<ReferenceMusic> {
  const audio = await decodeAudio(source, MAX_REFERENCE_AUDIO_MS);
  if (audio.status === 'audible') return { fingerprint: createFingerprint(audio.samples) };
  return { unmatchedReason: audio.status === 'silence' ? 'referenceSilence' : 'referenceNoAudioTrack' };
}

/** Aligns the audio of the rehearsal at `source`, a path or a signed URL, with `reference`. */
export async function matchAudio(reference: ReferenceMusic, source: string): Promise<MatchResult> {
  if ('unmatchedReason' in reference) return createUnmatchedResult(reference.unmatchedReason);
  const audio = await decodeAudio(source, MAX_REHEARSAL_AUDIO_MS);
  if (audio.status !== 'audible') return createUnmatchedResult(audio.status);

  const { isMusicRecognized, ...alignment } = alignAudio(reference.fingerprint, audio.samples);
  const { matchConfidence } = alignment;
  if (matchConfidence >= MIN_MATCH_CONFIDENCE) return { ...alignment, state: 'matched', unmatchedReason: null };
  return isMusicRecognized
    ? { ...alignment, state: 'unmatched', unmatchedReason: 'repeatedMusic' }
    : { ...createUnmatchedResult('otherMusic'), matchConfidence };
}
