import type { CustomElementFields, SkatingElement } from '@/domain/elements/element';
import { resolveElement } from '@/domain/elements/resolveElement';
import type { Activity, Media, Segment } from '@/domain/records/log';

export const UNLABELLED_CLIP_NAME = 'Practice';

/** A segment or a whole video, as Studio lists, previews and renders it. */
export interface StudioClip {
  /** The Segment id, or the Media id of a whole video. */
  id: string;
  media: Media;
  segment: Segment | null;
  element: SkatingElement | null;
  startMs: number;
  endMs: number;
  /** The caption: the element's name, or the session's title for an unlabelled clip. */
  name: string;
  date: string;
}

export type ClipRange = Pick<StudioClip, 'media' | 'startMs' | 'endMs'>;

export function createStudioClip(
  activity: Activity,
  media: Media,
  segment: Segment | null,
  customElements: readonly CustomElementFields[],
): StudioClip {
  const element = resolveElement(segment?.elementId, customElements) ?? null;
  return {
    id: segment?.id ?? media.id,
    media,
    segment,
    element,
    startMs: segment?.startMs ?? 0,
    endMs: segment?.endMs ?? media.durationMs ?? 0,
    name: element?.name ?? (activity.title.trim() || UNLABELLED_CLIP_NAME),
    date: activity.date,
  };
}
