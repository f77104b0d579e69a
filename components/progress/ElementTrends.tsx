import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { colors, spacing } from '@/constants/theme';
import type { SkatingElement } from '@/domain/elements/element';
import { formatSeconds } from '@/lib/playback/timeText';
import type { AirTimeSummary } from '@/lib/progress/airTimes';
import type { Attempt } from '@/lib/progress/attempts';
import { computeLandingTrend, listDailyLandingRates } from '@/lib/progress/landingRate';
import { formatPercent } from '@/lib/progress/progressText';
import type { Trend, TrendPoint } from '@/lib/progress/trend';

import { TrendChart } from './TrendChart';
import { TrendChip } from './TrendChip';

const MAX_DAY_COUNT = 16;
const AIR_TIME_AXIS_STEP_MS = 100;

interface TrendCardProps {
  title: string;
  trend: Trend | null;
  points: readonly TrendPoint[];
  getAxisRange: (values: number[]) => [number, number];
  formatValue: (value: number) => string;
}

/** Renders nothing until there is a trend or a second day. */
function TrendCard({ title, trend, points, getAxisRange, formatValue }: TrendCardProps): ReactNode {
  if (!trend && points.length < 2) return null;
  const recentPoints = points.slice(-MAX_DAY_COUNT);
  const [minValue, maxValue] = getAxisRange(recentPoints.map((point) => point.value));
  return (
    <Card>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <AppText variant="bodyStrong" role="heading">
            {title}
          </AppText>
          {trend && <TrendChip trend={trend} />}
        </View>
        {trend && (
          <AppText variant="secondary" color={colors.textMuted}>
            {`${formatValue(trend.recentMean)} in the last ${trend.windowSize}, ${formatValue(trend.earlierMean)} before that`}
          </AppText>
        )}
      </View>
      {recentPoints.length > 1 && (
        <TrendChart
          title={title}
          points={recentPoints}
          minValue={minValue}
          maxValue={maxValue}
          formatValue={formatValue}
        />
      )}
    </Card>
  );
}

function getAirTimeAxisRange(valuesMs: number[]): [number, number] {
  const minStepCount = Math.floor(Math.min(...valuesMs) / AIR_TIME_AXIS_STEP_MS);
  const maxStepCount = Math.max(minStepCount + 1, Math.ceil(Math.max(...valuesMs) / AIR_TIME_AXIS_STEP_MS));
  return [minStepCount * AIR_TIME_AXIS_STEP_MS, maxStepCount * AIR_TIME_AXIS_STEP_MS];
}

interface ElementTrendsProps {
  element: SkatingElement;
  /** Newest first. */
  attempts: readonly Attempt[];
  airTimes: AirTimeSummary | null;
}

export function ElementTrends({ element, attempts, airTimes }: ElementTrendsProps): ReactElement {
  return (
    <>
      <TrendCard
        title={element.category === 'jump' ? 'Landing rate' : 'Clean rate'}
        trend={computeLandingTrend(attempts)}
        points={listDailyLandingRates(attempts)}
        getAxisRange={() => [0, 1]}
        formatValue={formatPercent}
      />
      {airTimes && (
        <TrendCard
          title="Air time"
          trend={airTimes.trend}
          points={airTimes.dailyMeans}
          getAxisRange={getAirTimeAxisRange}
          formatValue={formatSeconds}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: 2 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
