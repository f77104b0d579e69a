import { memo, useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { CountTile, StatTile, StatTileRow } from '@/components/ui/StatTile';
import { colors } from '@/constants/theme';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useToday } from '@/hooks/useToday';
import type { Attempt } from '@/lib/progress/attempts';
import { computeOverview, type ProgressFilter } from '@/lib/progress/overview';
import { formatPercent } from '@/lib/progress/progressText';

import { ElementRow } from './ElementRow';
import { ProgressFilters } from './ProgressFilters';
import { ProgressList } from './ProgressList';
import { WeeklyChart } from './WeeklyChart';

const NO_FILTER: ProgressFilter = { period: 'all', category: null };

/** `attempts` are one skater's, newest first. */
export const ProgressDashboard = memo(function ProgressDashboard({
  attempts,
}: {
  attempts: readonly Attempt[];
}): ReactElement {
  const [filter, setFilter] = useState(NO_FILTER);
  const resolveElement = useElementResolver();
  const today = useToday();
  const overview = useMemo(
    () => computeOverview(attempts, filter, today, resolveElement),
    [attempts, filter, today, resolveElement],
  );

  return (
    <ProgressList
      data={overview.elementSummaries}
      keyExtractor={({ element }) => element.id}
      renderItem={({ item }) => <ElementRow summary={item} />}
    >
      <ProgressFilters filter={filter} categories={overview.categories} onChange={setFilter} />
      {overview.attemptCount === 0 ? (
        <EmptyState icon="calendar" title="No attempts in this period" message="Earlier attempts are still in the log.">
          <Button label="Show all attempts" variant="secondary" onPress={() => setFilter(NO_FILTER)} />
        </EmptyState>
      ) : (
        <>
          <StatTileRow>
            <CountTile noun="Attempt" count={overview.attemptCount} color={colors.accent} />
            <StatTile label="Clean" value={overview.landingRate ? formatPercent(overview.landingRate.fraction) : '–'} />
            <CountTile noun="Session" count={overview.sessionCount} />
          </StatTileRow>
          <WeeklyChart key={filter.period} weeks={overview.weeks} />
          <SectionHeader title="Elements" />
        </>
      )}
    </ProgressList>
  );
});
