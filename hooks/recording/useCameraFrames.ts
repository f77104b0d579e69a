import type { ExpoWebGLRenderingContext, GLView } from 'expo-gl';
import { useEffect } from 'react';

import { showErrorToast } from '@/hooks/useToast';
import type { CameraHandle, CameraTexture } from '@/lib/recording/cameraService';
import type { Recorder } from '@/lib/recording/recorder';
import { getFrameAspectRatio } from '@/lib/recording/recordingProfiles';
import { createFrameRenderer } from '@/lib/tracking/frameRenderer';
import type { LiveTracking } from '@/lib/tracking/liveTracking';
import { getTextureTransform, type Orientation } from '@/lib/tracking/orientation';
import { getTrackerFrameSize } from '@/lib/tracking/trackerFrame';

/** The first three are null until they are ready. */
interface CameraFramesOptions {
  cameraHandle: CameraHandle | null;
  glView: GLView | null;
  gl: ExpoWebGLRenderingContext | null;
  orientation: Orientation;
  recorder: Recorder;
  tracking: LiveTracking;
}

/** Feeds the camera's texture to the GL view and the tracker, and tells the recorder whether frames arrive. */
export function useCameraFrames({
  cameraHandle,
  glView,
  gl,
  orientation,
  recorder,
  tracking,
}: CameraFramesOptions): void {
  useEffect(() => {
    if (!cameraHandle || !glView || !gl) return;
    let isCancelled = false;
    let texture: CameraTexture | undefined;
    let stopTracking: (() => void) | undefined;

    const startup = cameraHandle
      .createTexture(glView, gl)
      .then((createdTexture) => {
        texture = createdTexture;
        if (isCancelled) return;
        const renderer = createFrameRenderer(gl, {
          bindCameraTexture: texture.bind,
          transform: getTextureTransform(orientation),
          frameSize: getTrackerFrameSize(getFrameAspectRatio(orientation)),
        });
        stopTracking = tracking.start(renderer, {
          onFirstFrame: recorder.handleCameraReady,
          onFramesUnavailable: recorder.handleFramesUnavailable,
        });
      })
      .catch(() => isCancelled || recorder.handleFramesUnavailable());

    return () => {
      isCancelled = true;
      stopTracking?.();
      startup.then(() => texture?.release()).catch(showErrorToast);
    };
  }, [cameraHandle, gl, glView, orientation, recorder, tracking]);
}
