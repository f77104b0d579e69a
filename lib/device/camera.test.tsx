import { act, render } from '@testing-library/react-native';
import { Camera as CameraPermissions } from 'expo-camera';
import { Directory, File } from 'expo-file-system';
import * as ScreenOrientation from 'expo-screen-orientation';
import { createRef } from 'react';
import { PixelRatio, Platform } from 'react-native';

import type { CameraHandle, CameraProps } from '@/lib/recording/cameraService';
import { getRecordingProfile } from '@/lib/recording/recordingProfiles';

import { deviceCamera } from './camera';

const mockCameraView = { props: {} as Record<string, unknown>, recordAsync: jest.fn(), stopRecording: jest.fn() };
const mockCacheDirectory = { exists: true, list: jest.fn() };

jest.mock('expo-camera', () => ({
  PermissionStatus: { DENIED: 'denied' },
  Camera: {
    getCameraPermissionsAsync: jest.fn(),
    getMicrophonePermissionsAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
  },
  CameraView(props) {
    props.ref.current = Object.assign(mockCameraView, { props });
    return null;
  },
}));
jest.mock('expo-screen-orientation', () => ({
  ...jest.requireActual('expo-screen-orientation'),
  getOrientationAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  Directory: jest.fn(() => mockCacheDirectory),
  File: class {},
}));

const IS_IOS = Platform.OS === 'ios';
const GRANTED = { granted: true, status: 'granted', canAskAgain: true };
const UNDETERMINED = { granted: false, status: 'undetermined', canAskAgain: true };
const DENIED = { granted: false, status: 'denied', canAskAgain: true };
const BLOCKED = { granted: false, status: 'denied', canAskAgain: false };

function renderCamera(overrides: Partial<CameraProps> = {}) {
  const ref = createRef<CameraHandle>();
  const listeners = { onReady: jest.fn(), onError: jest.fn(), onDeviceOrientationChange: jest.fn() };
  const props = { profile: getRecordingProfile(false), zoom: 1, previewMode: 'texture', ...listeners } as const;
  render(<deviceCamera.Camera ref={ref} {...props} {...overrides} />);
  return { handle: ref.current!, ...listeners };
}

function reportDeviceOrientation(orientation: string): void {
  act(() => mockCameraView.props.onResponsiveOrientationChanged({ orientation }));
}

beforeEach(() => {
  mockCameraView.recordAsync.mockResolvedValue({ uri: 'file:///cache/Camera/1' });
  jest.mocked(ScreenOrientation.getOrientationAsync).mockResolvedValue(ScreenOrientation.Orientation.LANDSCAPE_LEFT);
});

test.each([
  [GRANTED, GRANTED, 'granted'],
  [GRANTED, UNDETERMINED, 'undetermined'],
  [DENIED, UNDETERMINED, 'denied'],
  [GRANTED, BLOCKED, 'blocked'],
])('combines the permissions %j and %j to %s', async (camera, microphone, expectedPermission) => {
  jest.mocked(CameraPermissions.getCameraPermissionsAsync).mockResolvedValue(camera);
  jest.mocked(CameraPermissions.getMicrophonePermissionsAsync).mockResolvedValue(microphone);

  expect(await deviceCamera.getPermission()).toBe(expectedPermission);
});

test('requests the microphone as well as the camera', async () => {
  jest.mocked(CameraPermissions.requestCameraPermissionsAsync).mockResolvedValue(GRANTED);
  jest.mocked(CameraPermissions.requestMicrophonePermissionsAsync).mockResolvedValue(DENIED);

  expect(await deviceCamera.requestPermission()).toBe('denied');
});

test('configures unstabilized 1080p video at 5 Mbit/s', () => {
  renderCamera();

  expect(mockCameraView.props).toMatchObject({
    mode: 'video',
    videoQuality: '1080p',
    videoBitrate: 5_000_000,
    videoStabilizationMode: 'off',
  });
});

test('records with a codec, without which iOS ignores the bitrate, and a limit in seconds', async () => {
  await renderCamera().handle.record(305_000);

  expect(mockCameraView.recordAsync).toHaveBeenLastCalledWith({ codec: 'avc1', maxDuration: 305 });
});

test('rejects when the camera returns no file', async () => {
  mockCameraView.recordAsync.mockResolvedValue(undefined);

  await expect(renderCamera().handle.record(1000)).rejects.toThrow('no file');
});

test("takes the file's orientation from the accelerometer on iOS and from the display on Android", async () => {
  const { handle } = renderCamera();
  reportDeviceOrientation('landscapeLeft');

  const { orientation } = await handle.record(1000);

  // ExpoCameraUtils.videoOrientation maps the device's landscapeLeft to landscapeRight.
  expect(orientation).toBe(IS_IOS ? 'landscapeRight' : 'landscapeLeft');
});

test('ignores a phone that lies flat', () => {
  const { onDeviceOrientationChange } = renderCamera();

  reportDeviceOrientation('portrait');
  reportDeviceOrientation('faceUp');

  expect(onDeviceOrientationChange.mock.calls).toEqual([['portrait']]);
});

test('gives only the hidden Android view the size of a 1080p sensor buffer', () => {
  renderCamera();

  expect(mockCameraView.props.style.width).toBe(IS_IOS ? undefined : 1920 / PixelRatio.get());
});

test('binds and destroys the texture that expo-gl creates for the camera view', async () => {
  const glTexture = { id: 7 };
  const glView = { createCameraTextureAsync: jest.fn().mockResolvedValue(glTexture), destroyObjectAsync: jest.fn() };
  const gl = { TEXTURE_2D: 0xde1, bindTexture: jest.fn() };

  const texture = await renderCamera().handle.createTexture(glView, gl);
  texture.bind();
  await texture.release();

  expect(glView.createCameraTextureAsync).toHaveBeenCalledWith(mockCameraView);
  expect(gl.bindTexture).toHaveBeenCalledWith(0xde1, glTexture);
  expect(glView.destroyObjectAsync).toHaveBeenCalledWith(glTexture);
});

test("lists the files, but not the directories, in expo-camera's cache directory", async () => {
  mockCacheDirectory.list.mockReturnValue([Object.assign(new File(), { uri: 'file:///1', lastModified: 5 }), {}]);

  expect(await deviceCamera.listCachedRecordings()).toEqual([
    { uri: 'file:///1', modifiedAtMs: 5, contentType: IS_IOS ? 'video/quicktime' : 'video/mp4' },
  ]);
  expect(Directory).toHaveBeenCalledWith('file:///cache', 'Camera');
});
