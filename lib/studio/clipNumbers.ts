import type { StudioClip } from '@/domain/studio/studioClip';

/** Returns the one-based positions of the clips that satisfy `predicate`. */
export function listClipNumbers(clips: readonly StudioClip[], predicate: (clip: StudioClip) => boolean): number[] {
  return clips.flatMap((clip, index) => (predicate(clip) ? index + 1 : []));
}

/** Returns "Clip 2" or "Clips 1, 3". */
export function formatClipNumbers(clipNumbers: readonly number[]): string {
  return `${clipNumbers.length === 1 ? 'Clip' : 'Clips'} ${clipNumbers.join(', ')}`;
}
