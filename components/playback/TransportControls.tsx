import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { colors, radii } from '@/constants/theme';
import { PLAYBACK_SPEEDS, type ClipController } from '@/lib/playback/clipController';

import { OverlayButton } from './OverlayButton';
import { StepCapsule } from './StepCapsule';

interface TransportControlsProps {
  controller: ClipController;
  /** A button that balances the speed button. */
  trailing?: ReactNode;
}

/** Speed, frame steps and play. The speed button replaces the row with the speeds until one is chosen. */
export function TransportControls({ controller, trailing }: TransportControlsProps): ReactElement {
  const currentSpeed = useStore(controller.store, (state) => state.speed);
  const [isChoosingSpeed, setIsChoosingSpeed] = useState(false);

  function selectSpeed(speed: number): void {
    controller.setSpeed(speed);
    setIsChoosingSpeed(false);
  }

  if (isChoosingSpeed) {
    return (
      <View style={styles.speeds}>
        {PLAYBACK_SPEEDS.map((speed) => (
          <OverlayButton
            key={speed}
            accessibilityLabel={`${speed}× speed`}
            caption={`${speed}×`}
            isSelected={speed === currentSpeed}
            onPress={() => selectSpeed(speed)}
            style={[styles.speed, speed !== currentSpeed && styles.otherSpeed]}
          />
        ))}
      </View>
    );
  }
  return (
    <View style={styles.row}>
      <OverlayButton
        accessibilityLabel={`Speed: ${currentSpeed}×`}
        caption={`${currentSpeed}×`}
        onPress={() => setIsChoosingSpeed(true)}
      />
      <StepCapsule controller={controller} variant="overlay" />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: 3 },
  speeds: {
    flexDirection: 'row',
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.overlayPanel,
  },
  speed: { flex: 1, minWidth: 0 },
  otherSpeed: { borderColor: colors.transparent, backgroundColor: colors.transparent },
});
