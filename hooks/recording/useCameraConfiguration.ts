import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { useSetting } from '@/hooks/session/useSetting';
import { useRootNavigation } from '@/hooks/useRootNavigation';
import { useServices } from '@/hooks/useServices';
import { showErrorToast } from '@/hooks/useToast';
import type { Recorder } from '@/lib/recording/recorder';
import { isTakeInProgress } from '@/lib/recording/recorderState';
import { getRecordingProfile } from '@/lib/recording/recordingProfiles';
import type { Orientation } from '@/lib/tracking/orientation';

/** A half turn changes no dimension, and Android reports no event for it. */
const ORIENTATION_POLL_INTERVAL_MS = 500;

const SCREEN_ORIENTATIONS: Record<Orientation, NativeStackNavigationOptions['orientation']> = {
  portrait: 'portrait_up',
  portraitUpsideDown: 'portrait_down',
  landscapeLeft: 'landscape_left',
  landscapeRight: 'landscape_right',
};

/**
 * Gives the recorder the current orientation and quality. The screen turns with the phone despite the system's
 * rotation lock, and holds its orientation during a take. Returns the camera's `onDeviceOrientationChange` handler.
 */
export function useCameraConfiguration(recorder: Recorder): (orientation: Orientation) => void {
  const { camera } = useServices();
  const navigation = useRootNavigation();
  const isFocused = useIsFocused();
  const { width } = useWindowDimensions();
  const [isStorageSaverEnabled] = useSetting('isStorageSaverEnabled');
  const [deviceOrientation, setDeviceOrientation] = useState<Orientation | null>(null);
  const takeOrientation = useStore(recorder.store, ({ phase, mount }) =>
    isTakeInProgress(phase) ? mount?.orientation : undefined,
  );

  useEffect(() => {
    if (!isFocused) return;
    const profile = getRecordingProfile(isStorageSaverEnabled);
    const updateConfiguration = (): void => {
      camera
        .getInterfaceOrientation()
        .then((orientation) => recorder.configure({ orientation, profile }), showErrorToast);
    };
    updateConfiguration();
    const timer = setInterval(updateConfiguration, ORIENTATION_POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [camera, isFocused, isStorageSaverEnabled, recorder, width]);

  const lockedOrientation = takeOrientation ?? deviceOrientation;
  useEffect(() => {
    navigation.setOptions({ orientation: lockedOrientation ? SCREEN_ORIENTATIONS[lockedOrientation] : 'all' });
  }, [lockedOrientation, navigation]);

  return (orientation) => {
    // Most iPhones cannot show the interface upside down.
    if (orientation !== 'portraitUpsideDown') setDeviceOrientation(orientation);
  };
}
