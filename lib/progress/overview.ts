import type { SkatingElement } from '@/domain/elements/element';
import { type ElementCategory, elementCategorySchema } from '@/domain/records/log';

import { type Attempt, countSessions } from './attempts';
import { type ElementSummary, summarizeElements } from './elementSummaries';
import { computeLandingRate, type LandingRate } from './landingRate';
import { countAttemptsPerWeek, filterByPeriod, type Period, type WeekCount } from './weeks';

export interface ProgressFilter {
  period: Period;
  /** Null selects every category. */
  category: ElementCategory | null;
}

export interface ProgressOverview {
  attemptCount: number;
  sessionCount: number;
  landingRate: LandingRate | null;
  weeks: WeekCount[];
  elementSummaries: ElementSummary[];
  /** The categories to offer as filters: those with attempts in the period, and the selected one. */
  categories: ElementCategory[];
}

/** Reduces one skater's `attempts`, newest first, to what the Progress tab shows. */
export function computeOverview(
  attempts: readonly Attempt[],
  { period, category }: ProgressFilter,
  today: string,
  resolveElement: (elementId: string) => SkatingElement | undefined,
): ProgressOverview {
  const periodAttempts = filterByPeriod(attempts, period, today);
  const periodSummaries = summarizeElements(periodAttempts, resolveElement);
  const elementSummaries = periodSummaries.filter(({ element }) => category === null || element.category === category);
  const elementIds = new Set(elementSummaries.map(({ element }) => element.id));
  const selectedAttempts = periodAttempts.filter((attempt) => elementIds.has(attempt.elementId));

  return {
    attemptCount: selectedAttempts.length,
    sessionCount: countSessions(selectedAttempts),
    landingRate: computeLandingRate(selectedAttempts),
    weeks: countAttemptsPerWeek(selectedAttempts, period, today),
    elementSummaries,
    categories: elementCategorySchema.options.filter(
      (option) => option === category || periodSummaries.some(({ element }) => element.category === option),
    ),
  };
}
