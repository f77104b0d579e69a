import {
  Camera as CameraPermissions,
  CameraView,
  PermissionStatus,
  type CameraOrientation,
  type PermissionResponse,
} from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import type { WebGLObject } from 'expo-gl';
import * as ScreenOrientation from 'expo-screen-orientation';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, type ViewStyle } from 'react-native';

import type { CachedRecording, CameraPermission, CameraProps, CameraService } from '@/lib/recording/cameraService';
import type { Orientation } from '@/lib/tracking/orientation';

const IS_IOS = Platform.OS === 'ios';
const CONTENT_TYPE = IS_IOS ? 'video/quicktime' : 'video/mp4';
const CACHE_DIRECTORY_NAME = 'Camera';

/**
 * expo-camera takes a fraction of a maximum zoom that it does not report. iOS zooms by `maximum ** fraction`, where the
 * maximum is about 128, and Android by `maximum * fraction`, where it is about 8.
 */
const DOUBLE_ZOOM_FRACTION = IS_IOS ? 1 / 7 : 1 / 4;

/** UIDeviceOrientation names the two landscapes the other way round than UIInterfaceOrientation does. */
const DEVICE_ORIENTATIONS: Partial<Record<CameraOrientation, Orientation>> = {
  portrait: 'portrait',
  portraitUpsideDown: 'portraitUpsideDown',
  landscapeLeft: 'landscapeRight',
  landscapeRight: 'landscapeLeft',
};

const INTERFACE_ORIENTATIONS: Record<ScreenOrientation.Orientation, Orientation> = {
  [ScreenOrientation.Orientation.UNKNOWN]: 'portrait',
  [ScreenOrientation.Orientation.PORTRAIT_UP]: 'portrait',
  [ScreenOrientation.Orientation.PORTRAIT_DOWN]: 'portraitUpsideDown',
  [ScreenOrientation.Orientation.LANDSCAPE_LEFT]: 'landscapeLeft',
  [ScreenOrientation.Orientation.LANDSCAPE_RIGHT]: 'landscapeRight',
};

function combinePermissions(responses: PermissionResponse[]): CameraPermission {
  const missing = responses.filter((response) => !response.granted);
  if (missing.length === 0) return 'granted';
  if (missing.some((response) => !response.canAskAgain)) return 'blocked';
  return missing.some((response) => response.status === PermissionStatus.DENIED) ? 'denied' : 'undetermined';
}

async function getInterfaceOrientation(): Promise<Orientation> {
  return INTERFACE_ORIENTATIONS[await ScreenOrientation.getOrientationAsync()];
}

async function listCachedRecordings(): Promise<CachedRecording[]> {
  const directory = new Directory(Paths.cache, CACHE_DIRECTORY_NAME);
  return (directory.exists ? directory.list() : [])
    .filter((entry) => entry instanceof File)
    .map((file) => ({ uri: file.uri, contentType: CONTENT_TYPE, modifiedAtMs: file.lastModified ?? 0 }));
}

/**
 * Android requests camera buffers of the view's size in pixels. 1920 x 1080 is a size that the sensor offers, so the
 * texture has the same field of view as the video.
 */
function getCameraStyle(previewMode: CameraProps['previewMode']): ViewStyle {
  if (IS_IOS || previewMode === 'native') return StyleSheet.absoluteFill;
  return { position: 'absolute', width: 1920 / PixelRatio.get(), height: 1080 / PixelRatio.get() };
}

function Camera({ ref, profile, zoom, previewMode, ...listeners }: CameraProps): ReactElement {
  const cameraViewRef = useRef<CameraView>(null);
  // iOS records in portrait until its accelerometer has reported an orientation.
  const deviceOrientationRef = useRef<Orientation>('portrait');

  useImperativeHandle(
    ref,
    () => ({
      async record(maxDurationMs) {
        const deviceOrientation = deviceOrientationRef.current;
        const [video, orientation] = await Promise.all([
          // iOS applies `videoBitrate` only together with a codec.
          cameraViewRef.current?.recordAsync({ maxDuration: Math.ceil(maxDurationMs / 1000), codec: 'avc1' }),
          IS_IOS ? deviceOrientation : getInterfaceOrientation(),
        ]);
        if (!video) throw new Error('recordAsync returned no file');
        return { uri: video.uri, contentType: CONTENT_TYPE, orientation };
      },
      stopRecording: () => cameraViewRef.current?.stopRecording(),
      async createTexture(glView, gl) {
        const texture = await glView.createCameraTextureAsync(cameraViewRef.current);
        return {
          bind: () => gl.bindTexture(gl.TEXTURE_2D, texture),
          release: async () => void (await glView.destroyObjectAsync(texture as WebGLObject)),
        };
      },
    }),
    [],
  );

  function handleOrientationChange(event: { orientation: CameraOrientation }): void {
    const orientation = DEVICE_ORIENTATIONS[event.orientation];
    if (!orientation) return;
    deviceOrientationRef.current = orientation;
    listeners.onDeviceOrientationChange(orientation);
  }

  return (
    <CameraView
      ref={cameraViewRef}
      style={getCameraStyle(previewMode)}
      mode="video"
      facing="back"
      ratio="16:9"
      videoQuality={profile.resolution}
      videoBitrate={profile.videoBitsPerSecond}
      // Stabilization crops the file but not the texture, which would shift the tracking path.
      videoStabilizationMode="off"
      zoom={zoom === 2 ? DOUBLE_ZOOM_FRACTION : 0}
      responsiveOrientationWhenOrientationLocked
      onResponsiveOrientationChanged={handleOrientationChange}
      onCameraReady={listeners.onReady}
      onMountError={({ message }) => listeners.onError(new Error(message))}
    />
  );
}

export const deviceCamera: CameraService = {
  Camera,
  getPermission: async () =>
    combinePermissions([
      await CameraPermissions.getCameraPermissionsAsync(),
      await CameraPermissions.getMicrophonePermissionsAsync(),
    ]),
  requestPermission: async () =>
    combinePermissions([
      await CameraPermissions.requestCameraPermissionsAsync(),
      await CameraPermissions.requestMicrophonePermissionsAsync(),
    ]),
  getInterfaceOrientation,
  listCachedRecordings,
};
