import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { colors, spacing } from '@/constants/theme';
import { formatDate } from '@/domain/calendarDates';
import type { TrendPoint } from '@/lib/progress/trend';

const PLOT_HEIGHT = 96;
/** Keeps the dots inside the drawing, and centers the grid lines on their labels. */
const PLOT_INSET = 8;

interface TrendChartProps {
  title: string;
  /** At least two, oldest first. They are spaced evenly, whatever their dates. */
  points: readonly TrendPoint[];
  minValue: number;
  maxValue: number;
  formatValue: (value: number) => string;
}

function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="label" color={colors.textMuted} isTabular maxFontSizeMultiplier={1.3} style={styles.axisLabel}>
      {text}
    </AppText>
  );
}

export function TrendChart({ title, points, minValue, maxValue, formatValue }: TrendChartProps): ReactElement {
  const [width, setWidth] = useState(0);
  const getX = (index: number): number => PLOT_INSET + (index / (points.length - 1)) * (width - 2 * PLOT_INSET);
  const getY = (value: number): number =>
    PLOT_INSET + ((maxValue - value) / (maxValue - minValue)) * (PLOT_HEIGHT - 2 * PLOT_INSET);
  const linePoints = points.map(({ value }, index) => `${getX(index)},${getY(value)}`).join(' ');
  const areaPoints = `${getX(0)},${getY(minValue)} ${linePoints} ${getX(points.length - 1)},${getY(minValue)}`;
  const gridValues = [maxValue, (minValue + maxValue) / 2, minValue];
  const description = points
    .map(({ date, value }) => `${formatDate(date, 'MMMM d')}: ${formatValue(value)}.`)
    .join(' ');
  const endPoints = points.filter((_, index) => index === 0 || index === points.length - 1);

  return (
    <View accessible role="img" accessibilityLabel={`${title} by day. ${description}`} style={styles.chart}>
      <View style={styles.valueAxis}>
        {gridValues.map((value) => (
          <AxisLabel key={value} text={formatValue(value)} />
        ))}
      </View>
      <View style={styles.plot} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <View style={styles.drawing}>
          {width > 0 && (
            <Svg width={width} height={PLOT_HEIGHT} style={StyleSheet.absoluteFill}>
              {gridValues.map((value) => (
                <Line key={value} x1={0} x2={width} y1={getY(value)} y2={getY(value)} stroke={colors.surfaceRaised} />
              ))}
              <Polygon points={areaPoints} fill={colors.accent} fillOpacity={0.12} />
              <Polyline
                points={linePoints}
                fill="none"
                stroke={colors.accent}
                strokeWidth={2.5}
                strokeLinejoin="round"
              />
              {points.map(({ date, value }, index) => (
                <Circle
                  key={date}
                  cx={getX(index)}
                  cy={getY(value)}
                  r={4}
                  fill={index === points.length - 1 ? colors.text : colors.sheet}
                  stroke={colors.accent}
                  strokeWidth={2}
                />
              ))}
            </Svg>
          )}
        </View>
        <View style={styles.dateAxis}>
          {endPoints.map(({ date }) => (
            <AxisLabel key={date} text={formatDate(date)} />
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: spacing.sm },
  valueAxis: { height: PLOT_HEIGHT, minWidth: 36, alignItems: 'flex-end', justifyContent: 'space-between' },
  plot: { flex: 1, gap: spacing.xs },
  drawing: { height: PLOT_HEIGHT },
  dateAxis: { flexDirection: 'row', justifyContent: 'space-between' },
  axisLabel: { letterSpacing: 0, textTransform: 'none' },
});
