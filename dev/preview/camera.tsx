import { useEffect, useEffectEvent, useImperativeHandle, useRef, type CSSProperties, type ReactElement } from 'react';

import type {
  CameraPermission,
  CameraProps,
  CameraService,
  CameraTexture,
  Recording,
} from '@/lib/recording/cameraService';
import { getTextureTransform, isLandscape, type Orientation } from '@/lib/tracking/orientation';

import { preloadCameraVideo } from './cameraVideo';
import { isSwitchOn } from './previewSwitches';

const SENSOR_SIZE = { longSide: 960, shortSide: 540 };
/** The browser encodes in software. */
const FRAME_RATE = 15;
/** Keeps the canvases in main memory, which is several times faster where the GPU is emulated. */
const CONTEXT_OPTIONS: CanvasRenderingContext2DSettings = { willReadFrequently: true, alpha: false };
const SENSOR_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' };

function getOrientation(): Orientation {
  return window.innerWidth > window.innerHeight ? 'landscapeRight' : 'portrait';
}

function getPermission(): CameraPermission {
  if (isSwitchOn('isCameraPermissionBlocked')) return 'blocked';
  return isSwitchOn('isCameraPermissionUndetermined') ? 'undetermined' : 'granted';
}

/** Fills `sensor` with the center of `video`, as a lens with a magnification of `zoom` would. */
function drawSensor(sensor: HTMLCanvasElement, video: HTMLVideoElement, zoom: number): void {
  const scale = zoom * Math.max(sensor.width / video.videoWidth, sensor.height / video.videoHeight);
  const width = video.videoWidth * scale;
  const height = video.videoHeight * scale;
  sensor
    .getContext('2d', CONTEXT_OPTIONS)!
    .drawImage(video, (sensor.width - width) / 2, (sensor.height - height) / 2, width, height);
}

/** Lays the picture out as a phone's camera texture is: on the portrait axes, and mirrored. */
function createTexture(
  gl: WebGLRenderingContext,
  sensor: HTMLCanvasElement,
  getFrameIndex: () => number,
): CameraTexture {
  const { shortSide: width, longSide: height } = SENSOR_SIZE;
  const { origin, xAxis, yAxis } = getTextureTransform(getOrientation());
  const context = new OffscreenCanvas(width, height).getContext('2d', CONTEXT_OPTIONS)!;
  context.scale(width, height);
  context.transform(xAxis.x, xAxis.y, yAxis.x, yAxis.y, origin.x, origin.y);
  const texture = gl.createTexture();
  let uploadedFrameIndex = -1;
  return {
    bind() {
      gl.bindTexture(gl.TEXTURE_2D, texture);
      if (uploadedFrameIndex === getFrameIndex()) return;
      uploadedFrameIndex = getFrameIndex();
      context.drawImage(sensor, 0, 0, 1, 1);
      gl.texImage2D(gl.TEXTURE_2D, 0, gl.RGBA, gl.RGBA, gl.UNSIGNED_BYTE, context.canvas);
    },
    release: async () => gl.deleteTexture(texture),
  };
}

function startRecorder(recorder: MediaRecorder, maxDurationMs: number): Promise<Recording> {
  const orientation = getOrientation();
  const timer = setTimeout(() => recorder.stop(), maxDurationMs);
  return new Promise<Recording>((resolve, reject) => {
    recorder.ondataavailable = ({ data }) =>
      resolve({ uri: URL.createObjectURL(data), contentType: 'video/mp4', orientation });
    recorder.onerror = () => reject(new Error('MediaRecorder failed'));
    recorder.start();
  }).finally(() => clearTimeout(timer));
}

/** A camera that films the looping video at `videoUrl`, without sound. */
export function createPreviewCamera({ videoUrl }: { videoUrl: string }): CameraService {
  const getVideoObjectUrl = preloadCameraVideo(videoUrl);

  function Camera({ ref, profile, zoom, previewMode, onReady, onError }: CameraProps): ReactElement {
    const videoRef = useRef<HTMLVideoElement>(null);
    const sensorRef = useRef<HTMLCanvasElement>(null);
    const recorderRef = useRef<MediaRecorder>(null);
    const frameIndexRef = useRef(0);

    const drawFrame = useEffectEvent((video: HTMLVideoElement) => {
      if (sensorRef.current) drawSensor(sensorRef.current, video, zoom);
      if (frameIndexRef.current++ === 0) onReady();
    });

    const openVideo = useEffectEvent((video: HTMLVideoElement) => {
      if (isSwitchOn('isCameraInUse')) return onError(new Error('isCameraInUse is on'));
      getVideoObjectUrl().then((objectUrl) => video.setAttribute('src', objectUrl), onError);
    });

    useEffect(() => {
      const video = videoRef.current!;
      openVideo(video);
      let requestId = video.requestVideoFrameCallback(function handleFrame() {
        drawFrame(video);
        requestId = video.requestVideoFrameCallback(handleFrame);
      });
      return () => video.cancelVideoFrameCallback(requestId);
    }, []);

    useImperativeHandle(
      ref,
      () => ({
        async record(maxDurationMs) {
          recorderRef.current = new MediaRecorder(sensorRef.current!.captureStream(FRAME_RATE), {
            mimeType: 'video/mp4',
            videoBitsPerSecond: profile.videoBitsPerSecond,
          });
          return startRecorder(recorderRef.current, maxDurationMs);
        },
        stopRecording: () => recorderRef.current?.stop(),
        async createTexture(_glView, gl) {
          if (isSwitchOn('isCameraTextureUnavailable')) throw new Error('isCameraTextureUnavailable is on');
          return createTexture(gl, sensorRef.current!, () => frameIndexRef.current);
        },
      }),
      [profile],
    );

    const { longSide, shortSide } = SENSOR_SIZE;
    const [width, height] = isLandscape(getOrientation()) ? [longSide, shortSide] : [shortSide, longSide];
    return (
      <>
        <video
          ref={videoRef}
          data-testid="camera-scene"
          aria-hidden
          autoPlay
          loop
          muted
          playsInline
          style={{ position: 'absolute', width: 1, height: 1 }}
          onError={() => onError(new Error(`Cannot play videoUrl=${videoUrl}`))}
        />
        <canvas ref={sensorRef} hidden={previewMode === 'texture'} width={width} height={height} style={SENSOR_STYLE} />
      </>
    );
  }

  return {
    Camera,
    getPermission: async () => getPermission(),
    async requestPermission() {
      localStorage.removeItem('isCameraPermissionUndetermined');
      return getPermission();
    },
    getInterfaceOrientation: async () => getOrientation(),
    // An object URL does not outlive the page, so a crash leaves no file.
    listCachedRecordings: async () => [],
  };
}
