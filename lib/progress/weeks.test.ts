import { execFileSync } from 'node:child_process';

import { countAttemptsPerWeek, filterByPeriod, paginateWeeks, type WeekCount } from './weeks';

const buildAttemptsOn = (...dates: string[]) => dates.map((date) => ({ date }));
const listActiveWeeks = (weeks: WeekCount[]) => weeks.filter((week) => week.attemptCount > 0);

describe('countAttemptsPerWeek', () => {
  test('starts a week on Monday', () => {
    const weeks = countAttemptsPerWeek(
      buildAttemptsOn('2026-10-04', '2026-10-05', '2026-10-11'),
      'fourWeeks',
      '2026-10-11',
    );

    expect(listActiveWeeks(weeks)).toEqual([
      { startDate: '2026-09-28', attemptCount: 1 },
      { startDate: '2026-10-05', attemptCount: 2 },
    ]);
  });

  test('includes the weeks without attempts', () => {
    const weeks = countAttemptsPerWeek(buildAttemptsOn('2026-09-15', '2026-09-29'), 'fourWeeks', '2026-10-07');

    expect(weeks.map((week) => week.attemptCount)).toEqual([1, 0, 1, 0]);
  });

  test('counts a week that spans a year end once', () => {
    const weeks = countAttemptsPerWeek(
      buildAttemptsOn('2026-12-31', '2027-01-01', '2027-01-03'),
      'fourWeeks',
      '2027-01-10',
    );

    expect(listActiveWeeks(weeks)).toEqual([{ startDate: '2026-12-28', attemptCount: 3 }]);
  });

  test('keeps the same week of two years apart', () => {
    const weeks = countAttemptsPerWeek(buildAttemptsOn('2025-10-07', '2026-10-06'), 'all', '2026-10-07');

    expect(listActiveWeeks(weeks).map((week) => week.startDate)).toEqual(['2025-10-06', '2026-10-05']);
  });

  test('extends to an attempt that is dated after today', () => {
    const weeks = countAttemptsPerWeek(buildAttemptsOn('2026-10-12'), 'fourWeeks', '2026-10-11');

    expect(weeks.at(-1)).toEqual({ startDate: '2026-10-12', attemptCount: 1 });
  });

  // A process reads its time zone once, so each zone needs a process. The dates span the clock changes of March 2026.
  test.each(['Pacific/Kiritimati', 'Europe/London', 'America/Los_Angeles'])(
    'gives the same weeks in %s',
    (timeZone) => {
      const attempts = buildAttemptsOn('2026-03-08', '2026-03-09', '2026-03-29', '2026-03-30');
      const script = `const { countAttemptsPerWeek } = require(${JSON.stringify(require.resolve('./weeks'))});
      console.log(JSON.stringify(countAttemptsPerWeek(${JSON.stringify(attempts)}, 'fourWeeks', '2026-03-30')));`;

      const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
        env: { ...process.env, TZ: timeZone },
      });

      expect(JSON.parse(output.toString())).toEqual([
        { startDate: '2026-03-02', attemptCount: 1 },
        { startDate: '2026-03-09', attemptCount: 1 },
        { startDate: '2026-03-16', attemptCount: 0 },
        { startDate: '2026-03-23', attemptCount: 1 },
        { startDate: '2026-03-30', attemptCount: 1 },
      ]);
    },
  );
});

test('filterByPeriod keeps the whole first week and nothing before it', () => {
  expect(filterByPeriod(buildAttemptsOn('2026-09-13', '2026-09-14'), 'fourWeeks', '2026-10-07')).toEqual(
    buildAttemptsOn('2026-09-14'),
  );
});

test('paginateWeeks returns full pages, newest first', () => {
  const weeks = [1, 2, 3, 4, 5].map((attemptCount) => ({ startDate: '', attemptCount }));

  const pages = paginateWeeks(weeks, 2).map((page) => page.map((week) => week.attemptCount));

  expect(pages).toEqual([
    [4, 5],
    [2, 3],
    [1, 2],
  ]);
});
