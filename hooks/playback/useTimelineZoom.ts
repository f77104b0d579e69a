import { useEffect, useMemo, useState } from 'react';

import type { TimeRange } from '@/domain/segments';
import { snapToFrame } from '@/lib/playback/frames';
import { createWindow, getMaxZoomLevel, getZoomLevelForRange } from '@/lib/playback/timelineWindow';

import type { Clip } from './useClipPlayer';

export interface TimelineZoom {
  /** The part of the clip that is shown. It follows the playhead. */
  window: TimeRange;
  level: number;
  maxLevel: number;
  setLevel: (level: number) => void;
  /** Moves the window and the playhead by most of the window's length. */
  moveWindow: (direction: 1 | -1) => void;
}

const PAGE_FRACTION = 0.8;

/**
 * Zooms to `focus.range` whenever `focus.id` changes, so that its handles are far enough apart to drag, and out again
 * when `focus` becomes null.
 */
export function useTimelineZoom(
  { controller, timing }: Clip,
  focus: { id: string; range: TimeRange } | null,
): TimelineZoom {
  const [{ level, centerMs }, setView] = useState({ level: 0, centerMs: 0 });
  const [focusedId, setFocusedId] = useState<string | undefined>();
  if (focus?.id !== focusedId) {
    setFocusedId(focus?.id);
    const range = focus?.range ?? { startMs: 0, endMs: timing.durationMs };
    setView({ level: getZoomLevelForRange(range, timing.durationMs), centerMs: (range.startMs + range.endMs) / 2 });
  }
  const window = useMemo(() => createWindow(centerMs, level, timing.durationMs), [centerMs, level, timing.durationMs]);

  useEffect(
    () =>
      controller.store.subscribe(({ positionMs }) => {
        // The frame at the window's start may begin just before it.
        const isVisible = positionMs >= snapToFrame(window.startMs, timing) && positionMs <= window.endMs;
        if (!isVisible) setView((view) => ({ ...view, centerMs: positionMs }));
      }),
    [controller, timing, window],
  );

  return useMemo(
    () => ({
      window,
      level,
      maxLevel: getMaxZoomLevel(timing.durationMs),
      setLevel: (newLevel) => setView({ level: newLevel, centerMs: controller.getPositionMs() }),
      moveWindow(direction) {
        const { startMs, endMs } = window;
        controller.seekTo((startMs + endMs) / 2 + direction * PAGE_FRACTION * (endMs - startMs));
        setView({ level, centerMs: controller.getPositionMs() });
      },
    }),
    [controller, level, timing.durationMs, window],
  );
}
