import type { NormalizedBox } from '@/domain/tracking/geometry';
import type { TrackingSample } from '@/domain/tracking/trackingPath';

import type { CameraHandle, Recording } from './cameraService';
import { MAX_CLIP_DURATION_MS } from './recordingProfiles';

/** iOS ignores a stop that precedes the first frame, and Android then discards the file. */
export const MIN_CLIP_DURATION_MS = 1000;
export const STOP_TIMEOUT_MS = 20_000;
const STOP_POLL_INTERVAL_MS = 1000;
/** The camera's own limit applies only if the rollover timer does not fire. */
const NATIVE_LIMIT_MS = MAX_CLIP_DURATION_MS + 5000;

/** What happened during one clip. All times are epoch milliseconds, because the file's start is known only later. */
export interface ClipTimeline {
  samples: TrackingSample[];
  markTimesMs: number[];
  endedAtMs: number;
}

export interface CaptureResult extends ClipTimeline {
  /**
   * `interrupted`: the system ended the clip, for example for a call. `failed`: the camera reported an error, and its
   * cache may hold a playable file. `timedOut`: it did not answer the stop, and may still be writing the file.
   */
  outcome: 'stopped' | 'interrupted' | 'failed' | 'timedOut';
  /** Null when `outcome` is `failed` or `timedOut`. */
  recording: Recording | null;
}

/** One clip, from the start of its recording until the camera returns the file. It stops at MAX_CLIP_DURATION_MS. */
export class ClipCapture {
  readonly startedAtMs = Date.now();
  readonly result: Promise<CaptureResult>;
  private readonly samples: TrackingSample[] = [];
  private readonly markTimesMs: number[] = [];
  private stoppedAtMs: number | null = null;
  private hasEnded = false;
  private timer: ReturnType<typeof setTimeout>;
  private finish!: (outcome: CaptureResult['outcome'], recording: Recording | null) => void;

  constructor(private readonly camera: CameraHandle) {
    this.timer = setTimeout(() => this.stop(), MAX_CLIP_DURATION_MS);
    this.result = new Promise((resolve) => {
      this.finish = (outcome, recording) => {
        this.hasEnded = true;
        clearTimeout(this.timer);
        const { samples, markTimesMs, stoppedAtMs } = this;
        resolve({ outcome, recording, samples, markTimesMs, endedAtMs: stoppedAtMs ?? Date.now() });
      };
    });
    camera.record(NATIVE_LIMIT_MS).then(
      (recording) => this.finish(this.stoppedAtMs === null ? 'interrupted' : 'stopped', recording),
      () => this.finish('failed', null),
    );
  }

  addSample(box: NormalizedBox | null): void {
    this.samples.push({ timeMs: Date.now(), box });
  }

  addMark(): void {
    this.markTimesMs.push(Date.now());
  }

  stop(): void {
    if (this.hasEnded || this.stoppedAtMs !== null) return;
    clearTimeout(this.timer);
    const delayMs = this.startedAtMs + MIN_CLIP_DURATION_MS - Date.now();
    if (delayMs > 0) {
      this.timer = setTimeout(() => this.stop(), delayMs);
      return;
    }
    this.stoppedAtMs = Date.now();
    this.scheduleStopTimeout(STOP_TIMEOUT_MS);
    this.camera.stopRecording();
  }

  /** Counts short intervals, so that the time during which the app is suspended does not count toward the timeout. */
  private scheduleStopTimeout(remainingMs: number): void {
    if (remainingMs <= 0) return this.finish('timedOut', null);
    this.timer = setTimeout(() => this.scheduleStopTimeout(remainingMs - STOP_POLL_INTERVAL_MS), STOP_POLL_INTERVAL_MS);
  }
}
