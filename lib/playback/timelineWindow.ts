import type { TimeRange } from '@/domain/segments';
import { clamp } from '@/domain/tracking/geometry';

const MIN_WINDOW_DURATION_MS = 4000;

/** Each zoom level halves the window. Level 0 shows the whole clip. */
export function getMaxZoomLevel(durationMs: number): number {
  return Math.max(0, Math.floor(Math.log2(durationMs / MIN_WINDOW_DURATION_MS)));
}

/** Returns the zoom level at which `range` fills at most a third of the window, which leaves room to drag its ends. */
export function getZoomLevelForRange({ startMs, endMs }: TimeRange, durationMs: number): number {
  return clamp(Math.floor(Math.log2(durationMs / (3 * (endMs - startMs)))), 0, getMaxZoomLevel(durationMs));
}

/** Returns the part of the clip that the timeline shows at `zoomLevel`, centered on `centerMs` where possible. */
export function createWindow(centerMs: number, zoomLevel: number, durationMs: number): TimeRange {
  const windowDurationMs = durationMs / 2 ** zoomLevel;
  const startMs = clamp(centerMs - windowDurationMs / 2, 0, durationMs - windowDurationMs);
  return { startMs, endMs: startMs + windowDurationMs };
}

/** Returns where `timeMs` lies in `range`: 0 at its start and 1 at its end. */
export function getFraction(timeMs: number, { startMs, endMs }: TimeRange): number {
  return endMs > startMs ? (timeMs - startMs) / (endMs - startMs) : 0;
}

export function getTimeAtFraction(fraction: number, { startMs, endMs }: TimeRange): number {
  return startMs + fraction * (endMs - startMs);
}

/** Returns the filmstrip tiles that intersect `window`. They lie on a fixed grid, so moving the window reuses them. */
export function listTiles(window: TimeRange, tilesPerWindow: number): TimeRange[] {
  const tileDurationMs = (window.endMs - window.startMs) / tilesPerWindow;
  const firstIndex = Math.floor(window.startMs / tileDurationMs + 1e-6);
  const endIndex = Math.ceil(window.endMs / tileDurationMs - 1e-6);
  return Array.from({ length: endIndex - firstIndex }, (_, index) => ({
    startMs: (firstIndex + index) * tileDurationMs,
    endMs: (firstIndex + index + 1) * tileDurationMs,
  }));
}
