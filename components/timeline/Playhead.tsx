import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { getAdjustableProps } from '@/components/playback/adjustableProps';
import { colors, radii } from '@/constants/theme';
import type { TimeRange } from '@/domain/segments';
import { useScrubGesture } from '@/hooks/playback/useScrubGesture';
import type { ClipController } from '@/lib/playback/clipController';
import { getFraction } from '@/lib/playback/timelineWindow';
import { formatTime } from '@/lib/playback/timeText';

const LINE_WIDTH = 4;
const ADJUSTMENT_MS = 1000;

interface PlayheadProps {
  controller: ClipController;
  window: TimeRange;
  trackWidth: number;
}

/** Covers the filmstrip, and moves the playhead to a tap or a drag anywhere on it. */
export const PlayheadTarget = memo(function PlayheadTarget({
  controller,
  window,
  trackWidth,
}: PlayheadProps): ReactElement {
  const { gesture } = useScrubGesture(controller, window, trackWidth);
  // Whole seconds during playback limit the renders, and a screen reader's announcements, to one a second.
  const timeText = useStore(controller.store, ({ positionMs, isPlaying }) => formatTime(positionMs, isPlaying ? 0 : 2));
  const adjustPosition = (direction: number): void =>
    controller.seekTo(controller.getPositionMs() + direction * ADJUSTMENT_MS);

  return (
    <GestureDetector gesture={gesture}>
      <View {...getAdjustableProps('Playhead', timeText, adjustPosition)} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
});

export const PlayheadLine = memo(function PlayheadLine({
  controller,
  window,
  trackWidth,
}: PlayheadProps): ReactElement {
  const positionMs = useStore(controller.store, (state) => state.positionMs);
  const translateX = getFraction(positionMs, window) * trackWidth - LINE_WIDTH / 2;
  return <View pointerEvents="none" style={[styles.line, { transform: [{ translateX }] }]} />;
});

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    left: 0,
    top: -4,
    bottom: -4,
    width: LINE_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
});
