import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useDeferredValue, useEffect, useState, type ReactElement } from 'react';
import { AppState, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { CameraControls } from '@/components/recording/CameraControls';
import { CameraProblem, isProblemPhase } from '@/components/recording/CameraProblem';
import { Viewfinder } from '@/components/recording/Viewfinder';
import { colors } from '@/constants/theme';
import { useCameraConfiguration } from '@/hooks/recording/useCameraConfiguration';
import { useRecorder } from '@/hooks/recording/useRecorder';
import { useLog } from '@/hooks/session/useLog';
import { useSelectedSkater } from '@/hooks/skaters/useSelectedSkater';
import type { RootScreenProps } from '@/lib/navigation/routes';
import type { CameraZoom } from '@/lib/recording/cameraService';
import { isTakeInProgress } from '@/lib/recording/recorderState';
import { LiveTracking } from '@/lib/tracking/liveTracking';

export function RecordScreen({ navigation, route: { params } }: RootScreenProps<'Record'>): ReactElement {
  const { recorder, lastMediaId } = useRecorder(params);
  const { phase, mount, isTrackingAvailable } = useStore(recorder.store);
  // Android unbinds every camera when a camera view is destroyed, so a new view mounts one commit after the old one.
  const deferredMount = useDeferredValue(mount);
  const handleDeviceOrientationChange = useCameraConfiguration(recorder);
  const [tracking] = useState(() => new LiveTracking(recorder.addSample, () => AppState.currentState === 'active'));
  const [zoom, setZoom] = useState<CameraZoom>(1);
  const isFocused = useIsFocused();

  // Clips for a given session or program belong to its skater.
  const selectedSkater = useSelectedSkater();
  const fixedSkater = useLog((log) => {
    const parent = log.activities.get(params?.activityId ?? '') ?? log.programs.get(params?.rehearsalProgramId ?? '');
    return log.skaterProfiles.get(parent?.skaterId ?? '');
  });
  const skater = fixedSkater ?? selectedSkater;

  useEffect(() => tracking.clearTarget(), [skater.id, tracking, zoom]);

  usePreventRemove(isTakeInProgress(phase), async ({ data }) => {
    await recorder.stop();
    if (recorder.store.getState().phase.status !== 'saveFailed') navigation.dispatch(data.action);
  });

  if (isProblemPhase(phase)) return <CameraProblem phase={phase} recorder={recorder} onClose={navigation.goBack} />;
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar hidden />}
      {mount && mount === deferredMount && (
        <Viewfinder
          key={mount.index}
          mount={mount}
          zoom={zoom}
          isTrackingAvailable={isTrackingAvailable}
          recorder={recorder}
          tracking={tracking}
          onDeviceOrientationChange={handleDeviceOrientationChange}
        />
      )}
      <CameraControls
        recorder={recorder}
        tracking={tracking}
        skater={skater}
        canSwitchSkater={!fixedSkater}
        lastMediaId={lastMediaId}
        zoom={zoom}
        onZoomChange={setZoom}
        onClose={navigation.goBack}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
