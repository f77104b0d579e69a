import { createStore } from 'zustand/vanilla';

import type { NormalizedBox, Point } from '@/domain/tracking/geometry';
import { LOSS_TIMEOUT_MS } from '@/domain/tracking/trackingPath';

import type { FrameRenderer } from './frameRenderer';
import { findProminentSkater } from './tracker/prominentSkater';
import { SkaterTracker } from './tracker/skaterTracker';
import { TRACKER_INTERVAL_MS, type TrackerFrame } from './trackerFrame';

export type TrackingStatus = 'noTarget' | 'tracking' | 'lost';

export interface LiveTrackingState {
  status: TrackingStatus;
  box: NormalizedBox | null;
}

export interface FrameSourceListener {
  /** The picture has changed for the first time, so the camera is delivering frames. */
  onFirstFrame(): void;
  /** The picture has not changed for FRAME_TIMEOUT_MS. Tracking has ended. */
  onFramesUnavailable(): void;
}

export const FRAME_TIMEOUT_MS = 4000;
/** Reading pixels blocks JavaScript, so without a target frames are read only to see that they still arrive. */
const PROBE_INTERVAL_MS = 200;
const MAX_IDLE_MS = 500;
/** A prime, so that the sampled bytes cover all channels and columns. */
const CHECKSUM_STRIDE = 61;

function computeChecksum({ pixels }: TrackerFrame): number {
  let checksum = 0;
  for (let index = 0; index < pixels.length; index += CHECKSUM_STRIDE) checksum = (checksum * 31 + pixels[index]!) | 0;
  return checksum;
}

/** Draws the camera's frames at display rate and follows the tapped skater in them at the tracker's rate. */
export class LiveTracking {
  readonly store = createStore<LiveTrackingState>(() => ({ status: 'noTarget', box: null }));
  private renderer: FrameRenderer | null = null;
  private tracker: SkaterTracker | null = null;
  private lastSeenAtMs = 0;

  /** While `isAppActive` is false no GL call is made, because on iOS `readPixels` would block until the app returns. */
  constructor(
    private readonly onSample: (box: NormalizedBox | null) => void,
    private readonly isAppActive: () => boolean,
  ) {}

  /** Starts the frame loop and returns the function that ends it. */
  start(renderer: FrameRenderer, listener: FrameSourceListener): () => void {
    let checksum: number | null = null;
    let hasFrames = false;
    let unchangedDurationMs = 0;
    let nextReadTimeMs = 0;
    let resumeAtMs = 0;

    const readFrame = (timeMs: number): void => {
      const intervalMs = this.tracker ? TRACKER_INTERVAL_MS : PROBE_INTERVAL_MS;
      nextReadTimeMs = Math.max(nextReadTimeMs + intervalMs, timeMs + intervalMs / 2);
      const frame = renderer.readFrame();
      const previousChecksum = checksum;
      checksum = computeChecksum(frame);
      if (previousChecksum === null) return;
      // Counting intervals, not clock time, keeps a pause of the app from looking like a stalled camera.
      unchangedDurationMs = checksum === previousChecksum ? unchangedDurationMs + intervalMs : 0;
      if (unchangedDurationMs > 0) return;
      if (!hasFrames) listener.onFirstFrame();
      hasFrames = true;
      if (this.tracker) this.publishBox(this.tracker.update(frame));
    };

    const stopLoop = (): void => {
      cancelAnimationFrame(requestId);
      this.renderer = null;
      this.clearTarget();
    };

    const runFrame = (timeMs: number): void => {
      requestId = requestAnimationFrame(runFrame);
      if (Date.now() < resumeAtMs || !this.isAppActive()) return;
      const startedAtMs = Date.now();
      // The read precedes the draw, so that it does not wait for the GPU to finish the preview.
      if (timeMs >= nextReadTimeMs) readFrame(timeMs);
      renderer.drawPreview();
      // A slow GPU lowers the frame rate, and leaves at least half of the thread to Stop and to saving.
      resumeAtMs = Date.now() + Math.min(Date.now() - startedAtMs, MAX_IDLE_MS);
      if (unchangedDurationMs < FRAME_TIMEOUT_MS) return;
      stopLoop();
      listener.onFramesUnavailable();
    };

    let requestId = requestAnimationFrame(runFrame);
    this.renderer = renderer;
    return stopLoop;
  }

  /** Follows the skater at `point`, a normalized point of the full frame, in place of any previous target. */
  setTarget(point: Point): void {
    this.startTracker(() => point);
  }

  /** Follows the largest skater near the middle, without a tap. Returns false when there is none. */
  findTarget(): boolean {
    return this.startTracker(findProminentSkater);
  }

  clearTarget(): void {
    if (this.tracker) this.onSample(null);
    this.tracker = null;
    this.store.setState({ status: 'noTarget', box: null });
  }

  private startTracker(selectPoint: (frame: TrackerFrame) => Point | null): boolean {
    if (!this.renderer || !this.isAppActive()) return false;
    const frame = this.renderer.readFrame();
    const point = selectPoint(frame);
    if (!point) return false;
    this.tracker = new SkaterTracker(frame, point);
    this.publishBox(this.tracker.getBox());
    return true;
  }

  private publishBox(box: NormalizedBox | null): void {
    if (box) this.lastSeenAtMs = Date.now();
    this.store.setState({ box, status: Date.now() - this.lastSeenAtMs > LOSS_TIMEOUT_MS ? 'lost' : 'tracking' });
    this.onSample(box);
  }
}
