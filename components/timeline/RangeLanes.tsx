import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { Touchable } from '@/components/ui/Touchable';
import { colors, getTintStyle, radii } from '@/constants/theme';
import type { TimeRange } from '@/domain/segments';
import { clamp } from '@/domain/tracking/geometry';
import { assignLanes } from '@/lib/playback/lanes';
import { getFraction } from '@/lib/playback/timelineWindow';
import { formatTime } from '@/lib/playback/timeText';

const BAR_HEIGHT = 28;
const LANE_HEIGHT = BAR_HEIGHT + 4;
const MIN_BAR_WIDTH = 6;
const MIN_LABELLED_BAR_WIDTH = 26;

export interface TimelineRange extends TimeRange {
  id: string;
  label: string;
  /** A `#RRGGBB` color. */
  color: string;
}

interface RangeLanesProps {
  ranges: readonly TimelineRange[];
  selectedRangeId?: string | null;
  window: TimeRange;
  trackWidth: number;
  onSelectRange?: (rangeId: string) => void;
}

export function RangeLanes({
  ranges,
  selectedRangeId,
  window,
  trackWidth,
  onSelectRange,
}: RangeLanesProps): ReactElement {
  const bars = assignLanes(ranges);
  const laneCount = Math.max(0, ...bars.map((bar) => bar.laneIndex + 1));
  const getX = (timeMs: number): number => clamp(getFraction(timeMs, window), 0, 1) * trackWidth;

  return (
    <View style={{ height: laneCount * LANE_HEIGHT }}>
      {bars
        .filter(({ range }) => range.endMs > window.startMs && range.startMs < window.endMs)
        .map(({ range, laneIndex }) => {
          const isSelected = range.id === selectedRangeId;
          const left = getX(range.startMs);
          const width = Math.max(MIN_BAR_WIDTH, getX(range.endMs) - left - 1);
          return (
            <Touchable
              key={range.id}
              accessibilityLabel={`${range.label} at ${formatTime(range.startMs, 1)}`}
              aria-selected={isSelected}
              hitSlop={10}
              onPress={() => onSelectRange?.(range.id)}
              style={[
                styles.bar,
                getTintStyle(range.color),
                isSelected && { backgroundColor: range.color },
                { left, width, top: (laneIndex + 1) * LANE_HEIGHT - BAR_HEIGHT },
              ]}
            >
              {width >= MIN_LABELLED_BAR_WIDTH && (
                <OverlayText color={isSelected ? colors.textInverse : range.color} style={styles.label}>
                  {range.label}
                </OverlayText>
              )}
            </Touchable>
          );
        })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    height: BAR_HEIGHT,
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
  },
  label: { paddingHorizontal: 2, fontSize: 12, textAlign: 'center' },
});
