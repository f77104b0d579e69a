import { memo, useMemo, useState, type ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { StatTile, StatTileRow } from '@/components/ui/StatTile';
import { CATEGORY_STYLES } from '@/constants/categoryStyles';
import { colors } from '@/constants/theme';
import { useElementResolver } from '@/hooks/elements/useElementResolver';
import { useToday } from '@/hooks/useToday';
import type { Attempt } from '@/lib/progress/attempts';
import { computeOverview, type ProgressFilter } from '@/lib/progress/overview';
import { formatPercent } from '@/lib/progress/progressText';
import { type Period, PERIODS } from '@/lib/progress/weeks';

import { ElementRow } from './ElementRow';
import { ProgressList } from './ProgressList';
import { WeeklyChart } from './WeeklyChart';

const NO_FILTER: ProgressFilter = { period: 'all', category: null };
const PERIOD_OPTIONS = (Object.keys(PERIODS) as Period[]).map((value) => ({ value, label: PERIODS[value].label }));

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
      <SegmentedControl
        accessibilityLabel="Period"
        options={PERIOD_OPTIONS}
        value={filter.period}
        onChange={(period) => setFilter({ ...filter, period })}
      />
      {(overview.categories.length > 1 || filter.category !== null) && (
        <ChipGroup>
          <Chip
            label="Everything"
            isSelected={filter.category === null}
            onPress={() => setFilter({ ...filter, category: null })}
          />
          {overview.categories.map((category) => (
            <Chip
              key={category}
              label={CATEGORY_STYLES[category].label}
              icon={CATEGORY_STYLES[category].icon}
              iconColor={CATEGORY_STYLES[category].color}
              isSelected={filter.category === category}
              onPress={() => setFilter({ ...filter, category })}
            />
          ))}
        </ChipGroup>
      )}
      {overview.attemptCount === 0 ? (
        <EmptyState icon="calendar" title="No attempts in this period" message="Earlier attempts are still in the log.">
          <Button label="Show all attempts" variant="secondary" onPress={() => setFilter(NO_FILTER)} />
        </EmptyState>
      ) : (
        <>
          <StatTileRow>
            <StatTile label="Attempts" value={String(overview.attemptCount)} color={colors.accent} />
            <StatTile label="Clean" value={overview.landingRate ? formatPercent(overview.landingRate.fraction) : '–'} />
            <StatTile label="Sessions" value={String(overview.sessionCount)} />
          </StatTileRow>
          <WeeklyChart key={filter.period} weeks={overview.weeks} />
          <SectionHeader title="Elements" />
        </>
      )}
    </ProgressList>
  );
});
