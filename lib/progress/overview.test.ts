import { buildAttempt } from '@/dev/testing/attemptFactories';
import { resolveElement } from '@/domain/elements/resolveElement';

import { computeOverview, type ProgressFilter } from './overview';

const TODAY = '2026-10-07';

function computeOverviewOf(elementIds: string[], filter: Partial<ProgressFilter> = {}) {
  const attempts = elementIds.map((elementId) => buildAttempt({ elementId }));
  return computeOverview(attempts, { period: 'all', category: null, ...filter }, TODAY, (id) => resolveElement(id, []));
}

const listElementIds = (overview: ReturnType<typeof computeOverview>) =>
  overview.elementSummaries.map(({ element }) => element.id);

test('keeps two elements with the same code apart', () => {
  expect(listElementIds(computeOverviewOf(['scratch-spin', 'back-spin']))).toEqual(['scratch-spin', 'back-spin']);
});

test('lists the element with the most attempts first', () => {
  expect(listElementIds(computeOverviewOf(['1A', '2S', '2S']))).toEqual(['2S', '1A']);
});

test('applies the category to the weekly counts', () => {
  expect(computeOverviewOf(['1A', '1A', 'SSp'], { category: 'spin' }).weeks.at(-1)?.attemptCount).toBe(1);
});

test('still offers the other categories while one is selected', () => {
  expect(computeOverviewOf(['1A', 'SSp'], { category: 'spin' }).categories).toEqual(['jump', 'spin']);
});

test('does not count an attempt whose element is unknown', () => {
  expect(computeOverviewOf(['1A', 'unknown-id']).attemptCount).toBe(1);
});
