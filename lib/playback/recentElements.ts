import { resolveElement } from '@/domain/elements/resolveElement';
import type { ElementCategory } from '@/domain/records/log';
import type { LogCollections } from '@/lib/log/logState';
import { selectActivitiesOfSkater, selectMediaOfActivity, selectSegmentsOfMedia } from '@/lib/log/selectors';

const RECENT_ELEMENT_COUNT = 8;

/** Returns the ids of the elements that a skater attempted last, latest attempt first, without deleted ones. */
export function listRecentElementIds(log: LogCollections, skaterId: string | null): string[] {
  const elementIds = new Set<string>();
  for (const activity of selectActivitiesOfSkater(log, skaterId)) {
    const segments = selectMediaOfActivity(log, activity.id).flatMap((media) => selectSegmentsOfMedia(log, media.id));
    for (const { elementId } of segments.reverse()) {
      if (elementId !== null && !log.elements.get(elementId)?.isArchived) elementIds.add(elementId);
      if (elementIds.size === RECENT_ELEMENT_COUNT) return [...elementIds];
    }
  }
  return [...elementIds];
}

/** Returns the ids of the recent elements, those of `preferredCategory` first. */
export function listSuggestedElementIds(
  log: LogCollections,
  skaterId: string,
  preferredCategory?: ElementCategory | null,
): string[] {
  const customElements = [...log.elements.values()];
  const elementIds = listRecentElementIds(log, skaterId);
  const preferredIds = elementIds.filter((id) => resolveElement(id, customElements)?.category === preferredCategory);
  return [...new Set([...preferredIds, ...elementIds])];
}
