import type { SkatingElement } from '@/domain/elements/element';
import type { Activity, Outcome } from '@/domain/records/log';
import { MAX_WHOLE_VIDEO_DURATION_MS } from '@/domain/studio/limits';
import { createStudioClip, type StudioClip } from '@/domain/studio/studioClip';
import type { LogCollections } from '@/lib/log/logState';
import { selectMediaOfActivity, selectSegmentsOfMedia } from '@/lib/log/selectors';

export interface ClipFilter {
  elementId: string | null;
  outcome: Outcome | null;
}

export const NO_FILTER: ClipFilter = { elementId: null, outcome: null };

export interface ElementUsage {
  element: SkatingElement;
  clipCount: number;
}

/** Returns the segments and the short whole videos of `activities`, which are latest first, in the same order. */
export function listStudioClips(
  log: Pick<LogCollections, 'media' | 'segments' | 'elements'>,
  activities: readonly Activity[],
): StudioClip[] {
  const customElements = [...log.elements.values()];
  return activities.flatMap((activity) =>
    selectMediaOfActivity(log, activity.id)
      .filter((media) => media.kind === 'video')
      .flatMap((media) => {
        const isShort = media.durationMs !== null && media.durationMs <= MAX_WHOLE_VIDEO_DURATION_MS;
        const segments = [...(isShort ? [null] : []), ...selectSegmentsOfMedia(log, media.id)];
        return segments.map((segment) => createStudioClip(activity, media, segment, customElements));
      })
      .reverse(),
  );
}

export function filterClips(clips: readonly StudioClip[], { elementId, outcome }: ClipFilter): StudioClip[] {
  return clips.filter(
    (clip) =>
      (elementId === null || clip.element?.id === elementId) && (outcome === null || clip.segment?.outcome === outcome),
  );
}

/** Returns the elements that label `clips`, most attempted first. */
export function listElementUsages(clips: readonly StudioClip[]): ElementUsage[] {
  const usagesById = new Map<string, ElementUsage>();
  for (const { element } of clips) {
    if (element) usagesById.set(element.id, { element, clipCount: (usagesById.get(element.id)?.clipCount ?? 0) + 1 });
  }
  return [...usagesById.values()].sort((first, second) => second.clipCount - first.clipCount);
}

/** Returns the time whose frame represents `clip`, or undefined when the video's own poster does. */
export function getPosterTimeMs({ segment, startMs, endMs }: StudioClip): number | undefined {
  return segment ? Math.round((startMs + endMs) / 2) : undefined;
}
