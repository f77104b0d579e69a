import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '@/components/playback/adjustableProps';
import { colors, radii, sizes } from '@/constants/theme';
import type { TimeRange } from '@/domain/segments';
import { clamp } from '@/domain/tracking/geometry';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { DRAG_THRESHOLD } from '@/hooks/playback/useScrubGesture';
import { moveRangeEdge, type RangeEdge } from '@/lib/playback/rangeEditing';
import { getFraction } from '@/lib/playback/timelineWindow';
import { formatTime } from '@/lib/playback/timeText';

export const HANDLE_WIDTH = 14;

/** The part of a handle's touch target that lies inside the range. Most lies outside, so short ranges stay usable. */
const INNER_TARGET_WIDTH = 18;
const ADJUSTMENT_MS = 100;
const EDGE_LABELS = { startMs: 'Start handle', endMs: 'End handle' };

interface RangeHandlesProps extends TimeRange {
  clip: Clip;
  window: TimeRange;
  trackWidth: number;
  onChange: (range: TimeRange) => void;
}

/** Frames a range on the filmstrip. A drag shows the frame under the handle and reports the range on release. */
export const RangeHandles = memo(function RangeHandles({
  clip,
  window,
  trackWidth,
  onChange,
  ...range
}: RangeHandlesProps): ReactElement {
  const [draggedRange, setDraggedRange] = useState<TimeRange | null>(null);
  const shownRange = draggedRange ?? range;
  const getX = (timeMs: number): number => clamp(getFraction(timeMs, window), 0, 1) * trackWidth;
  const startX = getX(shownRange.startMs);
  const endX = getX(shownRange.endMs);

  function renderHandle(edge: RangeEdge): ReactElement | null {
    if (shownRange[edge] < Math.floor(window.startMs) || shownRange[edge] > Math.ceil(window.endMs)) return null;
    const moveBy = (deltaMs: number): TimeRange =>
      moveRangeEdge(range, edge, clamp(range[edge] + deltaMs, window.startMs, window.endMs), clip.timing.durationMs);
    const dragBy = (distance: number): TimeRange => moveBy((distance / trackWidth) * (window.endMs - window.startMs));

    const drag = Gesture.Pan()
      .withTestId(`${edge}-handle`)
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(() => clip.controller.setScrubbing(true))
      .onUpdate(({ translationX }) => {
        const movedRange = dragBy(translationX);
        setDraggedRange(movedRange);
        clip.controller.seekTo(Math.min(movedRange[edge], window.endMs - 1));
      })
      .onEnd(({ translationX }, isCompleted) => {
        clip.controller.setScrubbing(false);
        if (isCompleted) onChange(dragBy(translationX));
        setDraggedRange(null);
      });

    const left = edge === 'startMs' ? startX + INNER_TARGET_WIDTH - sizes.touchTarget : endX - INNER_TARGET_WIDTH;
    return (
      <GestureDetector gesture={drag}>
        <View
          {...getAdjustableProps(EDGE_LABELS[edge], formatTime(shownRange[edge]), (direction) =>
            onChange(moveBy(direction * ADJUSTMENT_MS)),
          )}
          style={[styles.target, { left }]}
        >
          <View style={[styles.handle, styles[edge]]}>
            <View style={styles.grip} />
          </View>
        </View>
      </GestureDetector>
    );
  }

  return (
    <>
      <View pointerEvents="none" style={[styles.shade, { left: 0, width: startX }]} />
      <View pointerEvents="none" style={[styles.shade, { left: endX, width: trackWidth - endX }]} />
      <View pointerEvents="none" style={[styles.frame, { left: startX, width: endX - startX }]} />
      {renderHandle('startMs')}
      {renderHandle('endMs')}
    </>
  );
});

const FULL_HEIGHT = { position: 'absolute', top: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  shade: { ...FULL_HEIGHT, backgroundColor: colors.overlayPill },
  frame: { ...FULL_HEIGHT, borderTopWidth: 3, borderBottomWidth: 3, borderColor: colors.accent },
  target: { ...FULL_HEIGHT, width: sizes.touchTarget },
  handle: {
    ...FULL_HEIGHT,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  startMs: { right: INNER_TARGET_WIDTH, borderTopLeftRadius: radii.thumbnail, borderBottomLeftRadius: radii.thumbnail },
  endMs: { left: INNER_TARGET_WIDTH, borderTopRightRadius: radii.thumbnail, borderBottomRightRadius: radii.thumbnail },
  grip: { width: 3, height: 18, borderRadius: radii.pill, backgroundColor: colors.textInverse },
});
