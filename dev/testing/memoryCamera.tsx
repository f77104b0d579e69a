import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type {
  CachedRecording,
  CameraHandle,
  CameraPermission,
  CameraProps,
  CameraService,
  Recording,
} from '@/lib/recording/cameraService';
import type { Orientation } from '@/lib/tracking/orientation';

import type { MemoryFileStore } from './memory/memoryFileStore';

/** A camera without a picture. Each recording is a cache file that holds `videoBytes`. */
export class MemoryCamera implements CameraService {
  permission: CameraPermission = 'granted';
  /** What the user answers when asked. */
  requestedPermission: CameraPermission = 'granted';
  orientation: Orientation = 'portrait';
  canOpen = true;
  videoBytes: Uint8Array = new Uint8Array();
  /** The props of the mounted camera view. */
  props: CameraProps | null = null;
  recordingCount = 0;
  private readonly cachedRecordings: CachedRecording[] = [];
  private pendingRecording: { resolve(recording: Recording): void; reject(error: Error): void } | null = null;

  constructor(private readonly fileStore: MemoryFileStore) {}

  readonly handle: CameraHandle = {
    record: () =>
      new Promise((resolve, reject) => {
        this.recordingCount++;
        this.pendingRecording = { resolve, reject };
      }),
    stopRecording: () => this.endRecording(),
    createTexture: () => Promise.reject(new Error('MemoryCamera has no texture')),
  };

  readonly Camera = createCameraComponent(this);

  get isRecording(): boolean {
    return this.pendingRecording !== null;
  }

  /** Writes a file to the camera's cache without handing it to the app, as when the process dies. */
  writeCachedRecording(): CachedRecording {
    const uri = this.fileStore.addCacheFile(this.videoBytes);
    const recording = { uri, contentType: 'video/mp4', modifiedAtMs: Date.now() } as const;
    this.cachedRecordings.push(recording);
    return recording;
  }

  /** Finishes the file. A test calls it to end the recording as an incoming call does. */
  endRecording(): void {
    this.pendingRecording?.resolve({ ...this.writeCachedRecording(), orientation: this.orientation });
    this.pendingRecording = null;
  }

  failRecording(): void {
    this.pendingRecording?.reject(new Error('The recording failed'));
    this.pendingRecording = null;
  }

  async getPermission(): Promise<CameraPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<CameraPermission> {
    this.permission = this.requestedPermission;
    return this.permission;
  }

  async getInterfaceOrientation(): Promise<Orientation> {
    return this.orientation;
  }

  async listCachedRecordings(): Promise<CachedRecording[]> {
    return this.cachedRecordings.filter(({ uri }) => this.fileStore.contentsByUri.has(uri));
  }

  setProps(props: CameraProps | null): void {
    this.props = props;
  }
}

function createCameraComponent(camera: MemoryCamera): CameraService['Camera'] {
  return function Camera(props) {
    useImperativeHandle(props.ref, () => camera.handle, []);
    useEffect(() => {
      camera.setProps(props);
      return () => camera.setProps(null);
    });
    const open = useEffectEvent(() => (camera.canOpen ? props.onReady() : props.onError(new Error('Camera in use'))));
    useEffect(() => open(), []);
    return null;
  };
}
