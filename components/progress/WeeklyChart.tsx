import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { colors, spacing, withOpacity } from '@/constants/theme';
import { formatDate } from '@/domain/calendarDates';
import { formatCount } from '@/domain/formatting';
import { paginateWeeks, type WeekCount } from '@/lib/progress/weeks';

const WEEKS_PER_PAGE = 12;
const MAX_BAR_HEIGHT = 92;
const MIN_BAR_HEIGHT = 3;
const COUNT_LABEL_HEIGHT = 22;
const MAX_DATE_LABEL_COUNT = 4;

function describeWeeks(weeks: readonly WeekCount[]): string {
  const descriptions = weeks.map(
    ({ startDate, attemptCount }) =>
      `Week of ${formatDate(startDate, 'MMMM d')}: ${formatCount(attemptCount, 'attempt')}.`,
  );
  return ['Attempts per week.', ...descriptions].join(' ');
}

function formatMonthRange(weeks: readonly WeekCount[]): string {
  const months = weeks.map(({ startDate }) => formatDate(startDate, 'MMM yyyy'));
  return [...new Set([months[0], months.at(-1)])].join(' – ');
}

interface WeekBarProps extends WeekCount {
  maxCount: number;
  hasDateLabel: boolean;
}

const WeekBar = memo(function WeekBar({ startDate, attemptCount, maxCount, hasDateLabel }: WeekBarProps): ReactElement {
  return (
    <View style={styles.column}>
      <View style={styles.barArea}>
        {attemptCount > 0 && (
          <AppText variant="label" isTabular isCentered maxFontSizeMultiplier={1.2} style={styles.caption}>
            {attemptCount}
          </AppText>
        )}
        <View
          style={[
            styles.bar,
            attemptCount === 0 ? styles.emptyBar : attemptCount === maxCount && styles.highestBar,
            { height: Math.max(MIN_BAR_HEIGHT, (attemptCount / maxCount) * MAX_BAR_HEIGHT) },
          ]}
        />
      </View>
      {hasDateLabel && (
        <AppText variant="label" color={colors.textMuted} isCentered maxFontSizeMultiplier={1.2} style={styles.caption}>
          {formatDate(startDate, 'MMM d')}
        </AppText>
      )}
    </View>
  );
});

function WeekBars({ weeks }: { weeks: readonly WeekCount[] }): ReactElement {
  const maxCount = Math.max(1, ...weeks.map((week) => week.attemptCount));
  const labelInterval = Math.ceil(weeks.length / MAX_DATE_LABEL_COUNT);
  return (
    <View accessible role="img" accessibilityLabel={describeWeeks(weeks)} style={styles.bars}>
      {weeks.map((week, index) => (
        <WeekBar
          key={week.startDate}
          {...week}
          maxCount={maxCount}
          hasDateLabel={(weeks.length - 1 - index) % labelInterval === 0}
        />
      ))}
    </View>
  );
}

/** Shows up to twelve weeks at a time, and opens on the newest page that has an attempt. */
export function WeeklyChart({ weeks }: { weeks: readonly WeekCount[] }): ReactElement {
  const pages = paginateWeeks(weeks, WEEKS_PER_PAGE);
  const [chosenPageIndex, setChosenPageIndex] = useState<number | null>(null);
  const activePageIndex = Math.max(
    0,
    pages.findIndex((page) => page.some((week) => week.attemptCount > 0)),
  );
  const pageIndex = Math.min(chosenPageIndex ?? activePageIndex, pages.length - 1);
  const visibleWeeks = pages[pageIndex] ?? [];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" role="heading">
            Attempts per week
          </AppText>
          <AppText variant="secondary" color={colors.textMuted}>
            {formatMonthRange(visibleWeeks)}
          </AppText>
        </View>
        {pages.length > 1 && (
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              variant="plain"
              accessibilityLabel="Earlier weeks"
              isDisabled={pageIndex === pages.length - 1}
              onPress={() => setChosenPageIndex(pageIndex + 1)}
            />
            <IconButton
              icon="chevron-forward"
              variant="plain"
              accessibilityLabel="Later weeks"
              isDisabled={pageIndex === 0}
              onPress={() => setChosenPageIndex(pageIndex - 1)}
            />
          </View>
        )}
      </View>
      <WeekBars weeks={visibleWeeks} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center' },
  titles: { flex: 1 },
  pager: { flexDirection: 'row', marginVertical: -spacing.xs, marginRight: -spacing.md },
  bars: { flexDirection: 'row', gap: 5 },
  column: { flex: 1, minWidth: 0, alignItems: 'center', gap: 6 },
  barArea: {
    height: MAX_BAR_HEIGHT + COUNT_LABEL_HEIGHT,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: { width: '100%', maxWidth: 48, borderRadius: 5, backgroundColor: withOpacity(colors.accent, 0.6) },
  highestBar: { backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.surfaceStrong },
  // A caption is wider than its column.
  caption: { width: 56, letterSpacing: 0, textTransform: 'none' },
});
