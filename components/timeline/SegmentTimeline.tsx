import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { getAdjustableProps } from '@/components/playback/adjustableProps';
import { colors, radii } from '@/constants/theme';
import type { TimeRange } from '@/domain/segments';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import { useScrubGesture } from '@/hooks/playback/useScrubGesture';
import { useTimelineZoom } from '@/hooks/playback/useTimelineZoom';
import type { ClipController } from '@/lib/playback/clipController';
import { getFraction } from '@/lib/playback/timelineWindow';
import { formatTime } from '@/lib/playback/timeText';

import { Filmstrip } from './Filmstrip';
import { HANDLE_WIDTH, RangeHandles } from './RangeHandles';
import { RangeLanes, type TimelineRange } from './RangeLanes';
import { ZoomControls } from './ZoomControls';

const PLAYHEAD_WIDTH = 4;
const ADJUSTMENT_MS = 1000;

interface SegmentTimelineProps {
  clip: Clip;
  /** Drawn in lanes under the filmstrip. */
  ranges?: readonly TimelineRange[];
  selectedRangeId?: string | null;
  onSelectRange?: (rangeId: string) => void;
  /** Gets start and end handles. */
  editedRange?: TimeRange | null;
  /** Receives a valid segment range when a handle is released. */
  onEditRange?: (range: TimeRange) => void;
}

/** A filmstrip that seeks `clip` by tap and drag, with ranges in lanes and zoom for long clips. */
export function SegmentTimeline({
  clip,
  ranges = [],
  editedRange,
  onEditRange,
  ...laneProps
}: SegmentTimelineProps): ReactElement {
  const [{ width }, onLayout] = useLayoutSize();
  const zoom = useTimelineZoom(clip, editedRange ? { id: laneProps.selectedRangeId ?? '', range: editedRange } : null);
  const { window } = zoom;
  const { gesture } = useScrubGesture(clip.controller, window, width);

  return (
    <View>
      <View onLayout={onLayout} style={styles.track}>
        <View>
          <GestureDetector gesture={gesture}>
            <View collapsable={false}>
              <Filmstrip media={clip.media} window={window} />
            </View>
          </GestureDetector>
          {editedRange && onEditRange && (
            <RangeHandles clip={clip} range={editedRange} window={window} trackWidth={width} onChange={onEditRange} />
          )}
          <Playhead controller={clip.controller} window={window} trackWidth={width} />
        </View>
        <RangeLanes {...laneProps} ranges={ranges} window={window} trackWidth={width} />
      </View>
      {zoom.maxLevel > 0 && <ZoomControls zoom={zoom} durationMs={clip.timing.durationMs} />}
    </View>
  );
}

interface PlayheadProps {
  controller: ClipController;
  window: TimeRange;
  trackWidth: number;
}

function Playhead({ controller, window, trackWidth }: PlayheadProps): ReactNode {
  const positionMs = useStore(controller.store, (state) => state.positionMs);
  const translateX = getFraction(positionMs, window) * trackWidth - PLAYHEAD_WIDTH / 2;
  return (
    <View
      {...getAdjustableProps('Playhead', formatTime(positionMs), (direction) =>
        controller.seekTo(positionMs + direction * ADJUSTMENT_MS),
      )}
      pointerEvents="none"
      style={[styles.playhead, { transform: [{ translateX }] }]}
    />
  );
}

const styles = StyleSheet.create({
  track: { marginHorizontal: HANDLE_WIDTH },
  playhead: {
    position: 'absolute',
    left: 0,
    top: -4,
    bottom: -4,
    width: PLAYHEAD_WIDTH,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
});
