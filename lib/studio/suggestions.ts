import { MAX_TOTAL_CLIP_DURATION_MS, sumClipDurationsMs } from '@/domain/studio/limits';
import type { StudioClip } from '@/domain/studio/studioClip';

/** Fewer than the limit, which keeps the video short and leaves room for the user's own choices. */
const SUGGESTED_CLIP_COUNT = 6;

function takeWithinLimits(rankedClips: readonly StudioClip[]): StudioClip[] {
  const takenClips: StudioClip[] = [];
  for (const clip of rankedClips) {
    if (takenClips.length === SUGGESTED_CLIP_COUNT) break;
    if (sumClipDurationsMs([...takenClips, clip]) <= MAX_TOTAL_CLIP_DURATION_MS) takenClips.push(clip);
  }
  return takenClips;
}

function sortOldestFirst(chosenClips: readonly StudioClip[], latestFirstClips: readonly StudioClip[]): StudioClip[] {
  return latestFirstClips.filter((clip) => chosenClips.includes(clip)).reverse();
}

/**
 * Picks the best attempts of `latestFirstClips`, oldest first: clean ones, or unrated ones when none is clean. Every
 * element appears once before any appears twice, and harder jumps and later dates take precedence.
 */
export function suggestBestAttempts(latestFirstClips: readonly StudioClip[]): StudioClip[] {
  const attempts = latestFirstClips.filter((clip) => clip.element);
  const cleanAttempts = attempts.filter((clip) => clip.segment?.outcome === 'clean');
  const candidates = cleanAttempts.length > 0 ? cleanAttempts : attempts.filter((clip) => !clip.segment?.outcome);

  const countsByElementId = new Map<string | undefined, number>();
  const rankedClips = candidates
    .map((clip) => {
      const repeatIndex = countsByElementId.get(clip.element?.id) ?? 0;
      countsByElementId.set(clip.element?.id, repeatIndex + 1);
      return { clip, repeatIndex, rotationCount: clip.element?.listedJump?.rotationCount ?? 1 };
    })
    .sort((first, second) => first.repeatIndex - second.repeatIndex || second.rotationCount - first.rotationCount)
    .map(({ clip }) => clip);
  return sortOldestFirst(takeWithinLimits(rankedClips), latestFirstClips);
}

/** Picks the first and the latest attempt at an element and evenly spaced ones between them, oldest first. */
export function suggestProgression(latestFirstClips: readonly StudioClip[], elementId: string): StudioClip[] {
  const attempts = latestFirstClips.filter((clip) => clip.element?.id === elementId);
  if (attempts.length < 2) return [];
  const spacedAttempts = Array.from(
    { length: SUGGESTED_CLIP_COUNT },
    (_, index) => attempts[Math.round((index * (attempts.length - 1)) / (SUGGESTED_CLIP_COUNT - 1))]!,
  );
  // The first and the latest attempt lead, so that the duration limit drops only those between.
  return sortOldestFirst(takeWithinLimits([...new Set([attempts.at(-1)!, ...spacedAttempts])]), attempts);
}
