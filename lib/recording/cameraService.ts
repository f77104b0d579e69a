import type { ExpoWebGLRenderingContext, GLView } from 'expo-gl';
import type { ComponentType, Ref } from 'react';

import type { MediaContentType } from '@/domain/records/log';
import type { Orientation } from '@/lib/tracking/orientation';

import type { RecordingProfile } from './recordingProfiles';

/** The combined state of the camera and microphone permissions. `blocked` can be changed only in Settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'blocked';

export type CameraZoom = 1 | 2;

export interface RecordedFile {
  uri: string;
  contentType: MediaContentType;
}

export interface Recording extends RecordedFile {
  /** The orientation in which the file plays upright. It can differ from that of the interface. */
  orientation: Orientation;
}

export interface CachedRecording extends RecordedFile {
  modifiedAtMs: number;
}

/** The live picture, always fixed to the phone's portrait axes and mirrored (see `getTextureTransform`). */
export interface CameraTexture {
  /** Binds the newest frame to the active texture unit. */
  bind(): void;
  release(): Promise<void>;
}

export interface CameraHandle {
  /** Resolves when the recording ends: after `stopRecording`, at `maxDurationMs`, or on a system interruption. */
  record(maxDurationMs: number): Promise<Recording>;
  stopRecording(): void;
  /** Android rebinds the camera when a texture is created or released, so neither may happen during a recording. */
  createTexture(glView: GLView, gl: ExpoWebGLRenderingContext): Promise<CameraTexture>;
}

export interface CameraProps {
  ref: Ref<CameraHandle>;
  profile: RecordingProfile;
  zoom: CameraZoom;
  /** `texture`: a GL view covers the camera and draws its frames. `native`: the camera shows its own preview. */
  previewMode: 'texture' | 'native';
  onReady(): void;
  onError(error: Error): void;
  /** Reports how the phone is held, on platforms where the system's rotation lock keeps the interface from following. */
  onDeviceOrientationChange(orientation: Orientation): void;
}

export interface CameraService {
  Camera: ComponentType<CameraProps>;
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  getInterfaceOrientation(): Promise<Orientation>;
  /** Lists the files in the camera's cache directory: recordings that are in progress or were never saved. */
  listCachedRecordings(): Promise<CachedRecording[]>;
}
