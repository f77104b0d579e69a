import { useEffect, useMemo, useState } from 'react';

import type { TimeRange } from '@/domain/segments';
import { getFrameTimeMs } from '@/lib/playback/frames';
import { createWindow, getMaxZoomLevel } from '@/lib/playback/timelineWindow';

import type { Clip } from './useClipPlayer';

export interface TimelineZoom {
  /** The part of the clip that is shown. It always holds the playhead. */
  window: TimeRange;
  level: number;
  maxLevel: number;
  setLevel: (level: number) => void;
  /** Moves the window and the playhead by most of the window's length. */
  moveWindow: (direction: 1 | -1) => void;
}

const PAGE_FRACTION = 0.8;

export function useTimelineZoom({ controller, timing }: Clip): TimelineZoom {
  const [{ level, centerMs }, setView] = useState({ level: 0, centerMs: 0 });
  const window = useMemo(() => createWindow(centerMs, level, timing.durationMs), [centerMs, level, timing.durationMs]);

  useEffect(
    () =>
      controller.store.subscribe(({ positionMs }) => {
        // The frame at the window's start may begin just before it.
        const isVisible = positionMs > window.startMs - getFrameTimeMs(1, timing) && positionMs <= window.endMs;
        if (!isVisible) setView((view) => ({ ...view, centerMs: positionMs }));
      }),
    [controller, timing, window],
  );

  function moveWindow(direction: 1 | -1): void {
    const { startMs, endMs } = window;
    controller.seekTo((startMs + endMs) / 2 + direction * PAGE_FRACTION * (endMs - startMs));
    setView({ level, centerMs: controller.getPositionMs() });
  }

  return {
    window,
    level,
    maxLevel: getMaxZoomLevel(timing.durationMs),
    setLevel: (newLevel) => setView({ level: newLevel, centerMs: controller.getPositionMs() }),
    moveWindow,
  };
}
