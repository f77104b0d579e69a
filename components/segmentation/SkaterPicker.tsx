import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { ClipView } from '@/components/playback/ClipView';
import { Scrubber } from '@/components/playback/Scrubber';
import { StepCapsule } from '@/components/playback/StepCapsule';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { colors, radii, spacing, withOpacity } from '@/constants/theme';
import type { SkaterTap } from '@/domain/api/segmentation';
import type { Media } from '@/domain/records/log';
import { clamp } from '@/domain/tracking/geometry';
import { useClipPlayer } from '@/hooks/playback/useClipPlayer';
import { useLayoutSize } from '@/hooks/playback/useLayoutSize';
import { fitSize, getAspectRatio } from '@/lib/playback/viewport';

const MARKER_SIZE = 44;
/** Leaves room for the controls under an upright video. */
const MAX_FRAME_HEIGHT_FRACTION = 0.38;

interface SkaterPickerProps {
  media: Media;
  initialPositionMs: number;
  onConfirm: (tap: SkaterTap) => void;
}

/** A paused frame on which the user taps the skater to follow. */
export function SkaterPicker({ media, initialPositionMs, onConfirm }: SkaterPickerProps): ReactElement {
  const window = useWindowDimensions();
  const [{ width }, onLayout] = useLayoutSize();
  const clip = useClipPlayer(media, { isMuted: true });
  const { controller, timing } = clip;
  const isReady = useStore(controller.store, (state) => state.status === 'ready');
  const [lastTap, setLastTap] = useState<SkaterTap | null>(null);
  // A tap belongs to its frame: the skater is somewhere else in any other.
  const tap = useStore(controller.store, ({ positionMs }) =>
    lastTap?.timeMs === Math.round(positionMs) ? lastTap : null,
  );
  const frameSize = fitSize(getAspectRatio(media), { width, height: window.height * MAX_FRAME_HEIGHT_FRACTION });

  useEffect(() => controller.pauseAt(initialPositionMs), [controller, initialPositionMs]);

  const tapGesture = Gesture.Tap()
    .withTestId('skaterTap')
    .runOnJS(true)
    .onStart(({ x, y }) => {
      controller.pause();
      const timeMs = Math.round(controller.getPositionMs());
      setLastTap({ timeMs, x: clamp(x / frameSize.width, 0, 1), y: clamp(y / frameSize.height, 0, 1) });
    });

  return (
    <>
      <AppText color={colors.textSecondary}>Pick an early moment where they’re in full view, then tap them.</AppText>
      <View onLayout={onLayout} style={styles.bounds}>
        <ClipView clip={clip} style={[styles.frame, frameSize]}>
          {isReady && (
            <GestureDetector gesture={tapGesture}>
              <View
                accessible
                role="img"
                accessibilityLabel="Paused frame. Tap the skater."
                style={StyleSheet.absoluteFill}
              >
                {tap && (
                  <View style={[styles.marker, { left: tap.x * frameSize.width, top: tap.y * frameSize.height }]} />
                )}
              </View>
            </GestureDetector>
          )}
        </ClipView>
      </View>
      <View style={styles.transport}>
        <Scrubber controller={controller} range={{ startMs: 0, endMs: timing.durationMs }} />
        <StepCapsule controller={controller} />
      </View>
      <Button label="Follow this skater" icon="locate" isDisabled={!tap} onPress={() => tap && onConfirm(tap)} />
    </>
  );
}

const styles = StyleSheet.create({
  transport: { marginTop: -spacing.md },
  bounds: { alignItems: 'center' },
  frame: { borderRadius: radii.row, backgroundColor: colors.surface },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: withOpacity(colors.accent, 0.15),
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.overlayPanel,
  },
});
