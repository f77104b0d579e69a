import { createStore } from 'zustand/vanilla';

import { BYTES_PER_MB } from '@/domain/limits';
import type { NormalizedBox } from '@/domain/tracking/geometry';
import type { FileStore } from '@/lib/session/deviceServices';
import type { Orientation } from '@/lib/tracking/orientation';

import type { CameraHandle, CameraService, Recording } from './cameraService';
import { ClipCapture, MIN_CLIP_DURATION_MS } from './clipCapture';
import type { ClipSaver } from './clipSaver';
import {
  INITIAL_RECORDER_STATE,
  reduceRecorderState,
  type CameraConfiguration,
  type RecorderEvent,
  type RecorderState,
} from './recorderState';
import { listRecordingsSince } from './recovery';

export const READY_TIMEOUT_MS = 8000;
export const DISK_CHECK_INTERVAL_MS = 5000;
/** Leaves room to finalize the file, and for the log and the upload's part files. */
export const MIN_FREE_DISK_BYTES = 100 * BYTES_PER_MB;
/** A second press of the shutter or Mark within this time is taken as a double tap. */
export const DOUBLE_TAP_INTERVAL_MS = MIN_CLIP_DURATION_MS;

export interface RecorderDependencies {
  camera: Pick<CameraService, 'getPermission' | 'requestPermission' | 'listCachedRecordings'>;
  fileStore: Pick<FileStore, 'getAvailableBytes'>;
  clipSaver: ClipSaver;
}

/** Runs the effects of the state machine in `recorderState`: permissions, timeouts, recording and saving. */
export class Recorder {
  readonly store = createStore<RecorderState>(() => INITIAL_RECORDER_STATE);
  private cameraHandle: CameraHandle | null = null;
  private capture: ClipCapture | null = null;
  private takeCompletion: Promise<void> = Promise.resolve();
  private readyTimer: ReturnType<typeof setTimeout> | undefined;
  private readonly pressTimesMs = { shutter: -Infinity, mark: -Infinity };

  constructor(private readonly dependencies: RecorderDependencies) {}

  readonly attachCamera = (handle: CameraHandle | null): void => {
    this.cameraHandle = handle;
  };

  readonly handleCameraReady = (): void => this.dispatch({ type: 'cameraReady' });

  readonly handleCameraError = (): void => {
    this.interruptTake();
    this.dispatch({ type: 'cameraFailed' });
  };

  readonly handleFramesUnavailable = (): void => this.dispatch({ type: 'framesUnavailable' });

  readonly restartCamera = (): void => this.dispatch({ type: 'restartRequested' });

  readonly addSample = (box: NormalizedBox | null): void => this.capture?.addSample(box);

  /** Applies at once while idle, and otherwise after the current take. */
  configure(configuration: CameraConfiguration): void {
    this.dispatch({ type: 'environmentChanged', changes: { configuration } });
  }

  /** Call it whenever the screen becomes visible. It reads the permission again, which Settings may have changed. */
  async activate(): Promise<void> {
    this.dispatch({ type: 'environmentChanged', changes: { isActive: true } });
    const permission = await this.dependencies.camera.getPermission();
    this.dispatch({ type: 'environmentChanged', changes: { permission } });
  }

  /** Stops and keeps the current clip, then releases the camera. */
  deactivate(): void {
    this.interruptTake();
    this.dispatch({ type: 'environmentChanged', changes: { isActive: false } });
  }

  async requestPermission(): Promise<void> {
    const permission = await this.dependencies.camera.requestPermission();
    this.dispatch({ type: 'environmentChanged', changes: { permission } });
  }

  async pressShutter(skaterId: string): Promise<void> {
    if (!this.acceptPress('shutter')) return;
    if (this.getStatus() === 'recording') return this.stop();
    if (await this.checkDiskIsLow()) return;

    const { mount } = this.store.getState();
    if (this.getStatus() !== 'ready' || !this.cameraHandle || !mount) return;
    this.takeCompletion = this.recordTake(this.cameraHandle, mount.orientation, skaterId);
  }

