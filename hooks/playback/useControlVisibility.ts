import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useStore } from 'zustand';

import type { ClipController } from '@/lib/playback/clipController';

const HIDE_DELAY_MS = 3000;

interface ControlVisibility {
  areControlsVisible: boolean;
  toggleControls: () => void;
  /** Restarts the delay. */
  postponeHiding: () => void;
}

/** Hides the controls a moment into playback, unless a screen reader is on, and shows them again on pause. */
export function useControlVisibility(controller: ClipController): ControlVisibility {
  const isPlaying = useStore(controller.store, (state) => state.isPlaying);
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [touchCount, setTouchCount] = useState(0);

  useEffect(() => {
    if (!isPlaying || !areControlsVisible) return;
    const timer = setTimeout(async () => {
      if (await AccessibilityInfo.isScreenReaderEnabled()) return;
      setAreControlsVisible(!controller.store.getState().isPlaying);
    }, HIDE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [controller, isPlaying, areControlsVisible, touchCount]);

  useEffect(
    () =>
      controller.store.subscribe((state, previousState) => {
        if (previousState.isPlaying && !state.isPlaying) setAreControlsVisible(true);
      }),
    [controller],
  );

  return {
    areControlsVisible,
    toggleControls: () => setAreControlsVisible((areVisible) => !areVisible),
    postponeHiding: () => setTouchCount((count) => count + 1),
  };
}
