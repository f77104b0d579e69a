import { useMemo, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';

import type { TimeRange } from '@/domain/segments';
import { clamp } from '@/domain/tracking/geometry';
import type { ClipController } from '@/lib/playback/clipController';
import { getTimeAtFraction } from '@/lib/playback/timelineWindow';

/** A drag must be horizontal by this distance to begin, so that a vertical one scrolls the screen. */
export const DRAG_THRESHOLD = 4;
/** A gloved finger can move this far during a tap. */
export const MAX_TAP_DISTANCE = 16;

/** Returns the tap and drag that seek along a track of `trackWidth`, which shows `startMs` to `endMs`. */
export function useScrubGesture(
  controller: ClipController,
  { startMs, endMs }: TimeRange,
  trackWidth: number,
): { gesture: ComposedGesture; isScrubbing: boolean } {
  const [isScrubbing, setIsScrubbing] = useState(false);

  const gesture = useMemo(() => {
    function seekToX(x: number): void {
      // `endMs` is exclusive.
      controller.seekTo(Math.min(getTimeAtFraction(clamp(x / trackWidth, 0, 1), { startMs, endMs }), endMs - 1));
    }

    function changeScrubbing(isActive: boolean): void {
      controller.setScrubbing(isActive);
      setIsScrubbing(isActive);
    }

    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .onStart(() => changeScrubbing(true))
      .onUpdate((event) => seekToX(event.x))
      .onEnd(() => changeScrubbing(false));
    const tap = Gesture.Tap()
      .runOnJS(true)
      .maxDistance(MAX_TAP_DISTANCE)
      .onStart((event) => seekToX(event.x));
    return Gesture.Race(drag, tap);
  }, [controller, startMs, endMs, trackWidth]);

  return { gesture, isScrubbing };
}
