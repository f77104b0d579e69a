import { buildSegment } from '@/dev/testing/factories';

import { countFittingBadges, formatDayTitle, rankElementIds } from './logItems';

test.each([
  ['2027-01-01', 'Today'],
  ['2026-12-31', 'Yesterday'],
  ['2026-12-30', 'Wednesday, Dec 30'],
])('on 2027-01-01, the title of %s is "%s"', (date, expectedTitle) => {
  expect(formatDayTitle(date, '2027-01-01')).toBe(expectedTitle);
});

test('ranks the most attempted element first', () => {
  const segments = ['1A', '2S', null, '2S'].map((elementId) => buildSegment({ elementId }));

  expect(rankElementIds(segments)).toEqual(['2S', '1A']);
});

test.each([
  [['1A', '2S+2T', '2S', '2T'], 3],
  [['FCCoSp', 'CCoSp', '1A'], 2],
  [['3Lz+Eu+3S+2A+SEQ', '1A'], 1],
])('of the labels %j, %d fit as badges', (labels, expectedCount) => {
  expect(countFittingBadges(labels)).toBe(expectedCount);
});
