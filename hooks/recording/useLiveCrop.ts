import { useEffect } from 'react';
import {
  useDerivedValue,
  useFrameCallback,
  useReducedMotion,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { advanceCropState, createCropState, getCrop, type CropOptions } from '@/domain/tracking/crop';
import { FULL_FRAME, interpolateBox, type NormalizedBox } from '@/domain/tracking/geometry';
import type { LiveTracking } from '@/lib/tracking/liveTracking';

export interface LiveCrop {
  crop: Readonly<SharedValue<NormalizedBox>>;
  /** The skater's box at display rate. It keeps its last value while it fades out. */
  box: SharedValue<NormalizedBox>;
  boxOpacity: SharedValue<number>;
}

/** About one tracker interval: enough to hide the steps between samples. */
const BOX_TIME_CONSTANT_MS = 55;
const MAX_FRAME_DURATION_MS = 100;
const MIN_VISIBLE_OPACITY = 0.05;

/** Runs the virtual camera on the UI thread, so that it stays smooth while JavaScript reads and tracks a frame. */
export function useLiveCrop(tracking: LiveTracking, options: CropOptions): LiveCrop {
  const isMotionReduced = useReducedMotion();
  const trackingState = useSharedValue(tracking.store.getState());
  const cropState = useSharedValue(createCropState(null, options));
  const box = useSharedValue(FULL_FRAME);
  const boxOpacity = useSharedValue(0);
  const crop = useDerivedValue(() => getCrop(cropState.get(), options));

  useEffect(() => tracking.store.subscribe((state) => trackingState.set(state)), [tracking, trackingState]);

  useFrameCallback(({ timeSincePreviousFrame }) => {
    const elapsedMs = Math.min(timeSincePreviousFrame ?? 0, MAX_FRAME_DURATION_MS);
    const decay = 1 - Math.exp(-elapsedMs / BOX_TIME_CONSTANT_MS);
    const { status, box: trackedBox } = trackingState.get();
    if (trackedBox) box.set(interpolateBox(box.get(), trackedBox, boxOpacity.get() < MIN_VISIBLE_OPACITY ? 1 : decay));
    boxOpacity.set(boxOpacity.get() + decay * ((trackedBox ? 1 : 0) - boxOpacity.get()));
    // Only a brief loss holds the crop. Without a target, and with the loss prompt, it zooms out at once.
    const state = status === 'tracking' ? cropState.get() : { ...cropState.get(), lostDurationMs: Infinity };
    // With reduced motion, the view cuts to the skater and back to the full frame instead of zooming.
    const shouldCut = isMotionReduced && state.lostDurationMs === Infinity;
    const target = trackedBox && box.get();
    cropState.set(shouldCut ? createCropState(target, options) : advanceCropState(state, target, elapsedMs, options));
  });

  return { crop, box, boxOpacity };
}
