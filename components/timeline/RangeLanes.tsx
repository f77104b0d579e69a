import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/components/playback/adjustableProps';
import { OverlayText } from '@/components/playback/OverlayText';
import { colors, getTintStyle, radii, sizes } from '@/constants/theme';
import type { TimeRange } from '@/domain/segments';
import { clamp } from '@/domain/tracking/geometry';
import { MAX_TAP_DISTANCE } from '@/hooks/playback/useScrubGesture';
import { assignLanes, findNearestBox } from '@/lib/playback/lanes';
import { getFraction } from '@/lib/playback/timelineWindow';
import { formatTime } from '@/lib/playback/timeText';

/** Stacked lanes are lower than a single one, because a bar's target extends into the empty parts of the others. */
const STACKED_LANE_HEIGHT = 36;
const LANE_GAP = 6;
const MIN_BAR_WIDTH = 8;
const CHARACTER_WIDTH = 10;
/** A longer label is shortened with an ellipsis. */
const MIN_VISIBLE_CHARACTER_COUNT = 3;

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

function describeSelection(ranges: readonly TimelineRange[], selectedIndex: number): string {
  const range = ranges[selectedIndex];
  if (!range) return `None of ${ranges.length} selected`;
  return `${range.label} at ${formatTime(range.startMs, 1)}, ${selectedIndex + 1} of ${ranges.length}`;
}

/** A bar can be a few points wide, so the lanes are one control, in which a tap selects the nearest bar. */
export function RangeLanes({
  ranges,
  selectedRangeId,
  window,
  trackWidth,
  onSelectRange,
}: RangeLanesProps): ReactElement {
  const [pressedRangeId, setPressedRangeId] = useState<string>();
  const assignments = assignLanes(ranges);
  const laneCount = Math.max(0, ...assignments.map(({ laneIndex }) => laneIndex + 1));
  const laneHeight = laneCount > 1 ? STACKED_LANE_HEIGHT : sizes.touchTarget;
  const getX = (timeMs: number): number => clamp(getFraction(timeMs, window), 0, 1) * trackWidth;
  const bars = assignments
    .filter(({ range }) => range.endMs > window.startMs && range.startMs < window.endMs)
    .map(({ range, laneIndex }) => ({
      range,
      x: getX(range.startMs),
      y: laneIndex * laneHeight + LANE_GAP,
      width: Math.max(MIN_BAR_WIDTH, getX(range.endMs) - getX(range.startMs) - 1),
      height: laneHeight - LANE_GAP,
    }));

  const sortedRanges = assignments.map(({ range }) => range);
  const selectedIndex = sortedRanges.findIndex(({ id }) => id === selectedRangeId);

  function selectRange(range: TimelineRange | undefined): void {
    if (range) onSelectRange?.(range.id);
  }

  const tap = Gesture.Tap()
    .withTestId('laneTap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onBegin((point) => setPressedRangeId(findNearestBox(bars, point)?.range.id))
    .onStart((point) => selectRange(findNearestBox(bars, point)?.range))
    .onFinalize(() => setPressedRangeId(undefined));

  return (
    <GestureDetector gesture={tap}>
      <View
        {...getAdjustableProps('Timeline', describeSelection(sortedRanges, selectedIndex), (direction) =>
          selectRange(sortedRanges[selectedIndex + direction]),
        )}
        style={{ height: laneCount * laneHeight }}
      >
        {bars.map(({ range: { id, label, color }, x, y, width, height }) => (
          <View
            key={id}
            style={[
              styles.bar,
              getTintStyle(color),
              id === selectedRangeId && { backgroundColor: color },
              id === pressedRangeId && styles.pressed,
              { left: x, top: y, width, height },
            ]}
          >
            {width >= CHARACTER_WIDTH * Math.min(label.length, MIN_VISIBLE_CHARACTER_COUNT) && (
              <OverlayText color={id === selectedRangeId ? colors.textInverse : color} style={styles.label}>
                {label}
              </OverlayText>
            )}
          </View>
        ))}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    justifyContent: 'center',
    borderRadius: radii.thumbnail,
    borderWidth: 1,
  },
  pressed: { opacity: 0.65 },
  label: { fontSize: 12, textAlign: 'center' },
});
