import { GLView, type ExpoWebGLRenderingContext } from 'expo-gl';
import * as Haptics from 'expo-haptics';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors } from '@/constants/theme';
import { mapPointFromCrop, type Point } from '@/domain/tracking/geometry';
import { useCameraFrames } from '@/hooks/recording/useCameraFrames';
import { useLiveCrop } from '@/hooks/recording/useLiveCrop';
import { useServices } from '@/hooks/useServices';
import { computeCropTransform } from '@/lib/playback/viewport';
import type { CameraHandle, CameraZoom } from '@/lib/recording/cameraService';
import type { Recorder } from '@/lib/recording/recorder';
import type { CameraMount } from '@/lib/recording/recorderState';
import { getFrameAspectRatio } from '@/lib/recording/recordingProfiles';
import { getViewfinderLayout } from '@/lib/recording/viewfinderLayout';
import type { LiveTracking } from '@/lib/tracking/liveTracking';
import type { Orientation } from '@/lib/tracking/orientation';

import { FrameOverview } from './FrameOverview';
import { TrackingBox } from './TrackingBox';

interface ViewfinderProps {
  mount: CameraMount;
  zoom: CameraZoom;
  /** False when frames stopped during a take, which has to end before the camera can be mounted again. */
  isTrackingAvailable: boolean;
  recorder: Recorder;
  tracking: LiveTracking;
  onDeviceOrientationChange: (orientation: Orientation) => void;
}

/** The full-screen camera picture for one `mount`. Give it `mount.index` as its key. */
export function Viewfinder(props: ViewfinderProps): ReactElement {
  const { mount, zoom, isTrackingAvailable, recorder, tracking, onDeviceOrientationChange } = props;
  const { orientation, previewMode, profile } = mount;
  const { Camera } = useServices().camera;
  const [cameraHandle, setCameraHandle] = useState<CameraHandle | null>(null);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [glView, setGlView] = useState<GLView | null>(null);
  const [gl, setGl] = useState<ExpoWebGLRenderingContext | null>(null);

  const { viewport, layerSize } = getViewfinderLayout(useWindowDimensions(), orientation);
  const frameAspectRatio = getFrameAspectRatio(orientation);
  const liveCrop = useLiveCrop(tracking, { frameAspectRatio, outputAspectRatio: viewport.width / viewport.height });
  const { crop } = liveCrop;
  const layerStyle = useAnimatedStyle(() => {
    const { translateX, translateY, scale } = computeCropTransform(crop.get(), layerSize, viewport);
    return { transform: [{ translateX }, { translateY }, { scale }] };
  });

  useEffect(() => recorder.attachCamera(cameraHandle), [cameraHandle, recorder]);
  useCameraFrames({ cameraHandle: isCameraOpen ? cameraHandle : null, glView, gl, orientation, recorder, tracking });

  function selectTarget(viewPoint: Point): void {
    tracking.setTarget(mapPointFromCrop(viewPoint, crop.get()));
    void Haptics.selectionAsync();
  }

  return (
    <View style={styles.viewfinder}>
      <Camera
        ref={setCameraHandle}
        profile={profile}
        zoom={zoom}
        previewMode={previewMode}
        onReady={previewMode === 'native' ? recorder.handleCameraReady : () => setIsCameraOpen(true)}
        onError={recorder.handleCameraError}
        onDeviceOrientationChange={onDeviceOrientationChange}
      />
      {previewMode === 'texture' && (
        <View style={[styles.cover, !isTrackingAvailable && styles.hidden]}>
          <Animated.View testID="camera-picture" style={[layerSize, layerStyle]}>
            <GLView ref={setGlView} msaaSamples={0} onContextCreate={setGl} style={layerSize} />
          </Animated.View>
          <TrackingBox liveCrop={liveCrop} viewport={viewport} />
          <FrameOverview liveCrop={liveCrop} frameAspectRatio={frameAspectRatio} />
          <View
            // A screen reader uses the "Follow nearest skater" button instead.
            aria-hidden
            // The skater has moved on by the time that the finger lifts.
            onStartShouldSetResponder={() => isTrackingAvailable}
            onResponderGrant={({ nativeEvent: { pageX, pageY } }) =>
              selectTarget({ x: pageX / viewport.width, y: pageY / viewport.height })
            }
            style={StyleSheet.absoluteFill}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewfinder: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
  cover: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  hidden: { opacity: 0 },
});
