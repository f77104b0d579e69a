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

/**
 * Hides the controls a moment into playback, unless a screen reader is on, and shows them again on pause. They are
 * always visible without a loaded video, because its error message covers the area whose tap would show them.
 */
export function useControlVisibility(controller: ClipController): ControlVisibility {
  const isPlaying = useStore(controller.store, (state) => state.isPlaying);
  const isReady = useStore(controller.store, (state) => state.status === 'ready');
  const [isHidden, setIsHidden] = useState(false);
  const [touchCount, setTouchCount] = useState(0);

  useEffect(() => {
    if (!isPlaying || !isReady || isHidden) return;
    const timeout = setTimeout(async () => {
      if (await AccessibilityInfo.isScreenReaderEnabled()) return;
      setIsHidden(controller.store.getState().isPlaying);
    }, HIDE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [controller, isPlaying, isReady, isHidden, touchCount]);

  useEffect(
    () =>
      controller.store.subscribe((state, previousState) => {
        if (previousState.isPlaying && !state.isPlaying) setIsHidden(false);
      }),
    [controller],
  );

  return {
    areControlsVisible: !isHidden || !isReady,
    toggleControls: () => setIsHidden((wasHidden) => isReady && !wasHidden),
    postponeHiding: () => setTouchCount((count) => count + 1),
  };
}
