import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TimeRange } from '@/domain/segments';
import type { Clip } from '@/hooks/playback/useClipPlayer';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import { useTimelineZoom } from '@/hooks/playback/useTimelineZoom';

import { Filmstrip } from './Filmstrip';
import { PlayheadLine, PlayheadTarget } from './Playhead';
import { HANDLE_WIDTH, RangeHandles } from './RangeHandles';
import { RangeLanes, type TimelineRange } from './RangeLanes';
import { ZoomControls } from './ZoomControls';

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
  const [{ width: trackWidth }, onLayout] = useLayoutSize();
  const zoom = useTimelineZoom(clip, editedRange ? { id: laneProps.selectedRangeId ?? '', range: editedRange } : null);
  const trackProps = { window: zoom.window, trackWidth };

  return (
    <View>
      <View onLayout={onLayout} style={styles.track}>
        <View>
          <Filmstrip media={clip.media} window={zoom.window} />
          <PlayheadTarget {...trackProps} controller={clip.controller} />
          {editedRange && onEditRange && (
            <RangeHandles
              {...trackProps}
              clip={clip}
              startMs={editedRange.startMs}
              endMs={editedRange.endMs}
              onChange={onEditRange}
            />
          )}
          <PlayheadLine {...trackProps} controller={clip.controller} />
        </View>
        {ranges.length > 0 && <RangeLanes {...trackProps} {...laneProps} ranges={ranges} />}
      </View>
      {zoom.maxLevel > 0 && <ZoomControls zoom={zoom} durationMs={clip.timing.durationMs} />}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { marginHorizontal: HANDLE_WIDTH },
});