  /** Returns whether a mark was added. */
  pressMark(): boolean {
    if (this.getStatus() !== 'recording' || !this.acceptPress('mark')) return false;
    this.capture?.addMark();
    this.dispatch({ type: 'markAdded' });
    return true;
  }

  /** Resolves when the current take, if any, is saved or has failed to save. */
  stop(): Promise<void> {
    if (this.getStatus() === 'recording') {
      this.dispatch({ type: 'takeEnded' });
      this.capture?.stop();
    }
    return this.takeCompletion;
  }

  retrySave(): Promise<void> {
    if (this.getStatus() === 'saveFailed') this.takeCompletion = this.saveTake(true);
    return this.takeCompletion;
  }

  private interruptTake(): void {
    if (this.getStatus() !== 'recording') return;
    this.dispatch({ type: 'noticeRaised', notice: 'interrupted' });
    void this.stop();
  }

  private getStatus(): RecorderState['phase']['status'] {
    return this.store.getState().phase.status;
  }

  private dispatch(event: RecorderEvent): void {
    const previous = this.store.getState();
    const next = reduceRecorderState(previous, event);
    if (next.phase !== previous.phase) {
      clearTimeout(this.readyTimer);
      if (next.phase.status === 'starting') this.readyTimer = setTimeout(this.handleCameraError, READY_TIMEOUT_MS);
    }
    this.store.setState(next, true);
  }

  private acceptPress(button: keyof Recorder['pressTimesMs']): boolean {
    if (Math.abs(Date.now() - this.pressTimesMs[button]) < DOUBLE_TAP_INTERVAL_MS) return false;
    this.pressTimesMs[button] = Date.now();
    return true;
  }

  /** An unknown amount of free space does not prevent recording. */
  private async checkDiskIsLow(): Promise<boolean> {
    const availableBytes = await this.dependencies.fileStore.getAvailableBytes().catch(() => Infinity);
    const isLow = availableBytes < MIN_FREE_DISK_BYTES;
    if (isLow) this.dispatch({ type: 'noticeRaised', notice: 'lowDisk' });
    return isLow;
  }

  /** Records one clip after another until the take is stopped or interrupted, then saves the rest. */
  private async recordTake(handle: CameraHandle, viewOrientation: Orientation, skaterId: string): Promise<void> {
    const { clipSaver } = this.dependencies;
    const startedAtMs = Date.now();
    this.dispatch({ type: 'takeStarted', startedAtMs });
    clipSaver.beginTake(skaterId, startedAtMs);
    const diskTimer = setInterval(async () => {
      if (await this.checkDiskIsLow()) await this.stop();
    }, DISK_CHECK_INTERVAL_MS);

    let isCameraHealthy = true;
    while (isCameraHealthy && this.getStatus() === 'recording') {
      const capture = (this.capture = new ClipCapture(handle));
      const { outcome, ...clip } = await capture.result;
      const recording =
        outcome === 'failed' ? await this.findCachedRecording(capture.startedAtMs, viewOrientation) : clip.recording;
      if (recording) clipSaver.addClip({ ...clip, recording, viewOrientation, skaterId });
      else clipSaver.addMissingClip();
      isCameraHealthy = outcome === 'stopped';
      if (!isCameraHealthy) this.dispatch({ type: 'noticeRaised', notice: 'interrupted' });
    }
    this.capture = null;
    clearInterval(diskTimer);
    await this.saveTake(!isCameraHealthy);
  }

  private async findCachedRecording(startedAtMs: number, orientation: Orientation): Promise<Recording | null> {
    const recordings = await listRecordingsSince(this.dependencies.camera, startedAtMs).catch(() => []);
    const newest = recordings.at(-1);
    return newest ? { uri: newest.uri, contentType: newest.contentType, orientation } : null;
  }

  private async saveTake(shouldRemount: boolean): Promise<void> {
    this.dispatch({ type: 'takeEnded' });
    try {
      const { hasMissingClip } = await this.dependencies.clipSaver.finishTake();
      if (hasMissingClip) this.dispatch({ type: 'noticeRaised', notice: 'clipLost' });
      this.dispatch({ type: 'takeSaved', shouldRemount });
    } catch (error) {
      this.dispatch({ type: 'saveFailed', error });
    }
  }
}
