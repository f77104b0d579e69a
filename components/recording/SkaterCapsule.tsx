import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { OverlayText } from '@/components/playback/OverlayText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import type { RecorderPhase } from '@/lib/recording/recorderState';

const DOT_SIZE = 10;
const DOT_COLORS: Partial<Record<RecorderPhase['status'], string>> = {
  ready: colors.success,
  recording: colors.action,
};

interface SkaterCapsuleProps {
  name: string;
  status: RecorderPhase['status'];
  /** Opens the skater switcher. Without it the capsule only names the skater. */
  onPress?: () => void;
}

export function SkaterCapsule({ name, status, onPress }: SkaterCapsuleProps): ReactElement {
  const content = (
    <>
      <View style={[styles.dot, { backgroundColor: DOT_COLORS[status] ?? colors.textMuted }]} />
      <OverlayText variant="bodyStrong" style={styles.name}>
        {name}
      </OverlayText>
    </>
  );
  if (!onPress) return <View style={styles.capsule}>{content}</View>;
  return (
    <Touchable accessibilityLabel={`Filming ${name}. Switch skater`} onPress={onPress} style={styles.capsule}>
      {content}
      <Icon name="chevron-down" size={16} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  capsule: {
    flexShrink: 1,
    maxWidth: 280,
    height: sizes.touchTargetOverVideo,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.overlayPanel,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radii.pill },
  name: { flexShrink: 1 },
});
