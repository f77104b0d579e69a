import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes } from '@/constants/theme';
import type { ClipController } from '@/lib/playback/clipController';

import { RepeatButton } from './RepeatButton';

interface StepCapsuleProps {
  controller: ClipController;
  /** `overlay` is the larger form for use over video. */
  variant?: 'surface' | 'overlay';
}

/** Previous frame, play or pause, and next frame. It takes the free width of its row. */
export function StepCapsule({ controller, variant = 'surface' }: StepCapsuleProps): ReactElement {
  const isPlaying = useStore(controller.store, (state) => state.isPlaying);
  const size = variant === 'overlay' ? sizes.touchTargetOverVideo : sizes.touchTarget;
  return (
    <View style={[styles.capsule, styles[variant]]}>
      <RepeatButton
        icon="play-skip-back"
        accessibilityLabel="Previous frame"
        size={size}
        onStep={() => controller.stepFrames(-1)}
      />
      <Touchable
        accessibilityLabel={isPlaying ? 'Pause' : 'Play'}
        onPress={controller.togglePlayback}
        style={[styles.playTarget, { width: size, height: size }]}
      >
        <View style={styles.playDisc}>
          <Icon name={isPlaying ? 'pause' : 'play'} size={22} color={colors.textInverse} />
        </View>
      </Touchable>
      <RepeatButton
        icon="play-skip-forward"
        accessibilityLabel="Next frame"
        size={size}
        onStep={() => controller.stepFrames(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  capsule: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', borderRadius: radii.pill },
  surface: { backgroundColor: colors.surfaceStrong },
  overlay: { backgroundColor: colors.overlayPill, borderWidth: 1, borderColor: colors.borderStrong },
  playTarget: { padding: 4 },
  playDisc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.text,
  },
});
