import { getCombinationParts } from '@/domain/elements/combinations';
import type { SkatingElement } from '@/domain/elements/element';

import { type Attempt, groupAttempts } from './attempts';
import { computeLandingRate, computeLandingTrend, type LandingRate } from './landingRate';
import type { Trend } from './trend';

export interface ElementSummary {
  element: SkatingElement;
  attemptCount: number;
  landingRate: LandingRate | null;
  landingTrend: Trend | null;
}

type ResolveElement = (elementId: string) => SkatingElement | undefined;

/**
 * Returns one summary per element id, most attempts first and then most recent first. An id that does not resolve, such
 * as that of a custom element that is not downloaded yet, is left out. `attempts` must be newest first.
 */
export function summarizeElements(attempts: readonly Attempt[], resolveElement: ResolveElement): ElementSummary[] {
  const summaries = [...groupAttempts(attempts, 'elementId')].flatMap(([elementId, elementAttempts]) => {
    const element = resolveElement(elementId);
    if (!element) return [];
    return {
      element,
      attemptCount: elementAttempts.length,
      landingRate: computeLandingRate(elementAttempts),
      landingTrend: computeLandingTrend(elementAttempts),
    };
  });
  return summaries.sort((first, second) => second.attemptCount - first.attemptCount);
}

/** Returns the summaries of the attempted combinations that contain the jump `jumpId`. */
export function summarizeCombinations(
  attempts: readonly Attempt[],
  jumpId: string,
  resolveElement: ResolveElement,
): ElementSummary[] {
  return summarizeElements(attempts, resolveElement).filter(({ element }) =>
    getCombinationParts(element.id).some((part) => part.id === jumpId),
  );
}
