import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { colors, radii, sizes, spacing, withOpacity } from '@/constants/theme';
import type { TimeRange } from '@/domain/segments';
import { clamp } from '@/domain/tracking/geometry';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import { useScrubGesture } from '@/hooks/playback/useScrubGesture';
import type { ClipController } from '@/lib/playback/clipController';
import { getFraction } from '@/lib/playback/timelineWindow';
import { formatTime } from '@/lib/playback/timeText';

import { getAdjustableProps } from './adjustableProps';
import { OverlayText } from './OverlayText';

const THUMB_SIZE = 18;
const BUBBLE_WIDTH = 76;
const ADJUSTMENT_FRACTION = 0.05;

interface ScrubberProps {
  controller: ClipController;
  /** The span of the track. */
  range: TimeRange;
  /** A part of the track to tint, such as the jump between take-off and landing. */
  highlight?: TimeRange | null;
  accessibilityLabel?: string;
}

export function Scrubber({
  controller,
  range,
  highlight,
  accessibilityLabel = 'Position',
}: ScrubberProps): ReactElement {
  const [{ width }, onLayout] = useLayoutSize();
  const positionMs = useStore(controller.store, (state) => state.positionMs);
  const { gesture, isScrubbing } = useScrubGesture(controller, range, width);
  const getX = (timeMs: number): number => clamp(getFraction(timeMs, range), 0, 1) * width;
  const x = getX(positionMs);
  const adjustPosition = (direction: number): void =>
    controller.seekTo(positionMs + direction * ADJUSTMENT_FRACTION * (range.endMs - range.startMs));

  return (
    <GestureDetector gesture={gesture}>
      <View
        {...getAdjustableProps(accessibilityLabel, formatTime(positionMs), adjustPosition)}
        onLayout={onLayout}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.progress, { width: x }]} />
        </View>
        {highlight && (
          <View
            style={[
              styles.highlight,
              { left: getX(highlight.startMs), width: getX(highlight.endMs) - getX(highlight.startMs) },
            ]}
          />
        )}
        <View style={[styles.thumb, { transform: [{ translateX: x - THUMB_SIZE / 2 }] }]} />
        {isScrubbing && (
          <View style={[styles.bubble, { left: clamp(x - BUBBLE_WIDTH / 2, 0, width - BUBBLE_WIDTH) }]}>
            <OverlayText color={colors.textInverse}>{formatTime(positionMs)}</OverlayText>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: { height: sizes.touchTarget, marginHorizontal: THUMB_SIZE / 2, justifyContent: 'center' },
  track: { height: 4, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  progress: { flex: 1, backgroundColor: colors.text },
  highlight: {
    position: 'absolute',
    height: 12,
    minWidth: 3,
    borderRadius: 3,
    backgroundColor: withOpacity(colors.accent, 0.85),
  },
  thumb: {
    position: 'absolute',
    left: 0,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
  bubble: {
    position: 'absolute',
    bottom: sizes.touchTarget + spacing.xxl + spacing.sm,
    width: BUBBLE_WIDTH,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
