import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Touchable } from '@/components/ui/Touchable';
import { colors, radii } from '@/constants/theme';
import type { RecorderPhase } from '@/lib/recording/recorderState';

export const SHUTTER_SIZE = 80;
const DISC_SIZE = 62;

interface ShutterButtonProps {
  status: RecorderPhase['status'];
  onPress: () => void;
}

export function ShutterButton({ status, onPress }: ShutterButtonProps): ReactElement {
  const isRecording = status === 'recording';
  const isSaving = status === 'saving';
  const discStyle = useAnimatedStyle(() => ({
    borderRadius: withTiming(isRecording ? radii.row : DISC_SIZE / 2),
    transform: [{ scale: withTiming(isRecording ? 0.52 : 1) }],
  }));
  return (
    <Touchable
      accessibilityLabel={isSaving ? 'Saving' : isRecording ? 'Stop recording' : 'Start recording'}
      aria-busy={isSaving}
      isDisabled={status === 'starting' || status === 'inactive'}
      onPress={onPress}
      style={styles.ring}
    >
      {isSaving ? <ActivityIndicator color={colors.text} /> : <Animated.View style={[styles.disc, discStyle]} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: SHUTTER_SIZE,
    height: SHUTTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.text,
    backgroundColor: colors.overlayPill,
    outlineWidth: 2,
    outlineStyle: 'solid',
    outlineColor: colors.overlayPill,
  },
  disc: { width: DISC_SIZE, height: DISC_SIZE, backgroundColor: colors.action },
});
